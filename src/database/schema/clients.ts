import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MESSAGE_CHANNELS } from '@/domain/client';

export const clients = sqliteTable(
  'clients',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    phone: text(),
    birthday: text(),
    notes: text().notNull(),
    alert: text().notNull(),
    channel: text({ enum: MESSAGE_CHANNELS }).notNull(),
    mailingOptOut: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    deleted: integer({ mode: 'boolean' }).notNull(),
    erased: integer({ mode: 'boolean' }).notNull(),
    /** Derived from `name` with `normalizeSearchText`. */
    searchName: text().notNull(),
    /** Derived from `phone` with `createPhoneSearchText`. */
    searchPhone: text().notNull(),
  },
  (table) => [
    index('clients_search_index').on(table.deleted, table.searchName, table.id, table.searchPhone),
    check('clients_name_check', sql`length(name) between 1 and 80`),
    check('clients_channel_check', sql`channel in ('sms', 'whatsapp')`),
  ],
);
