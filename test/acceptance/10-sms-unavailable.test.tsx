import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { seedClient } from '../builders/clients';
import { createDevice, renderApp } from '../render-app';
import { fillField, openTab, pressButton } from '../user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

it('offers to copy the text on a device that cannot send SMS', async () => {
  const device = await createDevice();
  device.smsComposer.setAvailable(false);
  await seedClient(device, { name: 'Mei Tanaka', phone: '+447700900264' });
  await renderApp(device);
  await openTab('Clients');
  await pressButton(/^Mei Tanaka/);

  await pressButton('SMS');
  expect(await screen.findByText("This device can't send SMS")).toBeOnTheScreen();
  await fillField('Message', 'Hi {first name}');
  await pressButton('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Hi Mei');
});
