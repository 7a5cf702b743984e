import { act, screen } from '@testing-library/react-native';

import { seedAppointment } from '../../test/builders/appointments';
import { seedNote, seedNoteWithReminder } from '../../test/builders/notes';
import { createDevice, renderApp } from '../../test/render-app';
import type { TestContext } from '../../test/test-context';
import { fillField, flushUpdates, pressButton } from '../../test/user-actions';

async function tapNotification(device: TestContext, notificationId: string) {
  act(() => device.notifier.tapNotification(notificationId));
  await flushUpdates();
}

describe('a tap on a notification', () => {
  it('opens the note at cold start', async () => {
    const device = await createDevice();
    device.notifier.tapNotification(`note:${await seedNoteWithReminder(device)}`);

    await renderApp(device);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Buy foils');
  });

  it('opens the appointment', async () => {
    const device = await createDevice();
    await seedAppointment(device, { reminderMin: 30 });
    await renderApp(device);

    await tapNotification(device, device.notifier.listPending()[0].id);

    expect(await screen.findByRole('button', { name: 'No-show' })).toBeOnTheScreen();
  });

  it('keeps the text typed in the editor of another note', async () => {
    const device = await createDevice();
    const firstNoteId = await seedNote(device);
    const secondNoteId = await seedNote(device, { title: 'Gym' });
    await renderApp(device);
    await tapNotification(device, `note:${firstNoteId}`);
    await fillField('Title', 'Buy gloves');

    await tapNotification(device, `note:${secondNoteId}`);
    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy gloves');
  });

  it('says that a deleted record no longer exists', async () => {
    const device = await renderApp();

    await tapNotification(device, 'note:deleted');

    expect(await screen.findByText('No longer here')).toBeOnTheScreen();
  });
});
