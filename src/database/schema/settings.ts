import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CountryCode } from 'libphonenumber-js';

import { ENTITLEMENT_SOURCES } from '@/domain/entitlement';

/** The primary key of the only row in a single-row table. */
export const SINGLETON_ID = 1;

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    currency: text().notNull(),
    phoneCountry: text().$type<CountryCode>().notNull(),
    defaultReminderMin: integer(),
    /** Incremented by every edit of user data, in the edit's transaction. */
    dataRevision: integer().notNull().default(0),
    // The remaining columns are the fields of `BackupState`.
    accountUserId: text(),
    accountEmail: text(),
    isSignInExpired: integer({ mode: 'boolean' }).notNull().default(false),
    backupUserId: text(),
    isUploadApproved: integer({ mode: 'boolean' }).notNull().default(false),
    backupEtag: text(),
    hasBackupConflict: integer({ mode: 'boolean' }).notNull().default(false),
    pendingUploadTimes: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    lastBackupAt: text(),
    lastBackupAttemptAt: text(),
    changedSince: text(),
    lastChangeAt: text(),
  },
  () => [check('settings_singleton_check', sql`id = 1`)],
);

export const entitlements = sqliteTable(
  'entitlements',
  {
    id: integer().primaryKey(),
    active: integer({ mode: 'boolean' }).notNull(),
    expiresAt: text(),
    source: text({ enum: ENTITLEMENT_SOURCES }).notNull(),
    checkedAt: text().notNull(),
  },
  () => [
    check('entitlements_singleton_check', sql`id = 1`),
    check('entitlements_source_check', sql`source in ('store', 'none')`),
  ],
);
