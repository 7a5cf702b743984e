import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext, useMemo } from 'react';

import type { Reader } from '@/database/database';
import { PAGE_SIZE, type Page } from '@/database/page';

import { useServiceContext } from './use-service-context';
import { useTabVisibility } from './use-tab-visibility';

/** Every database query has this key prefix, so one invalidation refreshes all of them. */
export const DATABASE_QUERY_KEY = 'database';

/** The part of a query result that `QueryView` renders. */
export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError'> & {
  refetch: () => unknown;
};

export interface PagedQueryState<Row> extends QueryState<Row[]> {
  loadNextPage: () => void;
}

interface SharedOptions {
  queryKey: QueryKey;
  enabled: (query: { state: { isInvalidated: boolean } }) => boolean;
  placeholderData: typeof keepPreviousData;
}

/**
 * After a write, a hidden tab does not read again until `refetchInvalidatedQueries` runs for it.
 * The key includes the tab, so that no other screen receives such an outdated result.
 */
function useSharedOptions(queryKey: QueryKey): SharedOptions {
  const { tabKey, isTabHidden } = useTabVisibility();
  return {
    queryKey: [DATABASE_QUERY_KEY, ...queryKey, tabKey],
    enabled: ({ state }) => !(state.isInvalidated && isTabHidden()),
    placeholderData: keepPreviousData,
  };
}

/** `queryKey` must hold every value that `read` uses. The previous data stays while it changes. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (reader: Reader) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServiceContext();
  return useQuery({
    ...useSharedOptions(queryKey),
    queryFn: () => read(database.reader),
  });
}

/** Like `useDatabaseQuery`, for a list that loads more rows as it scrolls. */
export function usePagedDatabaseQuery<Row>(
  queryKey: QueryKey,
  readPage: (reader: Reader, page: Page) => Promise<Row[]>,
): PagedQueryState<Row> {
  const { database } = useServiceContext();
  const navigation = useContext(NavigationContext);
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useSharedOptions(queryKey),
    queryFn: ({ pageParam }) => readPage(database.reader, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    // A list on a covered screen can measure as empty and then reports its end after every page.
    const isCovered = navigation?.isFocused() === false;
    if (hasNextPage && !isCovered) void fetchNextPage({ cancelRefetch: false });
  }

  return { data: rows, isError, refetch, loadNextPage };
}
