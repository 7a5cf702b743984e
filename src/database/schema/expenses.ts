import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const expenses = sqliteTable(
  'expenses',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    amount: integer().notNull(),
    category: text().notNull(),
    note: text().notNull(),
  },
  (table) => [
    index('expenses_date_index').on(table.date),
    check('expenses_amount_check', sql`amount > 0`),
  ],
);
