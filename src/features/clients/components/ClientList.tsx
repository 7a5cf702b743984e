import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardList } from '@/components/CardList';
import { ClientRow } from '@/components/ClientRow';
import { NoSearchResults } from '@/components/NoSearchResults';
import { QueryView } from '@/components/QueryView';
import type { ClientListOptions } from '@/database/client-list.repository';
import { useClientList } from '@/hooks/use-clients';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';

export function ClientList(options: ClientListOptions): ReactNode {
  const navigation = useNavigation();
  const { contentPadding } = useTabBarLayout();
  const query = useClientList(options);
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
          emptyState={<NoSearchResults searchText={options.searchText} />}
          scrollResetKey={`${options.sortOrder}:${options.searchText}`}
          bottomPadding={contentPadding}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryView>
  );
}
