import type { DatabaseConnection } from '@/core/device/database-connection';
import { openDatabaseConnection } from '@/core/device/database-connection.adapter';

import { usePreviewOptions } from '../preview-options.store';

const SLOW_STATEMENT_DELAY_MS = 2000;

/** The real connection, with the delay or the failure that the `database` option selects. */
export async function openPreviewConnection(): Promise<DatabaseConnection> {
  const connection = await openDatabaseConnection();
  return {
    close: () => connection.close(),
    async executeStatement(statement, parameters) {
      const { database } = usePreviewOptions.getState();
      if (database === 'failing') throw new Error('statement rejected: database=failing');
      if (database === 'slow')
        await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_DELAY_MS));
      return connection.executeStatement(statement, parameters);
    },
  };
}
