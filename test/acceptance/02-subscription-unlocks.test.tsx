import { screen } from '@testing-library/react-native';

import { seedClients } from '../builders/clients';
import { createDevice, renderApp } from '../render-app';
import { fillField, openTab, pressButton } from '../user-actions';

it('saves an 11th client and hides the counter after subscribing', async () => {
  const device = await createDevice();
  await seedClients(device, 10);
  await renderApp(device);
  await openTab('Clients');
  await screen.findByText('10 / 10');
  await pressButton('Go unlimited');
  await pressButton('Subscribe');
  await pressButton('Continue');

  await pressButton('New client');
  await fillField('Name', 'Amara Diallo');
  await pressButton('Save client');

  expect(await screen.findByRole('button', { name: /^Amara Diallo/ })).toBeOnTheScreen();
  expect(screen.queryByText(/\/ 10/)).not.toBeOnTheScreen();
});
