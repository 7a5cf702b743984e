import type { ReactNode } from 'react';

import { useAutomaticBackup } from '@/hooks/use-automatic-backup';
import { useDataRefresh } from '@/hooks/use-data-refresh';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { useStorageCleanup } from '@/hooks/use-storage-cleanup';
import { useEntitlementRefresh } from '@/hooks/use-subscription';

/** Runs the work that is independent of any screen. It renders nothing. */
export function BackgroundTasks(): ReactNode {
  useDataRefresh();
  useEntitlementRefresh();
  useNotificationTaps();
  useAutomaticBackup();
  useStorageCleanup();
  return null;
}
