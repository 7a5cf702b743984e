import { sql } from 'drizzle-orm';

import type { Settings } from '@/domain/settings';

import type { Reader, Transaction } from './database';
import { settings, SINGLETON_ID } from './schema/settings';

export async function getSettings(reader: Reader): Promise<Settings> {
  const [row] = await reader
    .select({
      currency: settings.currency,
      phoneCountry: settings.phoneCountry,
      defaultReminderMin: settings.defaultReminderMin,
    })
    .from(settings);
  if (!row) throw new Error(`settings row id=${SINGLETON_ID} does not exist`);
  return row;
}

export async function insertSettingsIfMissing(
  transaction: Transaction,
  values: Settings,
): Promise<void> {
  await transaction
    .insert(settings)
    .values({ id: SINGLETON_ID, ...values })
    .onConflictDoNothing();
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  await transaction.update(settings).set(changes);
}

export async function getDataRevision(reader: Reader): Promise<number> {
  const [row] = await reader.select({ dataRevision: settings.dataRevision }).from(settings);
  return row?.dataRevision ?? 0;
}

export async function incrementDataRevision(transaction: Transaction): Promise<void> {
  await transaction.update(settings).set({ dataRevision: sql`${settings.dataRevision} + 1` });
}
