import { screen } from '@testing-library/react-native';

import { seedClient } from '../builders/clients';
import { createDevice, renderApp } from '../render-app';
import { fillField, openTab, pressButton } from '../user-actions';

it('opens a personalized message for each of two clients and saves a history entry', async () => {
  const device = await createDevice();
  await seedClient(device, { name: 'Amara Diallo', phone: '+447700900118' });
  await seedClient(device, { name: 'Mei Tanaka', phone: '+447700900264' });
  await renderApp(device);
  await openTab('More');
  await pressButton(/^Mailings/);

  await pressButton('New mailing');
  await fillField('Message', 'Hi {name}');
  await pressButton('Send to 2 clients');
  await pressButton('Send to Amara');
  await pressButton('Send to Mei');

  expect(device.smsComposer.messages).toEqual([
    { phones: ['+447700900118'], text: 'Hi Amara Diallo' },
    { phones: ['+447700900264'], text: 'Hi Mei Tanaka' },
  ]);
  expect(
    await screen.findByRole('button', { name: 'Hi {name}, All clients (2) · today, 11:30' }),
  ).toBeOnTheScreen();
});
