import { createDevice, renderApp } from '../render-app';
import { fillField, openTab, pickDateTime, pressButton, pressControl } from '../user-actions';

/** The clock reads 11:30, so the note is due in 10 minutes and its reminder in 5. */
async function createNoteWithReminder() {
  const device = await createDevice();
  device.notifier.setPermission('granted');
  await renderApp(device);
  await openTab('Notes');
  await pressButton('New note');
  await fillField('Title', 'Buy foils');
  await pressControl('switch', 'Date and time');
  await pickDateTime(device, /^Time/, '2027-01-12T11:40');
  await pressButton(/^Reminder/);
  await pressControl('radio', '5 min before');
  await pressButton('Save note');
  return device;
}

it('shows no notification before the 5-minute mark', async () => {
  const device = await createNoteWithReminder();

  device.clock.setNow('2027-01-12T11:34:59Z');

  expect(device.notifier.fireDue()).toEqual([]);
});

it('shows the notification at the 5-minute mark', async () => {
  const device = await createNoteWithReminder();

  device.clock.setNow('2027-01-12T11:35:00Z');

  expect(device.notifier.fireDue()).toMatchObject([{ title: 'Buy foils', body: 'Today, 11:40' }]);
});

it('shows no notification for a note that was marked done', async () => {
  const device = await createNoteWithReminder();

  await pressControl('checkbox', 'Buy foils, done');
  device.clock.setNow('2027-01-12T11:35:00Z');

  expect(device.notifier.fireDue()).toEqual([]);
});
