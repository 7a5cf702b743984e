import { screen } from '@testing-library/react-native';

import { recoveryCopies } from '@/database/schema/recovery-copies';

import { confirmRestore, openMoreSignedIn } from '../../../../test/account-actions';
import {
  listDeviceClientNames,
  listServerClientNames,
  seedAccount,
  seedServerBackup,
} from '../../../../test/builders/account';
import { createDevice, renderApp, restartApp } from '../../../../test/render-app';
import { changeAppState, openTab, pressButton } from '../../../../test/user-actions';

/** Replaces Sofia Marchetti with Mei Tanaka. */
async function restoreOverLocalData() {
  const { device, server } = await openMoreSignedIn();
  await seedServerBackup(server);
  await pressButton('Restore from backup');
  await confirmRestore();
  return { device, server };
}

async function undoRestore() {
  await pressButton(/^Undo restore, /);
  await screen.findByText(/Changes made since then will be lost/);
  await pressButton('Undo restore');
}

describe('RecoveryCopyList', () => {
  it('undoes a restore after a restart, in the last minute of its 7 days', async () => {
    const { device } = await restoreOverLocalData();
    device.clock.setNow('2027-01-19T11:29:00Z');
    await restartApp(device);
    await openTab('More');

    await undoRestore();

    expect(await listDeviceClientNames(device)).toEqual(['Sofia Marchetti']);
  });

  it('asks before the older data replaces the backup', async () => {
    const { server } = await restoreOverLocalData();
    await undoRestore();

    await pressButton('Back up now');

    expect(await screen.findByText('Which one do you keep?')).toBeOnTheScreen();
    expect(listServerClientNames(server)).toEqual(['Mei Tanaka']);
  });

  it('deletes the copy after 7 days', async () => {
    const { device } = await restoreOverLocalData();

    device.clock.setNow('2027-01-19T11:30:00Z');
    await changeAppState('active');

    expect(screen.queryByText('Undo restore')).toBeNull();
    expect(await device.database.reader.select().from(recoveryCopies)).toEqual([]);
  });

  it('offers no undo when the phone was empty', async () => {
    const device = await createDevice();
    await seedServerBackup(await seedAccount(device));
    await renderApp(device);
    await openTab('More');
    await pressButton('Restore from backup');

    await confirmRestore();

    expect(screen.getByText('Backed up yesterday, 18:05')).toBeOnTheScreen();
    expect(screen.queryByText('Undo restore')).toBeNull();
  });
});
