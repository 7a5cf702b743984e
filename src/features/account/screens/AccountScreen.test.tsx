import { fireEvent, screen, within } from '@testing-library/react-native';

import { getBackupState } from '@/database/settings.repository';

import { completeSignIn, openMoreSignedIn } from '../../../../test/account-actions';
import {
  listDeviceClientNames,
  listServerClientNames,
  seedServerBackup,
} from '../../../../test/builders/account';
import { advanceTimers, flushUpdates, pressButton } from '../../../../test/user-actions';

async function signOutFromMore() {
  await pressButton(/studio@example.com/);
  await pressButton('Sign out');
  fireEvent.press(
    within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
  );
  await flushUpdates();
}

async function openDeleteAccount() {
  await pressButton(/studio@example.com/);
  await pressButton('Delete account');
}

async function confirmDeletion() {
  await pressButton('Delete account and backup');
  await pressButton('Delete for good');
}

describe('Sign out', () => {
  it('deletes the token and keeps the local data and the backup', async () => {
    const { device, server } = await openMoreSignedIn();
    await pressButton('Back up now');

    await signOutFromMore();

    expect(screen.getByText('Sign in to back up')).toBeOnTheScreen();
    expect(await device.tokenStorage.getToken()).toBeNull();
    expect(await listDeviceClientNames(device)).toEqual(['Sofia Marchetti']);
    expect(listServerClientNames(server)).toEqual(['Sofia Marchetti']);
  });

  it('uploads nothing to another account until the user agrees', async () => {
    const { server } = await openMoreSignedIn();
    await signOutFromMore();
    await pressButton('Back up now');
    await completeSignIn(server, 'other@example.com');
    await pressButton('Not now');

    await advanceTimers(30_000);
    expect(server.snapshots.size).toBe(0);

    await pressButton('Back up now');
    expect(listServerClientNames(server, 'other@example.com')).toEqual(['Sofia Marchetti']);
  });
});

describe('Delete account', () => {
  it('deletes the backup and keeps the local data', async () => {
    const { device, server } = await openMoreSignedIn();
    await pressButton('Back up now');
    await openDeleteAccount();

    await confirmDeletion();

    expect(screen.getByText('Sign in to back up')).toBeOnTheScreen();
    expect(server.snapshots.size).toBe(0);
    expect(await listDeviceClientNames(device)).toEqual(['Sofia Marchetti']);
  });

  it('offers to restore a backup that is not on this phone first', async () => {
    const { server } = await openMoreSignedIn();
    await seedServerBackup(server);
    await openDeleteAccount();

    await pressButton(/^Your backup isn't on this phone/);

    expect(await screen.findByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
  });

  it('stays signed in when the phone is offline', async () => {
    const { device } = await openMoreSignedIn();
    device.apiTransport.setHandler(null);
    await openDeleteAccount();

    await confirmDeletion();

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect((await getBackupState(device.database.reader)).accountEmail).toBe('studio@example.com');
  });
});
