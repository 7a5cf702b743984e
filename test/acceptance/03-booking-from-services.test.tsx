import { screen } from '@testing-library/react-native';

import { seedClient } from '../builders/clients';
import { createDevice, renderApp } from '../render-app';
import { fillField, openTab, pressButton, pressControl } from '../user-actions';

async function createService(name: string, durationLabel: string, priceText: string) {
  await pressButton('New service');
  await fillField('Name', name);
  await pressButton(/^Duration/);
  await pressControl('radio', durationLabel);
  await fillField('Price', priceText);
  await pressButton('Save service');
}

it('books two services as 90 minutes for 1500', async () => {
  const device = await createDevice();
  await seedClient(device, { name: 'Mei Tanaka' });
  await renderApp(device);
  await openTab('More');
  await pressButton(/^Services & Materials/);
  await createService('A', '30 min', '1000');
  await createService('B', '1 h', '500');
  await pressButton('Back');
  await openTab('Calendar');

  await pressButton('Book at 14:00');
  await pressButton(/^Mei Tanaka/);
  await pressButton('Add service');
  await pressControl('checkbox', /^A,/);
  await pressControl('checkbox', /^B,/);
  await pressButton('Done');
  await pressButton('Save appointment');

  expect(
    await screen.findByRole('button', { name: 'Mei Tanaka, 14:00–15:30, A, B, £1,500, Scheduled' }),
  ).toBeOnTheScreen();
});
