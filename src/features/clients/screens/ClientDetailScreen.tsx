import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryScreen } from '@/components/QueryScreen';
import { QueryView } from '@/components/QueryView';
import { StackScreen } from '@/components/StackScreen';
import { listClientAppointments } from '@/database/appointment-details.repository';
import type { Client } from '@/domain/client';
import { useClient } from '@/hooks/use-clients';
import { usePagedDatabaseQuery } from '@/hooks/use-database-query';
import type { RootScreenProps } from '@/types/navigation';

import { ClientProfile } from '../components/ClientProfile';
import { HistoryRow } from '../components/HistoryRow';
import { useClientDeletion } from '../hooks/use-client-deletion';

function ClientDetail({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const requestDeletion = useClientDeletion(client);
  const historyQuery = usePagedDatabaseQuery(['clientAppointments', client.id], (reader, page) =>
    listClientAppointments(reader, client.id, page),
  );

  return (
    <StackScreen
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit client"
            onPress={() => navigation.navigate('ClientEditor', { clientId: client.id })}
          />
          <IconButton icon="trash-outline" label="Delete client" onPress={requestDeletion} />
        </>
      }
    >
      <QueryView query={historyQuery}>
        {(history) => (
          <CardList
            items={history}
            getKey={(appointment) => appointment.id}
            renderRow={(appointment) => <HistoryRow appointment={appointment} />}
            header={<ClientProfile client={client} />}
            emptyState={
              <RowGroup>
                <ListRow
                  title="No visits yet"
                  subtitle="Book the first one"
                  leading={<IconTile icon="calendar-outline" />}
                  onPress={() => navigation.navigate('NewAppointment', { clientId: client.id })}
                />
              </RowGroup>
            }
            onEndReached={historyQuery.loadNextPage}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

export function ClientDetailScreen({ route }: RootScreenProps<'ClientDetail'>): ReactNode {
  return (
    <QueryScreen query={useClient(route.params.clientId)}>
      {(client) => <ClientDetail client={client} />}
    </QueryScreen>
  );
}
