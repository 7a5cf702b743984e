import type { StoreEntitlement } from '@/domain/entitlement';

export interface SubscriptionOffer {
  title: string;
  /** The price as the store formats it for the user's storefront. */
  formattedPrice: string;
  period: 'month' | 'year';
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  /** The store awaits a payment or an approval; a later `getEntitlement` reports the result. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store. Each method rejects when the store refuses or cannot be reached. */
export interface Billing {
  /** Resolves to null when purchases are unavailable on this device or in this build. */
  getOffer(): Promise<SubscriptionOffer | null>;
  getEntitlement(): Promise<StoreEntitlement>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
}
