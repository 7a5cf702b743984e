import { screen } from '@testing-library/react-native';

import { seedAppointment } from '../builders/appointments';
import { createDevice, renderApp } from '../render-app';
import { openTab, pressButton } from '../user-actions';

it('lists two completed appointments newest first with their total', async () => {
  const device = await createDevice();
  const { clientId } = await seedAppointment(device, { start: '2027-01-12T09:00', price: 4000 });
  await seedAppointment(device, { clientId, start: '2027-01-12T10:00', price: 6550 });
  await renderApp(device);
  for (const label of [/09:00–10:00/, /10:00–11:00/]) {
    await pressButton(label);
    await pressButton('Complete');
    await pressButton('Back');
  }

  await openTab('Clients');
  await pressButton(/^Sofia Marchetti/);

  const [newestRow, oldestRow] = await screen.findAllByRole('button', { name: /Completed$/ });
  expect(newestRow).toHaveAccessibleName('Visit, Today, 10:00, £65.50, Completed');
  expect(oldestRow).toHaveAccessibleName('Visit, Today, 09:00, £40, Completed');
  expect(screen.getByLabelText('Total spent: £105.50')).toBeOnTheScreen();
});
