import type { Billing, PurchaseResult, SubscriptionOffer } from '@/core/device/billing';
import type { Clock } from '@/core/device/clock';
import type { StoreEntitlement } from '@/domain/entitlement';

/**
 * `cancelled` and `pending` are results of `purchase`. With `refused` every call rejects, with
 * `unresponsive` no call settles, and with `unavailable` there is no offer.
 */
export const BILLING_BEHAVIORS = [
  'normal',
  'cancelled',
  'pending',
  'refused',
  'unresponsive',
  'unavailable',
] as const;

export type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

export interface FakeBilling extends Billing {
  setEntitlement(entitlement: StoreEntitlement): void;
  setBehavior(behavior: BillingBehavior): void;
}

export const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

const OFFER: SubscriptionOffer = {
  title: 'Regulars Unlimited',
  formattedPrice: '£3.99',
  period: 'month',
};

/** Starts without a subscription. A purchase grants one for `SUBSCRIPTION_PERIOD_MS`. */
export function createFakeBilling(clock: Clock): FakeBilling {
  let entitlement: StoreEntitlement = { active: false, expiresAt: null };
  let behavior: BillingBehavior = 'normal';

  async function callStore<Result>(getResult: () => Result): Promise<Result> {
    if (behavior === 'refused') throw new Error('store request rejected: behavior=refused');
    if (behavior === 'unresponsive') return new Promise<never>(() => undefined);
    return getResult();
  }

  function completePurchase(): PurchaseResult {
    if (behavior === 'unavailable') throw new Error('purchase rejected: behavior=unavailable');
    if (behavior === 'cancelled' || behavior === 'pending') return { status: behavior };
    const expiresAt = new Date(clock.getNow().getTime() + SUBSCRIPTION_PERIOD_MS).toISOString();
    entitlement = { active: true, expiresAt };
    return { status: 'purchased', entitlement };
  }

  return {
    getOffer: () => callStore(() => (behavior === 'unavailable' ? null : OFFER)),
    getEntitlement: () => callStore(() => entitlement),
    purchase: () => callStore(completePurchase),
    restore: () => callStore(() => entitlement),
    setEntitlement(nextEntitlement) {
      entitlement = nextEntitlement;
    },
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
  };
}
