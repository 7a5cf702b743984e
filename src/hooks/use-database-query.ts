import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Reader } from '@/database/database';
import type { Page } from '@/database/page';

import { useServiceContext } from './use-service-context';

/** Every database query has this key prefix, so one invalidation refreshes all of them. */
export const DATABASE_QUERY_KEY = 'database';

const PAGE_SIZE = 50;

/** The part of a query result that `QueryView` renders. */
export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError'> & {
  refetch: () => unknown;
};

export interface PagedQueryState<Row> extends QueryState<Row[]> {
  loadNextPage: () => void;
}

/** `queryKey` must hold every value that `read` uses. The previous data stays while it changes. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (reader: Reader) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: () => read(database.reader),
    placeholderData: keepPreviousData,
  });
}

/** Like `useDatabaseQuery`, for a list that loads more rows as it scrolls. */
export function usePagedDatabaseQuery<Row>(
  queryKey: QueryKey,
  readPage: (reader: Reader, page: Page) => Promise<Row[]>,
): PagedQueryState<Row> {
  const { database } = useServiceContext();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: ({ pageParam }) => readPage(database.reader, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data: rows, isError, refetch, loadNextPage };
}
