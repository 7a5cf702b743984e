import { seedNoteWithReminder } from '../../test/builders/notes';
import { createDevice, renderApp } from '../../test/render-app';
import { changeAppState } from '../../test/user-actions';

async function renderWithReminder() {
  const device = await createDevice();
  await seedNoteWithReminder(device);
  return renderApp(device);
}

describe('useDataRefresh', () => {
  it('schedules the reminders at start', async () => {
    const device = await renderWithReminder();

    expect(device.notifier.listPending()).toMatchObject([{ fireAt: '2027-01-12T13:45:00.000Z' }]);
  });

  it('does not ask for permission at start or on foreground', async () => {
    const device = await renderWithReminder();

    await changeAppState('active');

    expect(await device.notifier.getPermission()).toBe('undetermined');
  });

  it('reschedules for a new time zone on foreground, also when the store is unreachable', async () => {
    const device = await renderWithReminder();
    jest.spyOn(device.billing, 'getEntitlement').mockRejectedValue(new Error('offline'));

    device.clock.setTimeZone('Europe/Berlin');
    await changeAppState('active');

    expect(device.notifier.listPending()).toMatchObject([{ fireAt: '2027-01-12T12:45:00.000Z' }]);
  });
});
