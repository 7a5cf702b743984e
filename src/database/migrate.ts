import type { DatabaseConnection } from '@/core/device/database-connection';

import { runAtomically } from './database';
import generatedMigrations from './migrations/migrations';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** The migration at index N upgrades `PRAGMA user_version` from N to N + 1. */
export const MIGRATIONS: string[] = Object.values(generatedMigrations.migrations);

async function applyMigration(
  connection: DatabaseConnection,
  migration: string,
  version: number,
): Promise<void> {
  for (const statement of migration.split(STATEMENT_SEPARATOR)) {
    await connection.executeStatement(statement, []);
  }
  const violations = await connection.executeStatement('pragma foreign_key_check', []);
  if (violations.length > 0) {
    throw new Error(`migration to version=${version} violates ${violations.length} foreign keys`);
  }
  await connection.executeStatement(`pragma user_version = ${version}`, []);
}

/** Applies each pending migration in its own transaction, then enables foreign keys. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: string[],
): Promise<void> {
  const [versionRow] = await connection.executeStatement('pragma user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `database version=${storedVersion} is newer than supported version=${migrations.length}`,
    );
  }

  // With foreign keys on, rebuilding a table would cascade and delete its child rows. The pragma
  // has no effect inside a transaction.
  await connection.executeStatement('pragma foreign_keys = off', []);
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runAtomically(connection, () => applyMigration(connection, migration, index + 1));
  }
  await connection.executeStatement('pragma foreign_keys = on', []);
}
