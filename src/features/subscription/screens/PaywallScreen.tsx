import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CARD_PADDING } from '@/components/Card';
import { DecorativeCircle } from '@/components/DecorativeCircle';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { LegalLinks } from '@/containers/LegalLinks';
import { FREE_CLIENT_LIMIT } from '@/domain/entitlement';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useSubscription } from '@/hooks/use-subscription';
import type { Subscription } from '@/services/subscription.service';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { OfferCard } from '../components/OfferCard';
import { PaywallActions } from '../components/PaywallActions';
import { usePurchase } from '../hooks/use-purchase';

function describeSubscription({ status, clientCount, remainingCount }: Subscription): string {
  if (status === 'active') return 'Your subscription is active. Thank you!';
  if (status === 'lapsed')
    return `Your subscription has ended. Your clients are all here; subscribe again to go beyond ${FREE_CLIENT_LIMIT}.`;
  if (remainingCount === 0)
    return `You have reached ${FREE_CLIENT_LIMIT} clients on the free plan.`;
  return `The free plan holds ${FREE_CLIENT_LIMIT} clients, and you have ${clientCount}.`;
}

function Paywall({ subscription }: { subscription: Subscription }): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const purchase = usePurchase();
  const isSubscribed = subscription.status === 'active';

  return (
    <ScreenScrollView>
      {!isNarrowScreen && (
        <View style={styles.emblem}>
          <Icon name={isSubscribed ? 'checkmark' : 'infinite'} size={40} color="onAccent" />
        </View>
      )}
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          Room for every regular.
        </Text>
        <Text>{describeSubscription(subscription)}</Text>
      </View>
      <View style={styles.benefits}>
        <ListRow
          title="Unlimited clients"
          subtitle="Add everyone in your book"
          leading={<IconTile icon="people-outline" />}
        />
        <ListRow
          title="Your clients stay yours"
          subtitle="Keep and edit them even if you cancel"
          leading={<IconTile icon="shield-checkmark-outline" />}
        />
      </View>
      {!isSubscribed && <OfferCard offerQuery={purchase.offerQuery} />}
      <View style={styles.actions}>
        {!isSubscribed && purchase.outcomeMessage !== undefined && (
          <Banner tone="accent" message={purchase.outcomeMessage} />
        )}
        <PaywallActions isSubscribed={isSubscribed} purchase={purchase} />
        <LegalLinks />
      </View>
    </ScreenScrollView>
  );
}

export function PaywallScreen(): ReactNode {
  const subscriptionQuery = useSubscription();
  return (
    <>
      <DecorativeCircle />
      <StackScreen dismissAction="close">
        <QueryView query={subscriptionQuery}>
          {(subscription) => <Paywall subscription={subscription} />}
        </QueryView>
      </StackScreen>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emblem: {
    width: 72,
    height: 72,
    marginTop: spacing.lg,
    borderRadius: radius.sheet,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  introduction: { gap: spacing.md },
  benefits: { marginHorizontal: -CARD_PADDING },
  actions: { marginTop: 'auto', gap: spacing.md },
}));
