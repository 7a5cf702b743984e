import type { ReactNode } from 'react';

import { useDataRefresh } from '@/hooks/use-data-refresh';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { useEntitlementRefresh } from '@/hooks/use-subscription';

/** Runs the work that is independent of any screen. It renders nothing. */
export function BackgroundTasks(): ReactNode {
  useDataRefresh();
  useEntitlementRefresh();
  useNotificationTaps();
  return null;
}
