import type { ReactNode } from 'react';

import type { QueryState } from '@/hooks/use-database-query';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's error state, its loading state or, through `children`, its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState title="Couldn't load this" onRetry={query.refetch} />;
  if (query.data === undefined) return <Skeleton />;
  return children(query.data);
}
