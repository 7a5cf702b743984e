import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CARD_PADDING } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import type { QueryState } from '@/hooks/use-database-query';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';
import { spacing } from '@/theme/metrics';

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
    <View style={styles.row}>
      <View style={styles.client}>
        <ListRow
          title={client.name}
          subtitle={description}
          leading={<Avatar client={client} />}
          trailing={null}
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        />
      </View>
      <IconButton
        icon="calendar-outline"
        label={`Book ${client.name}`}
        onPress={() => navigation.navigate('NewAppointment', { clientId: client.id })}
      />
    </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.lg },
  client: { flex: 1, marginRight: -CARD_PADDING },
});
