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
import { getClientStatistics, type ClientStatistics } from '@/database/client-list.repository';
import { findClient } from '@/database/client.repository';
import type { AppointmentDetails } from '@/domain/appointment-details';
import type { Client } from '@/domain/client';
import {
  useDatabaseQuery,
  usePagedDatabaseQuery,
  type PagedQueryState,
} from '@/hooks/use-database-query';
import type { RootScreenProps } from '@/types/navigation';

import { ClientProfile } from '../components/ClientProfile';
import { DeleteClientButton } from '../components/DeleteClientButton';
import { HistoryRow } from '../components/HistoryRow';

interface ClientDetailProps {
  client: Client;
  statistics: ClientStatistics;
  historyQuery: PagedQueryState<AppointmentDetails>;
}

function ClientDetail({ client, statistics, historyQuery }: ClientDetailProps): ReactNode {
  const navigation = useNavigation();

  return (
    <StackScreen
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit client"
            onPress={() => navigation.navigate('ClientEditor', { clientId: client.id })}
          />
          <DeleteClientButton client={client} />
        </>
      }
    >
      <QueryView query={historyQuery}>
        {(history) => (
          <CardList
            items={history}
            getKey={(appointment) => appointment.id}
            renderRow={(appointment) => <HistoryRow appointment={appointment} />}
            header={<ClientProfile client={client} statistics={statistics} />}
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
  const { clientId } = route.params;
  // Every read starts here, so that none waits for the result of another to render.
  const historyQuery = usePagedDatabaseQuery(['clientAppointments', clientId], (reader, page) =>
    listClientAppointments(reader, clientId, page),
  );
  const profileQuery = useDatabaseQuery(['clientProfile', clientId], async (reader) => {
    const client = await findClient(reader, clientId);
    return client && { client, statistics: await getClientStatistics(reader, clientId) };
  });
  return (
    <QueryScreen query={profileQuery}>
      {(profile) => <ClientDetail {...profile} historyQuery={historyQuery} />}
    </QueryScreen>
  );
}
