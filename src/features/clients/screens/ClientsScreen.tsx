import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { TabScreen, TabScrollView } from '@/components/TabScreen';
import { useClientLimitGuard, useSubscription } from '@/hooks/use-subscription';

import { ClientDirectory } from '../components/ClientDirectory';

export function ClientsScreen(): ReactNode {
  const navigation = useNavigation();
  const subscriptionQuery = useSubscription();
  const guardClientLimit = useClientLimitGuard();

  function addClient(): void {
    guardClientLimit(() => navigation.navigate('ClientEditor'));
  }

  return (
    <TabScreen
      overline="Your client book"
      title="Clients"
      actions={<IconButton icon="add" label="New client" variant="inverse" onPress={addClient} />}
    >
      <QueryView query={subscriptionQuery}>
        {(subscription) =>
          subscription.clientCount > 0 ? (
            <ClientDirectory quota={subscription} />
          ) : (
            <TabScrollView>
              <EmptyState
                icon="people-outline"
                title="No clients yet"
                hint="Add the people you already work with, and book their next visit."
              >
                <Button label="Add client" icon="add" onPress={addClient} />
                <Button
                  label="Import from contacts"
                  variant="link"
                  size="compact"
                  onPress={() => navigation.navigate('ImportContacts')}
                />
                <Button
                  label="Paste a list"
                  variant="link"
                  size="compact"
                  onPress={() => navigation.navigate('ImportList')}
                />
              </EmptyState>
            </TabScrollView>
          )
        }
      </QueryView>
    </TabScreen>
  );
}
