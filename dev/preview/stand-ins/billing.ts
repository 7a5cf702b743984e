import type { Billing } from '@/core/device/billing';
import type { Clock } from '@/core/device/clock';
import type { StoreEntitlement } from '@/domain/entitlement';

import { createFakeBilling, SUBSCRIPTION_PERIOD_MS } from '../../billing/fake-billing';
import { setPreviewOption, usePreviewOptions, type PreviewOptions } from '../preview-options.store';

function createEntitlement(
  subscription: PreviewOptions['subscription'],
  now: Date,
): StoreEntitlement {
  if (subscription === 'none') return { active: false, expiresAt: null };
  const active = subscription === 'active';
  const offsetMs = active ? SUBSCRIPTION_PERIOD_MS : -SUBSCRIPTION_PERIOD_MS;
  return { active, expiresAt: new Date(now.getTime() + offsetMs).toISOString() };
}

/** The fake store, driven by the `subscription` and `store` options. */
export function createPreviewBilling(clock: Clock): Billing {
  const billing = createFakeBilling(clock);

  function applyOptions({ subscription, store }: PreviewOptions): void {
    billing.setEntitlement(createEntitlement(subscription, clock.getNow()));
    billing.setBehavior(store);
  }

  applyOptions(usePreviewOptions.getState());
  usePreviewOptions.subscribe(applyOptions);

  return {
    ...billing,
    async purchase() {
      const result = await billing.purchase();
      if (result.status === 'purchased') setPreviewOption('subscription', 'active');
      return result;
    },
  };
}
