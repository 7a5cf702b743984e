import type { StoreEntitlement } from '@/domain/entitlement';

import type { Billing } from './billing';

const NO_ENTITLEMENT: StoreEntitlement = { active: false, expiresAt: null };

/** The build links no store billing library, so it has no offer and grants no entitlement. */
export const unavailableBilling: Billing = {
  getOffer: async () => null,
  getEntitlement: async () => NO_ENTITLEMENT,
  purchase: () => Promise.reject(new Error('purchase called although getOffer returned null')),
  restore: async () => NO_ENTITLEMENT,
};
