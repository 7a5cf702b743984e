import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardList } from '@/components/CardList';
import { ClientRow } from '@/components/ClientRow';
import { NoSearchResults } from '@/components/NoSearchResults';
import { QueryView } from '@/components/QueryView';
import type { ClientListItem, ClientListOptions } from '@/database/client-list.repository';
import type { PagedQueryState } from '@/hooks/use-database-query';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';

interface ClientListProps extends ClientListOptions {
  query: PagedQueryState<ClientListItem>;
}

export function ClientList({ query, searchText, sortOrder }: ClientListProps): ReactNode {
  const navigation = useNavigation();
  const { contentPadding } = useTabBarLayout();
  return (
    <QueryView query={query}>
      {(listItems) => (
        <CardList
          items={listItems}
          getKey={(client) => client.id}
          renderRow={(client) => (
            <ClientRow
              client={client}
              onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
            />
          )}
          emptyState={<NoSearchResults searchText={searchText} />}
          scrollResetKey={`${sortOrder}:${searchText}`}
          bottomPadding={contentPadding}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryView>
  );
}
