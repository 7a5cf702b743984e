import fc from 'fast-check';
import { z } from 'zod';

import { recoveryCopies } from '@/database/schema/recovery-copies';
import { getBackupState } from '@/database/settings.repository';
import { APPOINTMENT_STATUSES } from '@/domain/appointment';
import { createDraftLines } from '@/domain/appointment-draft';
import { createImportEntry } from '@/domain/client-import';
import { messageTextSchema } from '@/domain/mailing';
import { longTextSchema, nameSchema } from '@/domain/text';

import {
  createSignedInDevice,
  listDeviceClientNames,
  listServerClientNames,
  readDeviceData,
  seedAccount,
  seedServerBackup,
} from '../../test/builders/account';
import { seedAppointment } from '../../test/builders/appointments';
import { buildMaterialLine, seedMaterial, seedService } from '../../test/builders/catalog';
import { seedClient, seedClients, seedEntitlement } from '../../test/builders/clients';
import { seedExpense } from '../../test/builders/expenses';
import { seedNote } from '../../test/builders/notes';
import { buildUserData, seedUserData } from '../../test/builders/user-data';
import { createTestContext, type TestContext } from '../../test/test-context';
import { downloadBackup, uploadBackup, uploadBackupIfDue } from './backup.service';
import { importClients } from './import.service';
import { createMailing } from './mailing.service';
import { saveTemplate } from './message.service';
import { restoreBackup } from './restore.service';
import { getSubscription } from './subscription.service';

async function restoreOnNewDevice(sourceDevice: TestContext): Promise<TestContext> {
  const server = await seedAccount(sourceDevice);
  await uploadBackup(sourceDevice);
  const newDevice = await createTestContext();
  await seedAccount(newDevice, server);
  await restoreBackup(newDevice, await downloadBackup(newDevice));
  return newDevice;
}

async function readWholeDatabase(device: TestContext) {
  const { reader } = device.database;
  return [
    await readDeviceData(device),
    await getBackupState(reader),
    await reader.select().from(recoveryCopies),
  ];
}

/** Includes NUL, format characters, combining marks and half of a surrogate pair. */
const typedTextArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(
      'e',
      ' ',
      '\n',
      '"',
      "'",
      '\\',
      '\0',
      '\u0301',
      '\u202D',
      '\uFEFF',
      '\uD83D',
      '👩‍🦰',
    ),
  ),
});

/** Generates what a form field with `schema` saves. */
function createFieldArbitrary(schema: z.ZodString): fc.Arbitrary<string> {
  return typedTextArbitrary
    .map((typedText) => schema.safeParse(typedText).data)
    .filter((value) => value !== undefined);
}

const inputArbitrary = fc.record({
  name: createFieldArbitrary(nameSchema),
  longText: createFieldArbitrary(longTextSchema),
  message: createFieldArbitrary(messageTextSchema),
  pastedText: typedTextArbitrary,
  amount: fc.bigInt(1n, 99_999_999_999n).map(Number),
  quantity: fc.integer({ min: 1, max: 99_999_999 }),
  durationMin: fc.integer({ min: 5, max: 600 }),
  status: fc.constantFrom(...APPOINTMENT_STATUSES),
});

describe('restoreBackup', () => {
  it('restores every table, with series, mailings, templates and deleted and erased clients', async () => {
    const device = await createTestContext();
    await seedUserData(device);

    const newDevice = await restoreOnNewDevice(device);

    expect(Object.values(buildUserData())).not.toContainEqual([]);
    expect(await readDeviceData(newDevice)).toEqual(buildUserData());
  });

  it('returns equal data for any input that the services store', async () => {
    const property = fc.asyncProperty(
      fc.array(inputArbitrary, { minLength: 1, maxLength: 4 }),
      async (inputs) => {
        const device = await createTestContext();
        for (const {
          name,
          longText,
          message,
          pastedText,
          amount,
          quantity,
          durationMin,
          status,
        } of inputs) {
          const { id: clientId } = await seedClient(device, { name, alert: name, notes: longText });
          const material = await seedMaterial(device, { name, unitCost: amount });
          const service = await seedService(device, {
            name,
            durationMin,
            price: amount,
            materials: [buildMaterialLine(material, quantity)],
          });
          await seedAppointment(device, {
            ...createDraftLines([service.id], [service]),
            clientId,
            status,
            comment: longText,
          });
          await seedExpense(device, { amount, note: longText });
          await seedNote(device, { title: name, body: longText });
          await saveTemplate(device, { kind: 'reminder', text: message });
          await createMailing(device, {
            text: message,
            filter: { type: 'all' },
            recipientIds: [clientId],
          });
          await importClients(device, [
            createImportEntry({ name: pastedText, notes: '', birthday: null, phones: [] }, 'GB'),
          ]);
        }

        expect(await readDeviceData(await restoreOnNewDevice(device))).toEqual(
          await readDeviceData(device),
        );
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('keeps every client above the free limit and grants no entitlement', async () => {
    const device = await createTestContext();
    await seedEntitlement(device, { active: true, expiresAt: null });
    await seedClients(device, 12);

    const { database, clock } = await restoreOnNewDevice(device);

    expect(await getSubscription(database.reader, clock.getNow())).toMatchObject({
      status: 'free',
      clientCount: 12,
    });
  });

  it('leaves the database as it was when any one statement fails', async () => {
    const { device, server } = await createSignedInDevice();
    await seedServerBackup(server, buildUserData());
    const backup = await downloadBackup(device);
    const expectedContent = await readWholeDatabase(device);
    const { device: referenceDevice } = await createSignedInDevice();
    const previousCount = referenceDevice.sqlite.statements.length;
    await restoreBackup(referenceDevice, backup);
    const statementCount = referenceDevice.sqlite.statements.length - previousCount;

    for (let statementNumber = 1; statementNumber <= statementCount; statementNumber += 1) {
      device.sqlite.failNthStatement(statementNumber);
      await expect(restoreBackup(device, backup)).rejects.toThrow();
      expect(await readWholeDatabase(device)).toEqual(expectedContent);
    }
    expect(statementCount).toBeGreaterThan(45);
  });

  it('marks the data as not backed up when an automatic backup overlaps the restore', async () => {
    const { device, server } = await createSignedInDevice();
    await uploadBackup(device);
    await seedClient(device, { name: 'Amara Diallo' });
    const backup = await downloadBackup(device);
    let restoration: Promise<void>;
    server.interceptNextRequest((forward) => {
      restoration = restoreBackup(device, backup);
      return forward();
    });
    device.clock.setNow('2027-01-12T12:00:00Z');
    await uploadBackupIfDue(device);
    await restoration;

    device.clock.setNow('2027-01-12T12:15:00Z');
    await uploadBackupIfDue(device);

    expect(await listDeviceClientNames(device)).toEqual(['Sofia Marchetti']);
    expect(listServerClientNames(server)).toEqual(['Sofia Marchetti']);
  });

  it('makes an automatic backup that starts during the restore skip', async () => {
    const { device } = await createSignedInDevice();
    await uploadBackup(device);
    await seedNote(device);
    const backup = await downloadBackup(device);
    device.clock.setNow('2027-01-12T12:00:00Z');

    const [, result] = await Promise.all([
      restoreBackup(device, backup),
      uploadBackupIfDue(device),
    ]);

    expect(result).toBe('skipped');
  });

  it('lets the next backup succeed without a conflict', async () => {
    const newDevice = await restoreOnNewDevice(await createTestContext());
    await seedNote(newDevice);

    expect(await uploadBackup(newDevice)).toBe('stored');
  });
});
