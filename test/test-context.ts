import type { DatabaseConnection } from '@/core/device/database-connection';
import { createDatabase } from '@/database/database';
import { createServiceContext, type ServiceContext } from '@/services/service-context';

import { createFakeDependencies, type FakeDependencies } from './fakes/fake-dependencies';
import type { PlatformName } from './fakes/fake-sms-composer';

export type TestContext = ServiceContext & FakeDependencies;

/** Creates a device with a fresh install. Its clock reads Tuesday 12 January 2027, 11:30, in London. */
export async function createTestContext(platform?: PlatformName): Promise<TestContext> {
  const dependencies = createFakeDependencies(platform);
  let latestConnection: DatabaseConnection;

  async function openDatabaseConnection() {
    latestConnection = await dependencies.openDatabaseConnection();
    return latestConnection;
  }

  const context = await createServiceContext({ ...dependencies, openDatabaseConnection });
  // Each start of the app opens a new connection, and the test's `database` follows it.
  const database = createDatabase({
    executeStatement: (statement, parameters) =>
      latestConnection.executeStatement(statement, parameters),
    close: () => latestConnection.close(),
  });
  return { ...context, ...dependencies, openDatabaseConnection, database };
}
