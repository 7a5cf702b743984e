import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { useTheme } from '@/theme/theme';

import { BackupComparison } from '../components/BackupComparison';
import { DownloadFailure } from '../components/DownloadFailure';
import { MissingBackup } from '../components/MissingBackup';
import { useLocalSummary } from '../hooks/use-local-summary';
import { useServerBackup } from '../hooks/use-server-backup';

/** Shows the server's backup: after sign-in, for a restore and in a conflict. */
export function BackupScreen(): ReactNode {
  const { query, progress } = useServerBackup();
  const localQuery = useLocalSummary();
  const { colors } = useTheme();
  const { data: backup, error, isFetching, refetch } = query;

  if (backup && localQuery.data && !isFetching && !error) {
    return <BackupComparison backup={backup} local={localQuery.data} onOutdated={refetch} />;
  }

  function renderContent(): ReactNode {
    if (isFetching) {
      return (
        <EmptyState
          icon="cloud-download-outline"
          title="Looking for your backup"
          hint="Nothing on this phone changes until you confirm."
        >
          {progress > 0 ? (
            <ProgressBar label="Downloading" progress={progress} />
          ) : (
            <ActivityIndicator aria-label="Downloading" color={colors.accent} />
          )}
        </EmptyState>
      );
    }
    if (error) return <DownloadFailure error={error} onRetry={refetch} />;
    return (
      <QueryView query={localQuery}>
        {(local) => <MissingBackup local={local} onOutdated={refetch} />}
      </QueryView>
    );
  }

  return (
    <StackScreen title="Backup" dismissAction="close">
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </StackScreen>
  );
}
