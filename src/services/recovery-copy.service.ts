import { getLocalNow, getTimestamp, type Clock } from '@/core/device/clock';
import type { Transaction } from '@/database/database';
import {
  deleteExpiredRecoveryCopies,
  getRecoverySnapshot,
  listRecoveryCopies,
  upsertRecoveryCopy,
} from '@/database/recovery-copy.repository';
import type { Client } from '@/domain/client';
import { eraseClientFromData } from '@/domain/client-erasure';
import { getRecoveryCopyExpiry, type RecoveryCopy } from '@/domain/recovery-copy';
import type { Snapshot } from '@/domain/snapshot';
import { countRecords } from '@/domain/user-data';

import type { ServiceContext } from './service-context';

export function saveRecoveryCopy(
  transaction: Transaction,
  clock: Clock,
  identity: Pick<RecoveryCopy, 'id' | 'source'>,
  snapshot: Snapshot,
): Promise<void> {
  const copy = {
    ...identity,
    updatedAt: snapshot.updatedAt,
    counts: countRecords(snapshot),
    expiresAt: getRecoveryCopyExpiry(clock.getNow()),
  };
  return upsertRecoveryCopy(transaction, copy, snapshot);
}

export function purgeRecoveryCopies({ database, clock }: ServiceContext): Promise<void> {
  return database.runTransaction((transaction) =>
    deleteExpiredRecoveryCopies(transaction, getTimestamp(clock)),
  );
}

export async function eraseClientFromRecoveryCopies(
  transaction: Transaction,
  clock: Clock,
  client: Client,
): Promise<void> {
  const timestamp = getTimestamp(clock);
  await deleteExpiredRecoveryCopies(transaction, timestamp);
  for (const copy of await listRecoveryCopies(transaction, timestamp)) {
    const storedSnapshot = await getRecoverySnapshot(transaction, copy.id);
    const snapshot = eraseClientFromData(storedSnapshot, client, getLocalNow(clock), timestamp);
    await upsertRecoveryCopy(transaction, { ...copy, counts: countRecords(snapshot) }, snapshot);
  }
}
