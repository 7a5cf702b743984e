import { screen } from '@testing-library/react-native';

import { findAppointment } from '@/database/appointment-details.repository';

import { seedAppointment } from '../../../../test/builders/appointments';
import { createDevice, renderApp } from '../../../../test/render-app';
import { changeAppState, openTab, pressButton } from '../../../../test/user-actions';

async function renderWithOverdueAppointment() {
  const device = await createDevice();
  const appointment = await seedAppointment(device, { start: '2027-01-11T10:00' });
  await renderApp(device);
  return { device, appointment };
}

describe('OverdueAppointmentsScreen', () => {
  it.each([
    ['Complete', 'completed'],
    ['No-show', 'noShow'],
    ['Cancel', 'cancelled'],
  ])('opens from Calendar, and %s sets the status %s', async (buttonName, expectedStatus) => {
    const { device, appointment } = await renderWithOverdueAppointment();
    await pressButton('1 past visit to close');

    await pressButton(buttonName);

    expect(await findAppointment(device.database.reader, appointment.id)).toMatchObject({
      status: expectedStatus,
    });
  });

  it('opens from Finance and adds a completed appointment to the income', async () => {
    await renderWithOverdueAppointment();
    await openTab('Finance');
    await pressButton('1 past visit to close, not yet in income');

    await pressButton('Complete');
    await pressButton('Done');

    expect(await screen.findByLabelText('Income, £55')).toBeOnTheScreen();
  });

  it('counts an appointment that ended while the app was in the background', async () => {
    const device = await createDevice();
    await seedAppointment(device);
    await renderApp(device);

    device.clock.setNow('2027-01-12T15:00:00Z');
    await changeAppState('active');

    expect(await screen.findByRole('button', { name: '1 past visit to close' })).toBeOnTheScreen();
  });
});
