import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection } from '@/core/device/database-connection';

/** Runs queries. Both `Database.reader` and a transaction are readers. */
export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values'>;

/** Runs queries and writes inside `Database.runTransaction`. */
export type Transaction = Reader &
  Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'>;

export interface Database {
  reader: Reader;
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use only its
   * `transaction` parameter: `reader` waits for the transaction to end and would deadlock.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

function createQueryBuilder(
  executeStatement: DatabaseConnection['executeStatement'],
): SqliteRemoteDatabase {
  // Drizzle's `.get()` expects a different result shape; repositories destructure the first row.
  return drizzle(
    async (statement, parameters) => ({ rows: await executeStatement(statement, parameters) }),
    // The driver reads `casing` only from its third parameter.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Runs `work` between BEGIN and COMMIT. The caller must have exclusive use of `connection`. */
export async function runAtomically<Result>(
  connection: DatabaseConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('begin', []);
  try {
    const result = await work();
    await connection.executeStatement('commit', []);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK rejects.
    await Promise.allSettled([connection.executeStatement('rollback', [])]);
    throw error;
  }
}

/** Serializes all access to `connection`, so that no query joins another caller's transaction. */
export function createDatabase(connection: DatabaseConnection): Database {
  const mutex = new Mutex();
  const transaction = createQueryBuilder((statement, parameters) =>
    connection.executeStatement(statement, parameters),
  );

  return {
    reader: createQueryBuilder((statement, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(statement, parameters)),
    ),
    runTransaction: (work) =>
      mutex.runExclusive(() => runAtomically(connection, () => work(transaction))),
  };
}
