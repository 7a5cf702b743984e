import type { Dependencies } from '@/core/dependencies';
import { createDatabase, type Database, type Transaction } from '@/database/database';
import { migrateDatabase, MIGRATIONS } from '@/database/migrate';
import { incrementDataRevision, insertSettingsIfMissing } from '@/database/settings.repository';
import { createDefaultSettings } from '@/domain/settings';

/** The first parameter of every service function. */
export interface ServiceContext extends Dependencies {
  database: Database;
}

/** Opens and migrates the database. A failure leaves the stored data as it was. */
export async function createServiceContext(dependencies: Dependencies): Promise<ServiceContext> {
  const connection = await dependencies.openDatabaseConnection();
  try {
    await migrateDatabase(connection, MIGRATIONS);
    const database = createDatabase(connection);
    const defaultSettings = createDefaultSettings(dependencies.getLocale());
    await database.runTransaction((transaction) =>
      insertSettingsIfMissing(transaction, defaultSettings),
    );
    return { ...dependencies, database };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Runs an edit of user data in one transaction and marks the data as changed since the last
 * backup. Writes that are not user data call `database.runTransaction` directly.
 */
export function runEdit<Result>(
  context: ServiceContext,
  edit: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    const result = await edit(transaction);
    await incrementDataRevision(transaction);
    return result;
  });
}
