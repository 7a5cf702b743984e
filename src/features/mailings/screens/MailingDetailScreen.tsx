import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { MessageBubble } from '@/components/MessageBubble';
import { QueryScreen } from '@/components/QueryScreen';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import type { MailingDetails } from '@/database/mailing.repository';
import { describeMailingFilter } from '@/domain/mailing-audience';
import type { RecipientState } from '@/domain/message';
import { useFormatter } from '@/hooks/use-environment';
import { useInstantFormatter } from '@/hooks/use-instant-formatter';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { closeMailing, deleteMailing } from '@/services/mailing.service';
import { requestConfirmation } from '@/store/dialog.store';
import { spacing } from '@/theme/metrics';
import type { RootScreenProps } from '@/types/navigation';

import { MailingQueueSheet } from '../components/MailingQueueSheet';
import { useMailing } from '../hooks/use-mailing';

/** The app never learns whether a message was delivered. */
const STATE_BADGES: Record<RecipientState, ComponentProps<typeof Badge>> = {
  pending: { label: 'Waiting', tone: 'warning' },
  sent: { label: 'Sent', tone: 'success' },
  unknown: { label: 'Opened', tone: 'accent' },
  skipped: { label: 'Skipped', tone: 'slate' },
};

function MailingDetail({ mailing }: { mailing: MailingDetails }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatInstant = useInstantFormatter();
  const deletion = useServiceMutation(deleteMailing);
  const closeMutation = useServiceMutation(closeMailing);
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  const pendingCount = mailing.recipients.filter(({ state }) => state === 'pending').length;

  function closeQueue(): void {
    setIsQueueOpen(false);
    closeMutation.mutate(mailing.id, { onSuccess: (isLogged) => !isLogged && navigation.goBack() });
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this mailing?',
      message: 'It is removed from the history. Messages already sent stay in your messaging app.',
      confirmLabel: 'Delete',
      dismissLabel: 'Keep mailing',
    });
    if (isConfirmed) deletion.mutate(mailing.id, { onSuccess: () => navigation.goBack() });
  }

  return (
    <StackScreen
      title="Mailing"
      actions={<IconButton icon="trash-outline" label="Delete mailing" onPress={requestDeletion} />}
      footer={
        <>
          {pendingCount > 0 && (
            <Button
              label={`Resume · ${pendingCount} left`}
              icon="paper-plane-outline"
              onPress={() => setIsQueueOpen(true)}
            />
          )}
          <Button
            label="Use again"
            icon="copy-outline"
            variant="secondary"
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('MailingEditor', { sourceMailingId: mailing.id }),
              )
            }
          />
        </>
      }
    >
      <CardList
        items={mailing.recipients}
        getKey={({ client }) => client.id}
        renderRow={({ client, state }) => (
          <ListRow
            title={client.name}
            leading={<Avatar client={client} />}
            aria-label={`${client.name}, ${STATE_BADGES[state].label}`}
            trailing={<Badge {...STATE_BADGES[state]} />}
            onPress={
              client.deleted
                ? undefined
                : () => navigation.navigate('ClientDetail', { clientId: client.id })
            }
          />
        )}
        header={
          <View style={styles.header}>
            <Section title={formatInstant(mailing.sentAt ?? mailing.createdAt)}>
              <MessageBubble messageText={mailing.text} />
            </Section>
            <Text role="heading" variant="overline">
              {describeMailingFilter(mailing.filter, formatter)}
            </Text>
          </View>
        }
        footer={
          <Text variant="caption" style={styles.footnote}>
            “Opened” means that the draft opened in your messaging app. Only that app knows whether
            it was delivered.
          </Text>
        }
      />
      {isQueueOpen && <MailingQueueSheet mailingId={mailing.id} onClose={closeQueue} />}
    </StackScreen>
  );
}

export function MailingDetailScreen({ route }: RootScreenProps<'MailingDetail'>): ReactNode {
  return (
    <QueryScreen query={useMailing(route.params.mailingId)}>
      {(mailing) => <MailingDetail mailing={mailing} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxl, marginBottom: spacing.md },
  footnote: { marginTop: spacing.md },
});
