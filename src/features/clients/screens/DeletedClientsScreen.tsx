import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SplitRow } from '@/components/SplitRow';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { listDeletedClients } from '@/database/client.repository';
import type { Client } from '@/domain/client';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-environment';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useClientLimitGuard } from '@/hooks/use-subscription';
import { eraseClient, restoreClient } from '@/services/client.service';
import { requestConfirmation } from '@/store/dialog.store';
import { spacing } from '@/theme/metrics';

export function DeletedClientsScreen(): ReactNode {
  const { toast } = useServiceContext();
  const { formatPhone } = useFormatter();
  const guardClientLimit = useClientLimitGuard();
  const query = useDatabaseQuery(['deletedClients'], listDeletedClients);
  const restoration = useServiceMutation(restoreClient);
  const erasure = useServiceMutation(eraseClient);

  function requestRestoration(client: Client): void {
    guardClientLimit(() =>
      restoration.mutate(client.id, {
        onSuccess: () => toast.show(`${client.name} is back in your book`),
      }),
    );
  }

  async function requestErasure(client: Client): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Erase for good?',
      message: `The name, number, birthday, notes and visit comments of ${client.name} are removed from this phone, and from your backup the next time it runs. The amounts stay in Finance. This can't be undone.`,
      confirmLabel: 'Erase',
      dismissLabel: 'Keep details',
    });
    if (isConfirmed) erasure.mutate(client.id, { onSuccess: () => toast.show('Details erased') });
  }

  function renderRow(client: Client): ReactNode {
    return (
      <SplitRow
        title={client.name}
        subtitle={client.phone && formatPhone(client.phone)}
        leading={<Avatar client={client} />}
        controls={
          <>
            <IconButton
              icon="arrow-undo-outline"
              label={`Restore ${client.name}`}
              onPress={() => requestRestoration(client)}
            />
            <IconButton
              icon="trash-outline"
              label={`Erase ${client.name}`}
              onPress={() => requestErasure(client)}
            />
          </>
        }
      />
    );
  }

  return (
    <StackScreen title="Deleted clients">
      <QueryView query={query}>
        {(deletedClients) =>
          deletedClients.length === 0 ? (
            <ScreenScrollView>
              <EmptyState
                icon="trash-outline"
                tone="slate"
                title="No deleted clients"
                hint="A client you delete waits here until you restore or erase them."
              />
            </ScreenScrollView>
          ) : (
            <CardList
              items={deletedClients}
              getKey={(client) => client.id}
              renderRow={renderRow}
              header={
                <Text style={styles.introduction}>
                  Restore a client with their history, or erase their personal details for good.
                </Text>
              }
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.xl },
});
