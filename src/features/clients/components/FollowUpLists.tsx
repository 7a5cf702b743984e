import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { SplitRow } from '@/components/SplitRow';
import type { QueryState } from '@/hooks/use-database-query';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';

import {
  useRebookingDueList,
  useUpcomingBirthdayList,
  type FollowUp,
} from '../hooks/use-follow-up-lists';

interface FollowUpListProps {
  query: QueryState<FollowUp[]>;
  emptyState: ReactElement;
}

function FollowUpRow({ client, description }: FollowUp): ReactNode {
  const navigation = useNavigation();
  return (
    <SplitRow
      title={client.name}
      subtitle={description}
      leading={<Avatar client={client} />}

      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      controls={
        <IconButton
          icon="calendar-outline"
          label={`Book ${client.name}`}
          onPress={() => navigation.navigate('NewAppointment', { clientId: client.id })}
        />
      }
    />
  );
}

function FollowUpList({ query, emptyState }: FollowUpListProps): ReactNode {
  const { contentPadding } = useTabBarLayout();
  return (
    <QueryView query={query}>
      {(followUps) => (
        <CardList
          items={followUps}
          getKey={({ client }) => client.id}
          renderRow={(followUp) => <FollowUpRow {...followUp} />}
          emptyState={emptyState}
          bottomPadding={contentPadding}
        />
      )}
    </QueryView>
  );
}

export function RebookingDueList(): ReactNode {
  return (
    <FollowUpList
      query={useRebookingDueList()}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="No one is due back"
          hint="Clients appear here when they pass their usual gap with nothing booked."
        />
      }
    />
  );
}

export function UpcomingBirthdayList(): ReactNode {
  return (
    <FollowUpList
      query={useUpcomingBirthdayList()}
      emptyState={
        <EmptyState
          icon="gift-outline"
          tone="pink"
          title="No birthdays soon"
          hint="Birthdays in the next 30 days appear here. Add one when you edit a client."
        />
      }
    />
  );
}
