import { screen } from '@testing-library/react-native';

import type { BillingBehavior } from '../../../../dev/billing/fake-billing';
import { seedClient, seedEntitlement } from '../../../../test/builders/clients';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { openTab, pressButton } from '../../../../test/user-actions';

async function openPaywall(behavior: BillingBehavior, device?: TestContext) {
  const context = device ?? (await createDevice());
  await seedClient(context);
  await renderApp(context);
  context.billing.setBehavior(behavior);
  await openTab('Clients');
  await pressButton('Go unlimited');
  return context;
}

describe('PaywallScreen', () => {
  it.each([
    ['normal', '£3.99'],
    ['unresponsive', /Getting the price/],
    ['refused', /Couldn't reach the store/],
    ['unavailable', /Purchases aren't available/],
  ])('with store behavior %s shows %s', async (behavior, expectedText) => {
    await openPaywall(behavior);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', /Purchase cancelled/],
    ['pending', /payment is pending/],
  ])('explains a %s purchase', async (behavior, expectedText) => {
    await openPaywall(behavior);

    await pressButton('Subscribe');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows an error toast when the store refuses a purchase', async () => {
    const device = await openPaywall('normal');
    device.billing.setBehavior('refused');

    await pressButton('Subscribe');

    expect(device.toast.messages).toEqual(["The store didn't respond. Your plan is unchanged."]);
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall('normal');

    await pressButton('Restore purchases');

    expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  it('restores a subscription from the store', async () => {
    const device = await openPaywall('normal');
    device.billing.setEntitlement({ active: true, expiresAt: null });

    await pressButton('Restore purchases');

    expect(await screen.findByText(/Your subscription is active/)).toBeOnTheScreen();
  });

  it('explains a lapsed subscription', async () => {
    const device = await createDevice();
    await seedEntitlement(device, { active: false, expiresAt: '2027-01-01T00:00:00.000Z' });

    await openPaywall('normal', device);

    expect(await screen.findByText(/Your subscription has ended/)).toBeOnTheScreen();
  });
});
