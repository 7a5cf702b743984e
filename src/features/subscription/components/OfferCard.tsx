import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import type { Purchase } from '../hooks/use-purchase';

export function OfferCard({ offerQuery }: Pick<Purchase, 'offerQuery'>): ReactNode {
  const styles = useStyles();
  const offer = offerQuery.data;
  if (offerQuery.isError)
    return (
      <Banner
        tone="danger"
        message="Couldn't reach the store. Tap to retry."
        onPress={offerQuery.refetch}
      />
    );
  if (offer === undefined)
    return (
      <Banner tone="accent" icon="hourglass-outline" message="Getting the price from the store…" />
    );
  if (offer === null)
    return (
      <Banner
        tone="warning"
        message="Purchases aren't available right now. Everything already in your book keeps working."
      />
    );

  return (
    <View accessible tabIndex={0}>
      <Card style={styles.card}>
        <View style={styles.description}>
          <Text variant="rowTitle">{offer.title}</Text>
          <Text variant="caption">Renews {offer.period}ly. Cancel any time.</Text>
        </View>
        <View style={styles.price}>
          <Text variant="subtitle">{offer.formattedPrice}</Text>
          <Text variant="caption">a {offer.period}</Text>
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  description: { flex: 1, gap: spacing.xxs },
  price: { alignItems: 'flex-end' },
}));
