import { sql } from 'drizzle-orm';

import type { TestContext } from '../test-context';

/** Reads every row of every table, by table name. */
export async function dumpDatabase({
  database: { reader },
}: TestContext): Promise<Record<string, unknown[]>> {
  const tables = await reader.values<[string]>(
    sql`select name from sqlite_schema where type = 'table'`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const [tableName] of tables) {
    rowsByTable[tableName] = await reader.values(sql`select * from ${sql.identifier(tableName)}`);
  }
  return rowsByTable;
}

/** Lists the statements that `operation` runs, BEGIN and COMMIT included. */
export async function recordStatements(
  { sqlite }: TestContext,
  operation: () => Promise<unknown>,
): Promise<TestContext['sqlite']['statements']> {
  const previousCount = sqlite.statements.length;
  await operation();
  return sqlite.statements.slice(previousCount);
}
