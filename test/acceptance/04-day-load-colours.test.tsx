import { screen, within } from '@testing-library/react-native';

import { seedClient } from '../builders/clients';
import { createDevice, renderApp } from '../render-app';
import { fillField, openTab, pickDateTime, pressButton, pressControl } from '../user-actions';

async function bookAppointmentAt(time: string, minutesText: string) {
  await pressButton(`Book at ${time}`);
  await pressButton(/^Sofia Marchetti/);
  await pressButton(/^Duration/);
  await fillField('Minutes', minutesText);
  await pressButton('Done');
  await pressButton('Save appointment');
}

async function findLoadDot(dayLabel: string) {
  return within(await screen.findByRole('radio', { name: dayLabel })).getByTestId('load-dot');
}

beforeEach(async () => {
  const device = await createDevice();
  await seedClient(device);
  await renderApp(device);
  await openTab('More');
  await pressButton(/^Work Schedule/);
  await pressButton(/^Monday/);
  await pickDateTime(device, /^Work start/, '2027-01-12T10:00');
  await pressButton('Save hours');
  await pressButton('Back');
  await openTab('Calendar');
  await pressControl('radio', /^Monday/);
  await bookAppointmentAt('10:00', '360');
});

it('shows amber for 6 of 8 hours', async () => {
  expect(await findLoadDot('Monday 11 January, 75% booked')).toHaveStyle({
    backgroundColor: '#F59E0B',
  });
});

it('shows red after one more hour', async () => {
  await bookAppointmentAt('16:00', '60');

  expect(await findLoadDot('Monday 11 January, 88% booked')).toHaveStyle({
    backgroundColor: '#EF4444',
  });
});
