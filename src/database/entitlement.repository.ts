import type { Entitlement } from '@/domain/entitlement';

import type { Reader, Transaction } from './database';
import { entitlements, SINGLETON_ID } from './schema/settings';

/** Returns null until the store has answered once. */
export async function findEntitlement(reader: Reader): Promise<Entitlement | null> {
  const [entitlement] = await reader.select().from(entitlements);
  return entitlement ?? null;
}

export async function upsertEntitlement(
  transaction: Transaction,
  entitlement: Entitlement,
): Promise<void> {
  await transaction
    .insert(entitlements)
    .values({ id: SINGLETON_ID, ...entitlement })
    .onConflictDoUpdate({ target: entitlements.id, set: entitlement });
}
