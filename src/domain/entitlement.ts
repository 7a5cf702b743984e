export const FREE_CLIENT_LIMIT = 10;

export const ENTITLEMENT_SOURCES = ['store', 'none'] as const;

/** The store's answer. Google Play reports an active subscription without an expiry. */
export interface StoreEntitlement {
  active: boolean;
  /** UTC instant. */
  expiresAt: string | null;
}

export interface Entitlement extends StoreEntitlement {
  /** `store` once the store has reported a subscription, even if it has ended since. */
  source: (typeof ENTITLEMENT_SOURCES)[number];
  /** UTC instant. */
  checkedAt: string;
}

export type SubscriptionStatus = 'free' | 'active' | 'lapsed';

export interface ClientQuota {
  clientCount: number;
  /** Null when the number of clients is unlimited. */
  remainingCount: number | null;
}

export class ClientLimitError extends Error {
  constructor(clientCount: number, addedCount: number) {
    super(
      `client limit ${FREE_CLIENT_LIMIT} exceeded: clientCount=${clientCount}, addedCount=${addedCount}`,
    );
    this.name = 'ClientLimitError';
  }
}

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  now: Date,
): SubscriptionStatus {
  if (entitlement === null || entitlement.source === 'none') return 'free';
  const hasExpired = entitlement.expiresAt !== null && new Date(entitlement.expiresAt) <= now;
  return entitlement.active && !hasExpired ? 'active' : 'lapsed';
}

/** "7 / 10". */
export function formatClientQuota(clientCount: number): string {
  return `${clientCount} / ${FREE_CLIENT_LIMIT}`;
}

export function calculateClientQuota(clientCount: number, status: SubscriptionStatus): ClientQuota {
  const remainingCount = status === 'active' ? null : Math.max(0, FREE_CLIENT_LIMIT - clientCount);
  return { clientCount, remainingCount };
}
