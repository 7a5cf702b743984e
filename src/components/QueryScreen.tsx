import type { ReactNode } from 'react';

import type { QueryState } from '@/hooks/use-database-query';

import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';
import { StackScreen } from './StackScreen';

interface QueryScreenProps<Data> {
  /** Null data means that the record no longer exists. */
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
}

/**
 * Like `QueryView`, for a stack screen whose header and footer depend on the data. Loaded content
 * stays when a refresh fails, so that an editor keeps what was typed.
 */
export function QueryScreen<Data>({ query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <StackScreen>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="trash-outline"
            tone="slate"
            title="No longer here"
            hint="This was deleted from your book."
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
