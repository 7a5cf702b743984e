import { MutationCache, QueryClient } from '@tanstack/react-query';

import { syncReminders } from '@/services/reminder.service';
import type { ServiceContext } from '@/services/service-context';

import { DATABASE_QUERY_KEY } from './use-database-query';
import { PERMISSION_QUERY_KEY } from './use-notification-permission';

/** Invalidates every query and brings the notifications up to date. It never rejects. */
export async function refreshAppData(
  queryClient: QueryClient,
  context: ServiceContext,
): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
  await updateReminders(context);
  await queryClient.invalidateQueries({ queryKey: [PERMISSION_QUERY_KEY] });
}

/** Runs the reads that a tab skipped while it was hidden. */
export function refetchInvalidatedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    {
      queryKey: [DATABASE_QUERY_KEY],
      type: 'active',
      predicate: ({ state }) => state.isInvalidated,
    },
    { cancelRefetch: false },
  );
}

/** Runs `syncReminders` and reports a failure in a toast, so that it never fails a save. */
export function updateReminders(context: ServiceContext): Promise<void> {
  return syncReminders(context).catch(() => context.toast.show("Couldn't set your reminders"));
}

export function createQueryClient(context: ServiceContext): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // SQLite is local, so nothing pauses offline. Unused results are dropped at once, so an
      // editor never starts from outdated values.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    // The refresh is not awaited, so an editor closes without waiting for the permission prompt.
    mutationCache: new MutationCache({
      onSuccess: () => void refreshAppData(queryClient, context),
    }),
  });
  return queryClient;
}
