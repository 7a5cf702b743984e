import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';

export function NoSearchResults({ searchText }: { searchText: string }): ReactNode {
  return (
    <EmptyState
      icon="search-outline"
      tone="slate"
      title="No matches"
      hint={`Nothing matches “${searchText.trim()}”. Check the spelling or try fewer letters.`}
    />
  );
}
