import { QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getBackupState } from '@/database/settings.repository';
import type { BackupState } from '@/domain/backup-state';

import { DATABASE_QUERY_KEY, useDatabaseQuery } from './use-database-query';

const BACKUP_STATE_QUERY_KEY = 'backupState';

/** The key prefix of a downloaded backup. Its query is active while a screen shows that backup. */
export const SERVER_BACKUP_QUERY_KEY = 'serverBackup';

export function useBackupState(): UseQueryResult<BackupState> {
  return useDatabaseQuery([BACKUP_STATE_QUERY_KEY], getBackupState);
}

/** For changes that no successful mutation reports, such as an expired sign-in. */
export function refreshBackupState(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY, BACKUP_STATE_QUERY_KEY] });
}
