import { screen } from '@testing-library/react-native';

import { countClients } from '@/database/client.repository';

import { createDevice, launchApp } from '../render-app';
import { fillField, openTab, pressButton } from '../user-actions';

it('opens the Paywall instead of the editor for an 11th client', async () => {
  const device = await createDevice();
  await launchApp(device);
  await pressButton('Continue without account');
  await openTab('Clients');
  for (let number = 1; number <= 10; number += 1) {
    await pressButton('New client');
    await fillField('Name', `Client ${number}`);
    await pressButton('Save client');
  }

  await pressButton('New client');

  expect(
    await screen.findByText('You have reached 10 clients on the free plan.'),
  ).toBeOnTheScreen();
  expect(await countClients(device.database.reader)).toBe(10);
});
