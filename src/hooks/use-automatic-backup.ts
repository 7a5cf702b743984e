import { QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';

import { uploadBackupIfDue } from '@/services/backup.service';
import type { ServiceContext } from '@/services/service-context';
import { usePreferencesStore } from '@/store/preferences.store';

import { refreshBackupState, SERVER_BACKUP_QUERY_KEY, useBackupState } from './use-backup-state';
import { useServiceContext } from './use-service-context';

const IDLE_DELAY_MS = 15_000;

async function runAutomaticBackup(
  context: ServiceContext,
  queryClient: QueryClient,
): Promise<void> {
  // The user may be about to restore the backup that is on screen.
  if (
    queryClient.getQueriesData({ queryKey: [SERVER_BACKUP_QUERY_KEY], type: 'active' }).length > 0
  )
    return;
  // A failure is not announced: the changes stay marked as not backed up, and More shows that.
  const result = await uploadBackupIfDue(context).catch(() => 'failed');
  if (result !== 'skipped') await refreshBackupState(queryClient);
}

/**
 * Backs up when the user is idle or leaves the app. Opening a screen, searching and saving each run
 * a query, so idle means that no query has run for `IDLE_DELAY_MS` and the keyboard is closed.
 */
export function useAutomaticBackup(): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const isEnabled = usePreferencesStore((state) => state.isAutomaticBackupEnabled);
  const isSignedIn = Boolean(useBackupState().data?.accountUserId);

  useEffect(() => {
    if (!isEnabled || !isSignedIn) return;

    function handleIdle(): void {
      if (!Keyboard.isVisible()) void runAutomaticBackup(context, queryClient);
    }

    let idleTimer = setInterval(handleIdle, IDLE_DELAY_MS);
    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      clearInterval(idleTimer);
      idleTimer = setInterval(handleIdle, IDLE_DELAY_MS);
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void runAutomaticBackup(context, queryClient);
    });

    return () => {
      clearInterval(idleTimer);
      unsubscribeFromQueries();
      appStateSubscription.remove();
    };
  }, [context, queryClient, isEnabled, isSignedIn]);
}
