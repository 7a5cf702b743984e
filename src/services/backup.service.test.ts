import { getBackupState } from '@/database/settings.repository';
import { createDraftLines } from '@/domain/appointment-draft';

import {
  ACCOUNT_EMAIL,
  createSignedInDevice,
  listServerClientNames,
  seedAccount,
  seedServerBackup,
} from '../../test/builders/account';
import { buildBookingInput } from '../../test/builders/appointments';
import { seedService } from '../../test/builders/catalog';
import { seedClient } from '../../test/builders/clients';
import { seedNote } from '../../test/builders/notes';
import type { FakeApiServer } from '../../test/fakes/fake-api-server';
import { deleteAccount, signOut } from './account.service';
import { downloadBackup, replaceBackup, uploadBackup, uploadBackupIfDue } from './backup.service';
import { bookAppointment } from './booking.service';

function loseNextResponse(server: FakeApiServer): void {
  server.interceptNextRequest((forward) => {
    forward();
    throw new Error('connection lost');
  });
}

describe('uploadBackup', () => {
  it('records the time of the backup and that no change remains', async () => {
    const { device } = await createSignedInDevice();

    await uploadBackup(device);

    expect(await getBackupState(device.database.reader)).toMatchObject({
      lastBackupAt: '2027-01-12T11:30:00.000Z',
      changedSince: null,
    });
  });

  it("leaves another phone's newer snapshot unchanged", async () => {
    const { device, server } = await createSignedInDevice();
    await uploadBackup(device);
    await seedServerBackup(server);

    expect(await uploadBackup(device)).toBe('conflict');
    expect(listServerClientNames(server)).toEqual(['Mei Tanaka']);
  });

  it('succeeds without a conflict after a lost response', async () => {
    const { device, server } = await createSignedInDevice();
    loseNextResponse(server);
    await expect(uploadBackup(device)).rejects.toMatchObject({ code: 'no_connection' });
    device.clock.setNow('2027-01-12T11:31:00Z');

    expect(await uploadBackup(device)).toBe('stored');
  });

  it('still recognizes its own upload when an offline attempt follows the lost response', async () => {
    const { device, server } = await createSignedInDevice();
    loseNextResponse(server);
    await expect(uploadBackup(device)).rejects.toThrow('no_connection');
    device.clock.setNow('2027-01-12T11:31:00Z');
    device.apiTransport.setHandler(null);
    await expect(uploadBackup(device)).rejects.toThrow('no_connection');
    device.apiTransport.setHandler(server.handleRequest);

    expect(await uploadBackup(device)).toBe('stored');
  });

  it('stores the snapshot again when the server has lost it', async () => {
    const { device, server } = await createSignedInDevice();
    await uploadBackup(device);
    server.snapshots.clear();

    await uploadBackup(device);

    expect(listServerClientNames(server)).toEqual(['Sofia Marchetti']);
  });

  it('counts an edit during the upload as not backed up', async () => {
    const { device, server } = await createSignedInDevice();
    server.interceptNextRequest((forward) => seedNote(device).then(forward));

    await uploadBackup(device);

    expect((await getBackupState(device.database.reader)).changedSince).toBe(
      '2027-01-12T11:30:00.000Z',
    );
  });

  it('uploads only whole bookings while bookings are being written', async () => {
    const { device, server } = await createSignedInDevice();
    const service = await seedService(device);
    const { services } = createDraftLines([service.id], [service]);
    async function bookRepeatedly() {
      for (let index = 0; index < 30; index += 1) {
        await bookAppointment(device, buildBookingInput({ clientId: 'id-000001', services }));
      }
    }

    await Promise.all([bookRepeatedly(), uploadBackup(device)]);

    const { appointments, appointmentServices } = JSON.parse(server.snapshots.get(ACCOUNT_EMAIL));
    expect([0, 30]).not.toContain(appointments.length);
    expect(appointmentServices).toHaveLength(appointments.length);
  });

  it('keeps the stored snapshot when a local record could not be restored', async () => {
    const { device, server } = await createSignedInDevice();
    await uploadBackup(device);
    await seedClient(device, { name: 'Amara Diallo', phone: 'not E.164' });

    await expect(uploadBackup(device)).rejects.toThrow('phone');

    expect(listServerClientNames(server)).toEqual(['Sofia Marchetti']);
  });
});

describe('replaceBackup', () => {
  it('refuses when the snapshot has changed since the user saw it', async () => {
    const { device, server } = await createSignedInDevice();
    await seedServerBackup(server);
    const backup = await downloadBackup(device);
    await seedServerBackup(server, { updatedAt: '2027-01-12T11:00:00.000Z' });

    expect(await replaceBackup(device, backup)).toBe('conflict');
    expect(listServerClientNames(server)).toEqual(['Mei Tanaka']);
  });
});

describe('uploadBackupIfDue', () => {
  it.each([
    ['2027-01-12T11:44:59Z', 'skipped'],
    ['2027-01-12T11:45:00Z', 'stored'],
    ['2027-01-11T11:30:00Z', 'stored'],
  ])(
    'at %s, after a backup on 12 January at 11:30 and an edit, is %s',
    async (now, expectedResult) => {
      const { device } = await createSignedInDevice();
      await uploadBackup(device);
      await seedNote(device);
      device.clock.setNow(now);

      expect(await uploadBackupIfDue(device)).toBe(expectedResult);
    },
  );

  it('skips when nothing has changed', async () => {
    const { device } = await createSignedInDevice();
    await uploadBackup(device);
    device.clock.setNow('2027-01-13T11:30:00Z');

    expect(await uploadBackupIfDue(device)).toBe('skipped');
  });

  it('waits for the interval after a failure too', async () => {
    const { device } = await createSignedInDevice();
    device.apiTransport.setHandler(null);
    await expect(uploadBackupIfDue(device)).rejects.toThrow('no_connection');

    expect(await uploadBackupIfDue(device)).toBe('skipped');
  });

  it('stops after it finds a conflict', async () => {
    const { device, server } = await createSignedInDevice();
    await seedServerBackup(server);
    await uploadBackupIfDue(device);
    device.clock.setNow('2027-01-13T11:30:00Z');

    expect(await uploadBackupIfDue(device)).toBe('skipped');
  });

  it('continues after a sign-out and a sign-in to the same account', async () => {
    const { device, server } = await createSignedInDevice();
    await uploadBackup(device);
    await signOut(device);
    await seedNote(device);
    await seedAccount(device, server);
    device.clock.setNow('2027-01-13T11:30:00Z');

    expect(await uploadBackupIfDue(device)).toBe('stored');
  });

  it('skips for a new account with the address of a deleted one', async () => {
    const { device, server } = await createSignedInDevice();
    await deleteAccount(device);
    await seedAccount(device, server);

    expect(await uploadBackupIfDue(device)).toBe('skipped');
  });
});
