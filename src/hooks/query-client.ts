import { MutationCache, QueryClient } from '@tanstack/react-query';

import { DATABASE_QUERY_KEY } from './use-database-query';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // SQLite is local, so nothing pauses offline. Unused results are dropped at once, so an
      // editor never starts from outdated values.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({ onSuccess: handleDataChange }),
  });

  function handleDataChange(): void {
    void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
  }

  return queryClient;
}
