import { screen } from '@testing-library/react-native';

import { updatePreferences, usePreferencesStore } from '@/store/preferences.store';

import { completeSignIn, confirmRestore } from '../account-actions';
import { readDeviceData } from '../builders/account';
import { seedAppointment } from '../builders/appointments';
import { seedNoteWithReminder } from '../builders/notes';
import { createFakeApiServer } from '../fakes/fake-api-server';
import { createDevice, launchApp, renderApp } from '../render-app';
import { openTab, pressButton } from '../user-actions';

async function backUpAndRestoreAfterReinstall() {
  const server = createFakeApiServer();
  const oldDevice = await createDevice();
  oldDevice.apiTransport.setHandler(server.handleRequest);
  await seedAppointment(oldDevice, { start: '2027-01-13T10:00', reminderMin: 30 });
  await seedNoteWithReminder(oldDevice);
  await renderApp(oldDevice);
  await openTab('More');
  await pressButton(/^Sign in to back up/);
  await completeSignIn(server);
  await pressButton('Back up now');
  screen.unmount();

  const newDevice = await createDevice();
  newDevice.apiTransport.setHandler(server.handleRequest);
  updatePreferences(usePreferencesStore.getInitialState());
  await launchApp(newDevice);
  await pressButton('Sign in or register');
  await completeSignIn(server);
  await confirmRestore();
  return { oldDevice, newDevice };
}

it('restores the same clients, appointments and notes', async () => {
  const { oldDevice, newDevice } = await backUpAndRestoreAfterReinstall();

  await openTab('Clients');

  expect(await screen.findByRole('button', { name: /^Sofia Marchetti/ })).toBeOnTheScreen();
  expect(await readDeviceData(newDevice)).toEqual(await readDeviceData(oldDevice));
});

it('schedules the future reminders again', async () => {
  const { newDevice } = await backUpAndRestoreAfterReinstall();

  expect(await newDevice.notifier.getPermission()).toBe('granted');
  expect(newDevice.notifier.listPending().map(({ fireAt }) => fireAt)).toEqual([
    '2027-01-12T13:45:00.000Z',
    '2027-01-13T09:30:00.000Z',
  ]);
});
