import { screen } from '@testing-library/react-native';

import { completeOnboarding } from '@/store/preferences.store';

import { seedClient } from '../test/builders/clients';
import { createDevice, launchApp, restartApp } from '../test/render-app';
import { openTab, pressButton } from '../test/user-actions';

describe('App', () => {
  it('shows Onboarding only until it is completed', async () => {
    const device = await createDevice();
    await launchApp(device);
    await pressButton('Continue without account');

    await restartApp(device);

    expect(await screen.findByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
  });

  it('opens the stored data on Retry after a failed start', async () => {
    const device = await createDevice();
    await seedClient(device, { name: 'Mei Tanaka' });
    completeOnboarding();
    device.sqlite.failMatchingStatement(/user_version/);
    await launchApp(device);

    await pressButton('Retry');
    await openTab('Clients');

    expect(await screen.findByText('Mei Tanaka')).toBeOnTheScreen();
  });
});
