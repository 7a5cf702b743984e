import { screen } from '@testing-library/react-native';

import { seedEntitlement } from '../../../../test/builders/clients';
import { seedExpense } from '../../../../test/builders/expenses';
import { createDevice, renderApp, restartApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import {
  changeAppState,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/user-actions';

async function openMore(device?: TestContext) {
  const context = await renderApp(device);
  await openTab('More');
  return context;
}

async function openMoreWithDeniedPermission() {
  const device = await createDevice();
  device.notifier.setPermission('denied');
  await openMore(device);
  await screen.findByText(/^Notifications are off/);
  return device;
}

describe('MoreScreen', () => {
  it('relabels amounts in the chosen currency without converting them', async () => {
    const device = await createDevice();
    await seedExpense(device, { amount: 450000 });
    await openMore(device);

    await pressButton('Currency, GBP £');
    await fillField('Search currencies', 'yen');
    await pressControl('radio', /^Japanese Yen/);
    await openTab('Finance');

    expect(await screen.findByLabelText('Expenses, ¥4,500')).toBeOnTheScreen();
  });

  it('changes the phone country', async () => {
    await openMore();

    await pressButton('Phone country, GB +44');
    await fillField('Search countries', 'italia');
    await pressControl('radio', /^Italy/);

    expect(await screen.findByRole('button', { name: 'Phone country, IT +39' })).toBeOnTheScreen();
  });

  it('gives a new note the custom default reminder', async () => {
    await openMore();
    await pressButton(/^Default reminder/);
    await pressControl('radio', 'Custom');
    await fillField('How long before', '45');
    await pressButton('Done');

    await openTab('Notes');
    await pressButton('New note');
    await pressControl('switch', 'Date and time');

    expect(screen.getByRole('button', { name: 'Reminder, 45 min before' })).toBeOnTheScreen();
  });

  it('turns the default reminder off', async () => {
    await openMore();
    await pressButton(/^Default reminder/);

    await pressControl('radio', 'None');

    expect(await screen.findByRole('button', { name: 'Default reminder, None' })).toBeOnTheScreen();
  });

  it('keeps the appearance after a restart', async () => {
    const device = await openMore();
    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');
    await pressControl('radio', 'Rose');

    await restartApp(device);

    expect(await screen.findByText('Calendar')).toHaveStyle({ color: '#F58FB1' });
  });

  it.each([
    [{ active: false, expiresAt: null }, 'Free · 0 / 10'],
    [{ active: true, expiresAt: null }, 'Unlimited'],
    [{ active: false, expiresAt: '2027-01-01T00:00:00.000Z' }, 'Ended · 0 / 10'],
  ])('shows the entitlement %j as %s', async (entitlement, expectedText) => {
    const device = await createDevice();
    await seedEntitlement(device, entitlement);

    await openMore(device);

    expect(
      await screen.findByRole('button', { name: `Subscription, ${expectedText}` }),
    ).toBeOnTheScreen();
  });

  it('opens the system settings from the permission banner', async () => {
    const device = await openMoreWithDeniedPermission();

    await pressButton(/^Notifications are off/);

    expect(device.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('removes the banner once permission is granted', async () => {
    const device = await openMoreWithDeniedPermission();

    device.notifier.setPermission('granted');
    await changeAppState('active');

    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });
});
