import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { SplitRow } from '@/components/SplitRow';
import { MessageSheet } from '@/containers/messages/MessageSheet';
import { hasPhone, type Recipient, type TemplateKind } from '@/domain/message';
import type { QueryState } from '@/hooks/use-database-query';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';

import {
  useRebookingDueList,
  useUpcomingBirthdayList,
  type FollowUp,
} from '../hooks/use-follow-up-lists';

interface FollowUpListProps {
  query: QueryState<FollowUp[]>;
  templateKind: TemplateKind;
  emptyState: ReactElement;
  onEndReached?: () => void;
}

function FollowUpRow({
  client,
  description,
  onMessage,
}: FollowUp & { onMessage: (recipient: Recipient) => void }): ReactNode {
  const navigation = useNavigation();
  return (
    <SplitRow
      title={client.name}
      subtitle={client.phone === null ? `${description} · No number` : description}
      leading={<Avatar client={client} />}

      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      controls={
        <>
          <IconButton
            icon="chatbubble-outline"
            label={`Message ${client.name}`}
            isDisabled={client.phone === null}
            onPress={() => hasPhone(client) && onMessage(client)}
          />
          <IconButton
            icon="calendar-outline"
            label={`Book ${client.name}`}
            onPress={() => navigation.navigate('NewAppointment', { clientId: client.id })}
          />
        </>
      }
    />
  );
}

function FollowUpList({
  query,
  templateKind,
  emptyState,
  onEndReached,
}: FollowUpListProps): ReactNode {
  const [recipient, setRecipient] = useState<Recipient | null>(null);
  const { contentPadding } = useTabBarLayout();
  return (
    <>
      <QueryView query={query}>
        {(followUps) => (
          <CardList
            items={followUps}
            getKey={({ client }) => client.id}
            renderRow={(followUp) => <FollowUpRow {...followUp} onMessage={setRecipient} />}
            emptyState={emptyState}
            bottomPadding={contentPadding}
            onEndReached={onEndReached}
          />
        )}
      </QueryView>
      {recipient && (
        <MessageSheet
          recipient={recipient}
          initialKind={templateKind}
          onClose={() => setRecipient(null)}
        />
      )}
    </>
  );
}

export function RebookingDueList(): ReactNode {
  const query = useRebookingDueList();
  return (
    <FollowUpList
      query={query}
      onEndReached={query.loadNextPage}
      templateKind="rebooking"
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
      templateKind="birthday"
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
