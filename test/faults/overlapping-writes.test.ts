import { listDayAppointments } from '@/database/appointment-details.repository';
import { countClients, insertClients } from '@/database/client.repository';
import { getDataRevision } from '@/database/settings.repository';
import { EMPTY_CLIENT_INPUT } from '@/domain/client';
import { parsePastedList } from '@/domain/pasted-list';
import { rescheduleAppointment } from '@/services/appointment.service';
import { bookAppointment } from '@/services/booking.service';
import { buildNewClient, deleteClient } from '@/services/client.service';
import { importClients } from '@/services/import.service';
import { syncReminders } from '@/services/reminder.service';

import { buildBookingInput, seedAppointment } from '../builders/appointments';
import { seedClient, seedClients } from '../builders/clients';
import { createTestContext } from '../test-context';

const TODAY = '2027-01-12';

async function prepareBookings() {
  const context = await createTestContext();
  const { id: clientId } = await seedClient(context);
  const bookAt = (time: string) =>
    bookAppointment(context, buildBookingInput({ clientId, start: `${TODAY}T${time}` }));
  return { context, reader: context.database.reader, clientId, bookAt };
}

describe('overlapping writes', () => {
  it('each count as one revision', async () => {
    const { reader, bookAt } = await prepareBookings();
    const initialRevision = await getDataRevision(reader);

    await Promise.all(['14:00', '15:00', '16:00'].map(bookAt));

    expect(await getDataRevision(reader)).toBe(initialRevision + 3);
  });

  it('roll back only the one that fails', async () => {
    const { context, reader, bookAt } = await prepareBookings();
    context.sqlite.failMatchingStatement(/^commit/);

    await Promise.allSettled(['14:00', '15:00', '16:00'].map(bookAt));

    expect(await listDayAppointments(reader, TODAY)).toMatchObject([
      { start: '2027-01-12T15:00' },
      { start: '2027-01-12T16:00' },
    ]);
  });

  it('never show a reader a row that is rolled back', async () => {
    const context = await createTestContext();
    const client = buildNewClient(context, { ...EMPTY_CLIENT_INPUT, name: 'Mei' });
    let pendingCount;

    const write = context.database.runTransaction(async (transaction) => {
      await insertClients(transaction, [client]);
      pendingCount = countClients(context.database.reader);
      // The duplicate primary key fails the transaction.
      await insertClients(transaction, [client]);
    });

    await expect(write).rejects.toThrow();
    expect(await pendingCount).toBe(0);
  });

  it('stay within the free limit when an import and a new client compete', async () => {
    const context = await createTestContext();
    await seedClients(context, 8);
    const { entries } = parsePastedList('Mei\nZoe', 'GB');

    await Promise.allSettled([importClients(context, entries), seedClient(context)]);

    expect(await countClients(context.database.reader)).toBe(10);
  });

  it('import the same list only once', async () => {
    const context = await createTestContext();
    const { entries } = parsePastedList('Mei\nZoe', 'GB');

    await Promise.all([importClients(context, entries), importClients(context, entries)]);

    expect(await countClients(context.database.reader)).toBe(2);
  });

  it('cancel a booking whose client is deleted while it is saved', async () => {
    const { context, reader, clientId, bookAt } = await prepareBookings();

    await Promise.all([bookAt('14:00'), deleteClient(context, clientId)]);

    expect(await listDayAppointments(reader, TODAY)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('leave one reminder, for the last start, when an appointment is rescheduled twice', async () => {
    const context = await createTestContext();
    const { id } = await seedAppointment(context, { reminderMin: 30 });

    await Promise.all(
      ['2027-01-12T15:00', '2027-01-12T17:00'].map(async (start) => {
        await rescheduleAppointment(context, { id, start });
        await syncReminders(context);
      }),
    );

    expect(context.notifier.listPending()).toMatchObject([{ fireAt: '2027-01-12T16:30:00.000Z' }]);
  });
});
