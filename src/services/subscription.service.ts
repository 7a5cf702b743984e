import type { PurchaseResult, SubscriptionOffer } from '@/core/device/billing';
import { getTimestamp } from '@/core/device/clock';
import { countClients } from '@/database/client.repository';
import type { Reader, Transaction } from '@/database/database';
import { findEntitlement, upsertEntitlement } from '@/database/entitlement.repository';
import {
  calculateClientQuota,
  ClientLimitError,
  getSubscriptionStatus,
  type ClientQuota,
  type StoreEntitlement,
  type SubscriptionStatus,
} from '@/domain/entitlement';

import type { ServiceContext } from './service-context';

const STORE_TIMEOUT_MS = 10_000;

/** A purchase includes the time that the user spends in the store's own dialog. */
const PURCHASE_TIMEOUT_MS = 120_000;

export interface Subscription extends ClientQuota {
  status: SubscriptionStatus;
}

/** The store refused or did not answer in time. The stored entitlement is unchanged. */
export class StoreError extends Error {
  override name = 'StoreError';
}

function awaitStoreResponse<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new StoreError(`store request exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    request
      .then(resolve, (cause) => reject(new StoreError('store request failed', { cause })))
      .finally(() => clearTimeout(timer));
  });
}

function saveEntitlement(
  context: ServiceContext,
  { active, expiresAt }: StoreEntitlement,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const previousEntitlement = await findEntitlement(transaction);
    const hasSubscribed = active || expiresAt !== null || previousEntitlement?.source === 'store';
    await upsertEntitlement(transaction, {
      active,
      expiresAt,
      source: hasSubscribed ? 'store' : 'none',
      checkedAt: getTimestamp(context.clock),
    });
  });
}

export async function getSubscription(reader: Reader, now: Date): Promise<Subscription> {
  const entitlement = await findEntitlement(reader);
  const status = getSubscriptionStatus(entitlement, now);
  const quota = calculateClientQuota(await countClients(reader), status);
  return { ...quota, status };
}

/** Throws `ClientLimitError`. Every write that adds clients calls it inside its transaction. */
export async function assertClientCapacity(
  transaction: Transaction,
  now: Date,
  addedCount: number,
): Promise<void> {
  const { clientCount, remainingCount } = await getSubscription(transaction, now);
  if (remainingCount !== null && addedCount > remainingCount)
    throw new ClientLimitError(clientCount, addedCount);
}

export function fetchOffer(context: ServiceContext): Promise<SubscriptionOffer | null> {
  return awaitStoreResponse(context.billing.getOffer(), STORE_TIMEOUT_MS);
}

export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  const entitlement = await awaitStoreResponse(context.billing.getEntitlement(), STORE_TIMEOUT_MS);
  await saveEntitlement(context, entitlement);
}

export async function purchaseSubscription(
  context: ServiceContext,
): Promise<PurchaseResult['status']> {
  const result = await awaitStoreResponse(context.billing.purchase(), PURCHASE_TIMEOUT_MS);
  if (result.status === 'purchased') await saveEntitlement(context, result.entitlement);
  return result.status;
}

export async function restorePurchases(context: ServiceContext): Promise<'restored' | 'notFound'> {
  const entitlement = await awaitStoreResponse(context.billing.restore(), STORE_TIMEOUT_MS);
  await saveEntitlement(context, entitlement);
  return entitlement.active ? 'restored' : 'notFound';
}
