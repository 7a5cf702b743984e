import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';

/** Keeps a statement below SQLite's limit of 32,766 bound variables for tables of up to 65 columns. */
const BATCH_ROW_COUNT = 500;

/** Inserts any number of rows, none included. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    await transaction.insert(table).values(rows.slice(offset, offset + BATCH_ROW_COUNT));
  }
}
