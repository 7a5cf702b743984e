import { sql } from 'drizzle-orm';

import type { BackupState } from '@/domain/backup-state';
import type { Settings } from '@/domain/settings';

import type { Reader, Transaction } from './database';
import { settings, SINGLETON_ID } from './schema/settings';

async function getSettingsRow(reader: Reader): Promise<typeof settings.$inferSelect> {
  const [row] = await reader.select().from(settings);
  if (!row) throw new Error(`settings row id=${SINGLETON_ID} does not exist`);
  return row;
}

export async function getSettings(reader: Reader): Promise<Settings> {
  const { currency, phoneCountry, defaultReminderMin } = await getSettingsRow(reader);
  return { currency, phoneCountry, defaultReminderMin };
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
  return (await getSettingsRow(reader)).dataRevision;
}

/** Also marks the data as not backed up since `timestamp`, unless an earlier edit already did. */
export async function incrementDataRevision(
  transaction: Transaction,
  timestamp: string,
): Promise<void> {
  await transaction.update(settings).set({
    dataRevision: sql`${settings.dataRevision} + 1`,
    changedSince: sql`coalesce(${settings.changedSince}, ${timestamp})`,
    lastChangeAt: timestamp,
  });
}

export function getBackupState(reader: Reader): Promise<BackupState> {
  return getSettingsRow(reader);
}

export async function updateBackupState(
  transaction: Transaction,
  changes: Partial<BackupState>,
): Promise<void> {
  await transaction.update(settings).set(changes);
}
