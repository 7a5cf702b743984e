import type { UseQueryResult } from '@tanstack/react-query';

import { getBackupState } from '@/database/settings.repository';
import { getRecordCounts, hasRecords } from '@/database/user-data.repository';
import type { BackupState } from '@/domain/backup-state';
import type { RecordCounts } from '@/domain/user-data';
import { useDatabaseQuery } from '@/hooks/use-database-query';

export interface LocalSummary {
  counts: RecordCounts;
  isEmpty: boolean;
  state: BackupState;
}

export function useLocalSummary(): UseQueryResult<LocalSummary> {
  return useDatabaseQuery(['localSummary'], async (reader) => ({
    counts: await getRecordCounts(reader),
    isEmpty: !(await hasRecords(reader)),
    state: await getBackupState(reader),
  }));
}
