import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseConnection, SqlValue } from '@/core/device/database-connection';

/** A database file in memory, on real SQLite. Its data outlives its connections. */
export interface FakeSqlite {
  /** Closes the previous connection, as the end of the app's process does. */
  openConnection(): Promise<DatabaseConnection>;
  /** Every statement in order, including those that failed. */
  statements: { statement: string; parameters: SqlValue[] }[];
  /** Makes one statement reject without running. A `statementNumber` of 1 is the next statement. */
  failNthStatement(statementNumber: number): void;
  /** Makes the next statement that matches `pattern` reject without running. */
  failMatchingStatement(pattern: RegExp): void;
}

function queryRows(database: Database, statement: string, parameters: SqlValue[]): unknown[][] {
  const preparedStatement = database.prepare(statement);
  try {
    preparedStatement.bind(parameters);
    const rows: unknown[][] = [];
    while (preparedStatement.step()) rows.push(preparedStatement.get());
    return rows;
  } finally {
    preparedStatement.free();
  }
}

export function createFakeSqlite(): FakeSqlite {
  const statements: FakeSqlite['statements'] = [];
  let fileContent: Uint8Array | null = null;
  let openDatabase: Database | null = null;
  let shouldFail: ((statement: string) => boolean) | null = null;

  function closeDatabase(): void {
    if (!openDatabase) return;
    // Discards an unfinished transaction. SAVEPOINT makes ROLLBACK valid when there is none.
    openDatabase.run('savepoint closing; rollback');
    fileContent = openDatabase.export();
    openDatabase.close();
    openDatabase = null;
  }

  return {
    statements,
    async openConnection() {
      const sqlJs = await initSqlJs();
      closeDatabase();
      const database = new sqlJs.Database(fileContent);
      openDatabase = database;

      return {
        async executeStatement(statement, parameters) {
          if (database !== openDatabase)
            throw new Error(`connection is closed: statement=${statement}`);
          statements.push({ statement, parameters });
          if (shouldFail?.(statement)) {
            shouldFail = null;
            throw new Error(`injected failure: statement=${statement}`);
          }
          return queryRows(database, statement, parameters);
        },
        async close() {
          if (database === openDatabase) closeDatabase();
        },
      };
    },
    failNthStatement(statementNumber) {
      let statementCount = 0;
      shouldFail = () => ++statementCount === statementNumber;
    },
    failMatchingStatement(pattern) {
      shouldFail = (statement) => pattern.test(statement);
    },
  };
}
