import { deleteClient } from '@/services/client.service';

import { seedAppointment } from '../../test/builders/appointments';
import { seedClient } from '../../test/builders/clients';
import { createTestContext, type TestContext } from '../../test/test-context';
import { countRebookingDueClients, listRebookingDueClients } from './rebooking.repository';

const TODAY = '2027-01-12';

async function seedHistory(context: TestContext, name: string, dates: string[]) {
  const { id: clientId } = await seedClient(context, { name });
  for (const date of dates) {
    await seedAppointment(context, { clientId, start: `${date}T17:00`, status: 'completed' });
  }
  return clientId;
}

describe('countRebookingDueClients', () => {
  it.each([
    ['no appointment', [], 0],
    ['one appointment 28 days ago', ['2026-12-15'], 0],
    ['one appointment 29 days ago', ['2026-12-14'], 1],
    ['a weekly interval, last seen 7 days ago', ['2026-12-29', '2027-01-05'], 0],
    ['a weekly interval, last seen 8 days ago', ['2026-12-28', '2027-01-04'], 1],
    ['a yearly interval, last seen 365 days ago', ['2025-01-12', '2026-01-12'], 0],
    ['a yearly interval, last seen 366 days ago', ['2025-01-11', '2026-01-11'], 1],
    ['a monthly interval, last seen years ago', ['2020-01-10', '2020-02-10'], 1],
  ])('for a client with %s', async (_, dates, expectedCount) => {
    const context = await createTestContext();
    await seedHistory(context, 'Mei', dates);

    expect(await countRebookingDueClients(context.database.reader, TODAY)).toBe(expectedCount);
  });

  it('omits a deleted client', async () => {
    const context = await createTestContext();
    await deleteClient(context, await seedHistory(context, 'Mei', ['2026-01-10']));

    expect(await countRebookingDueClients(context.database.reader, TODAY)).toBe(0);
  });
});

describe('listRebookingDueClients', () => {
  it('pages through the due clients, last seen first', async () => {
    const context = await createTestContext();
    await seedHistory(context, 'Third', ['2026-09-01']);
    await seedHistory(context, 'First', ['2026-11-01']);
    await seedHistory(context, 'Not due', ['2027-01-05']);
    await seedHistory(context, 'Second', ['2026-10-01']);

    const page = await listRebookingDueClients(context.database.reader, TODAY, {
      offset: 1,
      limit: 2,
    });

    expect(page).toMatchObject([{ name: 'Second' }, { name: 'Third' }]);
  });
});
