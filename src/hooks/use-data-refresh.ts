import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshAppData, updateReminders } from './query-client';
import { useForegroundEffect } from './use-foreground-effect';
import { useServiceContext } from './use-service-context';

/** Schedules the reminders at start, and refreshes them and the queries on each foreground. */
export function useDataRefresh(): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  useEffect(() => void updateReminders(context), [context]);
  useForegroundEffect(() => void refreshAppData(queryClient, context));
}
