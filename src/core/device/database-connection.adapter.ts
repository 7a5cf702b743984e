import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from './database-connection';

export const DATABASE_NAME = 'regulars.db';

async function queryRows(
  database: SQLiteDatabase,
  statement: string,
  parameters: SqlValue[],
): Promise<unknown[][]> {
  const preparedStatement = await database.prepareAsync(statement);
  try {
    const result = await preparedStatement.executeForRawResultAsync(parameters);
    return await result.getAllAsync();
  } finally {
    // finalizeAsync rejects only after a failed statement, and would hide that statement's error.
    await Promise.allSettled([preparedStatement.finalizeAsync()]);
  }
}

/** Foreign keys start off; `migrateDatabase` enables them. */
export async function openDatabaseConnection(): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync('pragma busy_timeout = 5000; pragma journal_mode = wal');
  return {
    executeStatement: (statement, parameters) => queryRows(database, statement, parameters),
    close: () => database.closeAsync(),
  };
}
