import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { refreshBackupState, SERVER_BACKUP_QUERY_KEY } from '@/hooks/use-backup-state';
import { useServiceContext } from '@/hooks/use-service-context';
import { downloadBackup, type ServerBackup } from '@/services/backup.service';

interface ServerBackupDownload {
  /** Null data means that the account has no backup. */
  query: UseQueryResult<ServerBackup | null>;
  /** From 0 through 1. It stays 0 when the length of the response is unknown. */
  progress: number;
}

export function useServerBackup(): ServerBackupDownload {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    // The id keeps a screen from reusing another screen's download, which can be another account's.
    queryKey: [SERVER_BACKUP_QUERY_KEY, useId()],
    queryFn: () =>
      downloadBackup(context, setProgress).finally(() => refreshBackupState(queryClient)),
    structuralSharing: false,
  });
  return { query, progress };
}
