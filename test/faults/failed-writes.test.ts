import { sql } from 'drizzle-orm';

import { createDraftLines } from '@/domain/appointment-draft';
import { parsePastedList } from '@/domain/pasted-list';
import { editAppointment } from '@/services/appointment.service';
import { bookAppointment } from '@/services/booking.service';
import { deleteClient } from '@/services/client.service';
import { importClients } from '@/services/import.service';

import { buildBookingInput } from '../builders/appointments';
import { buildMaterialLine, seedMaterial, seedService } from '../builders/catalog';
import { seedClient, seedEntitlement } from '../builders/clients';
import { createTestContext } from '../test-context';
import { dumpDatabase, recordStatements } from './database-inspection';

/** More rows than one INSERT statement takes. */
const IMPORTED_CLIENT_COUNT = 600;

/** Prepares a weekly series with a service and a material, so that a booking writes four tables. */
async function prepareBooking() {
  const context = await createTestContext();
  const materials = [buildMaterialLine(await seedMaterial(context), 1000)];
  const service = await seedService(context, { materials });
  const input = buildBookingInput({
    ...createDraftLines([service.id], [service]),
    clientId: (await seedClient(context)).id,
    recurrence: { rule: { unit: 'week', interval: 1, occurrenceCount: 3 }, excludedDates: [] },
  });
  return { context, input, write: () => bookAppointment(context, input) };
}

async function prepareSeriesEdit() {
  const { context, input } = await prepareBooking();
  const [appointmentId] = await bookAppointment(context, input);
  const editedInput = { ...input, start: '2027-01-13T09:00' };
  return {
    context,
    write: () => editAppointment(context, { appointmentId, scope: 'following' }, editedInput),
  };
}

async function prepareClientDeletion() {
  const { context, input } = await prepareBooking();
  await bookAppointment(context, input);
  return { context, write: () => deleteClient(context, input.clientId) };
}

async function prepareImport() {
  const context = await createTestContext();
  await seedEntitlement(context, { active: true, expiresAt: null });
  const lines = Array.from(
    { length: IMPORTED_CLIENT_COUNT },
    (_, index) => `Mei, 07700 900${String(index).padStart(3, '0')}`,
  );
  const { entries } = parsePastedList(lines.join('\n'), 'GB');
  return { context, write: () => importClients(context, entries) };
}

describe.each([
  ['booking a series', prepareBooking],
  ['editing a series', prepareSeriesEdit],
  ['deleting a client with upcoming appointments', prepareClientDeletion],
  ['importing clients', prepareImport],
])('%s', (_, prepareWrite) => {
  async function runWithoutFailure() {
    const { context, write } = await prepareWrite();
    const statements = await recordStatements(context, write);
    return { statementCount: statements.length, savedRows: await dumpDatabase(context) };
  }

  it('leaves the database unchanged when any one statement fails', async () => {
    const { statementCount, savedRows } = await runWithoutFailure();
    const { context, write } = await prepareWrite();
    const initialRows = await dumpDatabase(context);
    expect(savedRows).not.toEqual(initialRows);

    for (let statementNumber = 1; statementNumber <= statementCount; statementNumber += 1) {
      context.sqlite.failNthStatement(statementNumber);

      await expect(write()).rejects.toThrow();

      expect(await dumpDatabase(context)).toEqual(initialRows);
    }
  });

  it('runs every statement when it is repeated after a failed COMMIT', async () => {
    const { statementCount } = await runWithoutFailure();
    const { context, write } = await prepareWrite();
    context.sqlite.failMatchingStatement(/^commit/);
    await expect(write()).rejects.toThrow('injected failure');

    expect(await recordStatements(context, write)).toHaveLength(statementCount);
  });
});

describe('an import that fills the disk', () => {
  it('leaves the database unchanged', async () => {
    const { context, write } = await prepareImport();
    const initialRows = await dumpDatabase(context);
    // SQLite raises a lower limit to the current size of the file.
    await context.database.reader.values(sql`pragma max_page_count = 1`);

    await expect(write()).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });

    expect(await dumpDatabase(context)).toEqual(initialRows);
  });
});
