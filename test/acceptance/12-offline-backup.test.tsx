import { screen } from '@testing-library/react-native';

import { openMoreSignedIn } from '../account-actions';
import { readDeviceData } from '../builders/account';
import { pressButton } from '../user-actions';

it('shows "No connection" and keeps the data and the last backup time', async () => {
  const { device } = await openMoreSignedIn();
  await pressButton('Back up now');
  const expectedData = await readDeviceData(device);
  device.apiTransport.setHandler(null);
  device.clock.setNow('2027-01-12T12:00:00Z');

  await pressButton('Back up now');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Backed up today, 11:30')).toBeOnTheScreen();
  expect(await readDeviceData(device)).toEqual(expectedData);
});
