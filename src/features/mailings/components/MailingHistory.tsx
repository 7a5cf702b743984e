import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { listMailings } from '@/database/mailing.repository';
import { describeMailingFilter } from '@/domain/mailing-audience';
import { normalizeLine } from '@/domain/text';
import { usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-environment';
import { useInstantFormatter } from '@/hooks/use-instant-formatter';

export function MailingHistory(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatInstant = useInstantFormatter();
  const query = usePagedDatabaseQuery(['mailings'], listMailings);

  return (
    <QueryView query={query}>
      {(history) => (
        <CardList
          items={history}
          getKey={(mailing) => mailing.id}
          renderRow={(mailing) => (
            <ListRow
              title={normalizeLine(mailing.text)}
              subtitle={`${describeMailingFilter(mailing.filter, formatter)} (${mailing.recipientCount}) · ${formatInstant(mailing.sentAt ?? mailing.createdAt)}`}
              leading={<IconTile icon="chatbubbles-outline" tone="pink" />}
              trailing={
                mailing.pendingCount > 0 ? (
                  <Badge label={`${mailing.pendingCount} left`} tone="warning" />
                ) : undefined
              }
              onPress={() => navigation.navigate('MailingDetail', { mailingId: mailing.id })}
            />
          )}
          emptyState={
            <EmptyState
              icon="chatbubbles-outline"
              title="No mailings yet"
              hint="Share news or invite clients back, from your own number."
            >
              <Button
                label="Write a mailing"
                icon="add"
                onPress={() => navigation.navigate('MailingEditor')}
              />
            </EmptyState>
          }
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryView>
  );
}
