import { desc, eq, getTableColumns, gt, lte } from 'drizzle-orm';

import type { RecoveryCopy } from '@/domain/recovery-copy';
import { parseSnapshot, type Snapshot } from '@/domain/snapshot';

import type { Reader, Transaction } from './database';
import { recoveryCopies } from './schema/recovery-copies';

/** Lists the copies that have not expired at `timestamp`, last stored first. */
export function listRecoveryCopies(reader: Reader, timestamp: string): Promise<RecoveryCopy[]> {
  const { snapshotJson, ...columns } = getTableColumns(recoveryCopies);
  return reader
    .select(columns)
    .from(recoveryCopies)
    .where(gt(recoveryCopies.expiresAt, timestamp))
    .orderBy(desc(recoveryCopies.expiresAt));
}

export async function getRecoverySnapshot(reader: Reader, copyId: string): Promise<Snapshot> {
  const [row] = await reader.select().from(recoveryCopies).where(eq(recoveryCopies.id, copyId));
  if (!row) throw new Error(`recovery copy id=${copyId} does not exist`);
  return parseSnapshot(JSON.parse(row.snapshotJson));
}

export async function upsertRecoveryCopy(
  transaction: Transaction,
  copy: RecoveryCopy,
  snapshot: Snapshot,
): Promise<void> {
  await deleteRecoveryCopy(transaction, copy.id);
  await transaction
    .insert(recoveryCopies)
    .values({ ...copy, snapshotJson: JSON.stringify(snapshot) });
}

export async function deleteRecoveryCopy(transaction: Transaction, copyId: string): Promise<void> {
  await transaction.delete(recoveryCopies).where(eq(recoveryCopies.id, copyId));
}

export async function deleteExpiredRecoveryCopies(
  transaction: Transaction,
  timestamp: string,
): Promise<void> {
  await transaction.delete(recoveryCopies).where(lte(recoveryCopies.expiresAt, timestamp));
}
