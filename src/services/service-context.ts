import { Mutex } from 'async-mutex';

import { createApiClient, type ApiClient } from '@/core/api/api-client';
import type { Dependencies } from '@/core/dependencies';
import { getTimestamp } from '@/core/device/clock';
import { createDatabase, type Database, type Transaction } from '@/database/database';
import { migrateDatabase, MIGRATIONS } from '@/database/migrate';
import { incrementDataRevision, insertSettingsIfMissing } from '@/database/settings.repository';
import { createDefaultSettings } from '@/domain/settings';

/** The first parameter of every service function. */
export interface ServiceContext extends Dependencies {
  database: Database;
  api: ApiClient;
  /** Serializes backups, restores and changes of account. Acquire it before a transaction. */
  backupMutex: Mutex;
}

/** Opens and migrates the database. A failure leaves the stored data as it was. */
export async function createServiceContext(dependencies: Dependencies): Promise<ServiceContext> {
  const connection = await dependencies.openDatabaseConnection();
  try {
    await migrateDatabase(connection, MIGRATIONS);
    // Without it, erased details and expired recovery copies stay in the file's free pages.
    await connection.executeStatement('pragma secure_delete = on', []);
    const database = createDatabase(connection);
    const defaultSettings = createDefaultSettings(dependencies.getLocale());
    await database.runTransaction((transaction) =>
      insertSettingsIfMissing(transaction, defaultSettings),
    );
    const api = createApiClient(dependencies.config.apiBaseUrl, dependencies.apiTransport);
    return { ...dependencies, database, api, backupMutex: new Mutex() };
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
    await incrementDataRevision(transaction, getTimestamp(context.clock));
    return result;
  });
}
