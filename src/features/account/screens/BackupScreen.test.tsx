import { screen } from '@testing-library/react-native';

import { completeSignIn, confirmRestore, openMoreSignedIn } from '../../../../test/account-actions';
import {
  ACCOUNT_EMAIL,
  createSignedInDevice,
  listDeviceClientNames,
  listServerClientNames,
  seedAccount,
  seedServerBackup,
} from '../../../../test/builders/account';
import { seedNoteWithReminder } from '../../../../test/builders/notes';
import { buildUserData } from '../../../../test/builders/user-data';
import { createErrorResponse } from '../../../../test/fakes/fake-api-server';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { openTab, pressButton } from '../../../../test/user-actions';

/** The phone holds Sofia Marchetti and the server holds Mei Tanaka. */
async function openConflict() {
  const { device, server } = await openMoreSignedIn();
  await seedServerBackup(server);
  await pressButton('Back up now');
  return { device, server };
}

async function openMoreWithReminder() {
  const { device, server } = await createSignedInDevice();
  device.notifier.setPermission('granted');
  await seedNoteWithReminder(device);
  await seedServerBackup(server);
  await renderApp(device);
  await openTab('More');
  return { device, server };
}

async function expectUnchangedPhone(device: TestContext) {
  expect(await listDeviceClientNames(device)).toEqual(['Sofia Marchetti']);
  expect(device.notifier.listPending()).toMatchObject([{ title: 'Buy foils' }]);
}

async function confirmReplacement() {
  await pressButton('Back up this phone instead');
  await pressButton('Replace backup');
}

describe('BackupScreen', () => {
  it('offers only Restore when Back up now is pressed after a reinstall', async () => {
    const device = await createDevice();
    const server = await seedAccount(device);
    const expectedJson = await seedServerBackup(server);
    await renderApp(device);
    await openTab('More');

    await pressButton('Back up now');

    expect(await screen.findByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back up this phone instead' })).toBeNull();
    expect(server.snapshots.get(ACCOUNT_EMAIL)).toBe(expectedJson);
  });

  it("shows both sides' dates and counts in a conflict", async () => {
    await openConflict();

    expect(await screen.findByText('Made yesterday, 18:05')).toBeOnTheScreen();
    expect(screen.getByText('Last changed today, 11:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your backup, Clients, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('This phone, Clients, 1')).toBeOnTheScreen();
  });

  it('replaces the backup after confirmation', async () => {
    const { server } = await openConflict();

    await confirmReplacement();

    expect(listServerClientNames(server)).toEqual(['Sofia Marchetti']);
  });

  it('recovers a backup that was replaced by mistake', async () => {
    const { device } = await openConflict();
    await confirmReplacement();

    await pressButton(/^Recover old backup, /);
    await pressButton('Recover old backup');

    expect(await listDeviceClientNames(device)).toEqual(['Mei Tanaka']);
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const { device } = await openMoreWithReminder();
    await pressButton('Restore from backup');
    await pressButton('Restore this backup');

    await pressButton('Cancel');

    await expectUnchangedPhone(device);
  });

  it.each([
    ['a truncated body', (json: string) => json.slice(0, -20), 'No connection'],
    ['an empty object', () => '{}', "This backup can't be read"],
    [
      'one invalid row',
      (json: string) => json.replace('Mei Tanaka', ''),
      "This backup can't be read",
    ],
    ['a newer version', () => '{"schemaVersion":2}', 'Update the app'],
  ])('offers no restore of %s', async (_, corruptJson, expectedTitle) => {
    const { device, server } = await openMoreWithReminder();
    server.snapshots.set(ACCOUNT_EMAIL, corruptJson(server.snapshots.get(ACCOUNT_EMAIL)));

    await pressButton('Restore from backup');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore this backup' })).toBeNull();
    await expectUnchangedPhone(device);
  });

  it.each([
    [
      'a dangling id',
      ({ server }) => seedServerBackup(server, { appointments: buildUserData().appointments }),
    ],
    [
      'a write error halfway',
      ({ device }) => device.sqlite.failMatchingStatement(/^insert into "clients"/),
    ],
  ])('shows an error and keeps the data and reminders after %s', async (_, injectFault) => {
    const { device, server } = await openMoreWithReminder();
    await injectFault({ device, server });
    await pressButton('Restore from backup');

    await confirmRestore();

    expect(screen.getByText(/^Couldn't restore/)).toBeOnTheScreen();
    await expectUnchangedPhone(device);
  });

  it('downloads again on Retry', async () => {
    const { server } = await openMoreWithReminder();
    server.interceptNextRequest(() => createErrorResponse(500, 'internal_error'));
    await pressButton('Restore from backup');
    await screen.findByText('Try later');

    await pressButton('Retry');

    expect(await screen.findByText('Made yesterday, 18:05')).toBeOnTheScreen();
  });

  it('continues the download after an expired sign-in is renewed', async () => {
    const { server } = await openMoreWithReminder();
    server.expireTokens();
    await pressButton('Restore from backup');

    await pressButton('Sign in');
    await completeSignIn(server);

    expect(await screen.findByText('Made yesterday, 18:05')).toBeOnTheScreen();
  });
});
