import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatClientQuota } from '@/domain/entitlement';
import { useSubscription } from '@/hooks/use-subscription';
import type { Subscription } from '@/services/subscription.service';

function formatSubscription({ status, clientCount }: Subscription): string {
  if (status === 'active') return 'Unlimited';
  return `${status === 'lapsed' ? 'Ended' : 'Free'} · ${formatClientQuota(clientCount)}`;
}

export function SubscriptionRow(): ReactNode {
  const navigation = useNavigation();
  const { data: subscription } = useSubscription();
  return (
    <ListRow
      title="Subscription"
      value={subscription && formatSubscription(subscription)}
      leading={<IconTile icon="infinite-outline" tone="blue" />}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
