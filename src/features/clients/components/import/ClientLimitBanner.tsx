import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { formatCount } from '@/domain/text';
import { useSubscription } from '@/hooks/use-subscription';

/** Says how many more clients the free plan holds. It is hidden for a subscriber. */
export function ClientLimitBanner(): ReactNode {
  const navigation = useNavigation();
  const remainingCount = useSubscription().data?.remainingCount ?? null;
  if (remainingCount === null) return null;
  const message =
    remainingCount === 0
      ? 'The free plan is full. Go unlimited to import.'
      : `The free plan has room for ${formatCount(remainingCount, 'more client')}`;
  return (
    <Banner
      tone="accent"
      icon="infinite"
      message={message}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
