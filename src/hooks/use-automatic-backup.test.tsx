import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { openMoreSignedIn } from '../../test/account-actions';
import { listServerClientNames, seedServerBackup } from '../../test/builders/account';
import { seedClient } from '../../test/builders/clients';
import {
  advanceTimers,
  changeAppState,
  openTab,
  pressButton,
  pressControl,
} from '../../test/user-actions';

describe('useAutomaticBackup', () => {
  it('backs up without a message after 15 s of idle time', async () => {
    const { device } = await openMoreSignedIn();

    await advanceTimers(15_000);

    expect(screen.getByText('Backed up today, 11:30')).toBeOnTheScreen();
    expect(device.toast.messages).toEqual([]);
  });

  it('waits while the user opens screens', async () => {
    const { server } = await openMoreSignedIn();
    await advanceTimers(10_000);

    await openTab('Clients');
    await advanceTimers(10_000);

    expect(server.snapshots.size).toBe(0);
  });

  it('waits while the keyboard is open', async () => {
    const { server } = await openMoreSignedIn();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    await advanceTimers(15_000);

    expect(server.snapshots.size).toBe(0);
  });

  it('backs up when the user leaves the app', async () => {
    const { server } = await openMoreSignedIn();

    await changeAppState('background');

    expect(listServerClientNames(server)).toEqual(['Sofia Marchetti']);
  });

  it('does nothing while its switch is off', async () => {
    const { server } = await openMoreSignedIn();
    await pressControl('switch', 'Automatic backup');

    await advanceTimers(30_000);

    expect(server.snapshots.size).toBe(0);
  });

  it('reports a conflict in More and leaves it to the user', async () => {
    const { server } = await openMoreSignedIn();
    await seedServerBackup(server);

    await advanceTimers(15_000);

    expect(screen.getByRole('button', { name: /^Your backup differs/ })).toBeOnTheScreen();
    expect(listServerClientNames(server)).toEqual(['Mei Tanaka']);
  });

  it('does not replace the backup that the user is about to restore', async () => {
    const { device, server } = await openMoreSignedIn();
    await pressButton('Back up now');
    await seedClient(device, { name: 'Amara Diallo' });
    device.clock.setNow('2027-01-12T12:00:00Z');
    await pressButton('Restore from backup');

    await advanceTimers(30_000);

    expect(listServerClientNames(server)).toEqual(['Sofia Marchetti']);
  });

  it('resumes after the Backup screen is closed', async () => {
    const { server } = await openMoreSignedIn();
    await pressButton('Restore from backup');
    await pressButton('Close');

    await advanceTimers(15_000);

    expect(listServerClientNames(server)).toEqual(['Sofia Marchetti']);
  });
});
