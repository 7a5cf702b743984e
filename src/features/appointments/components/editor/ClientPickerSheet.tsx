import { useState, type ReactNode } from 'react';

import { AddRow } from '@/components/AddRow';
import { RowGroup } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { ClientRow } from '@/components/ClientRow';
import { EmptyState } from '@/components/EmptyState';
import { NoSearchResults } from '@/components/NoSearchResults';
import { ListSheet } from '@/components/overlay/Sheet';
import { QueryView } from '@/components/QueryView';
import { SearchField } from '@/components/SearchField';
import { useClientList } from '@/hooks/use-clients';
import { useClientLimitGuard } from '@/hooks/use-subscription';
import { spacing } from '@/theme/metrics';

import { NewClientSheet } from './NewClientSheet';

interface ClientPickerSheetProps {
  onSelect: (clientId: string) => void;
  onClose: () => void;
}

export function ClientPickerSheet({ onSelect, onClose }: ClientPickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [isAddingClient, setIsAddingClient] = useState(false);
  const guardClientLimit = useClientLimitGuard();
  const query = useClientList({ searchText, sortOrder: 'recentActivity' });

  return (
    <>
      <ListSheet
        title="Who is coming?"
        onClose={onClose}
        controls={
          <>
            <SearchField label="Search name or phone" value={searchText} onChange={setSearchText} />
            <RowGroup>
              <AddRow
                label="New client"
                onPress={() => guardClientLimit(() => setIsAddingClient(true))}
              />
            </RowGroup>
          </>
        }
      >
        <QueryView query={query}>
          {(listItems) => (
            <CardList
              items={listItems}
              getKey={(client) => client.id}
              renderRow={(client) => (
                <ClientRow client={client} onPress={() => onSelect(client.id)} />
              )}
              emptyState={
                searchText === '' ? (
                  <EmptyState
                    icon="people-outline"
                    title="No clients yet"
                    hint="Add your first one above. A name is enough."
                  />
                ) : (
                  <NoSearchResults searchText={searchText} />
                )
              }
              scrollResetKey={searchText}
              bottomPadding={spacing.md}
              onEndReached={query.loadNextPage}
            />
          )}
        </QueryView>
      </ListSheet>
      {isAddingClient && (
        <NewClientSheet
          searchText={searchText}
          onCreated={(client) => onSelect(client.id)}
          onClose={() => setIsAddingClient(false)}
        />
      )}
    </>
  );
}
