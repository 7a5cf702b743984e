import { countClients, listActiveClients } from '@/database/client.repository';
import { ClientLimitError } from '@/domain/entitlement';
import { parsePastedList } from '@/domain/pasted-list';

import { seedAppointment } from '../../test/builders/appointments';
import { seedClients } from '../../test/builders/clients';
import { createTestContext } from '../../test/test-context';
import { importClients, undoImport } from './import.service';

const { entries } = parsePastedList('Inés García, 07700 900118\nMei Tanaka', 'GB');

describe('importClients', () => {
  it('adds nothing the second time', async () => {
    const context = await createTestContext();
    await importClients(context, entries);

    expect(await importClients(context, entries)).toEqual([]);
  });

  it('adds no one when the list exceeds the free limit', async () => {
    const context = await createTestContext();
    await seedClients(context, 9);

    await expect(importClients(context, entries)).rejects.toThrow(ClientLimitError);

    expect(await countClients(context.database.reader)).toBe(9);
  });
});

describe('undoImport', () => {
  it('keeps a client who was booked since the import', async () => {
    const context = await createTestContext();
    const clientIds = await importClients(context, entries);
    await seedAppointment(context, { clientId: clientIds[1] });

    await undoImport(context, clientIds);

    expect(await listActiveClients(context.database.reader)).toMatchObject([
      { name: 'Mei Tanaka' },
    ]);
  });
});
