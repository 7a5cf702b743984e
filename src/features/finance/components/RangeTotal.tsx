import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { DateRange } from '@/domain/date';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

interface RangeTotalProps {
  range: DateRange;
  amount: number;
}

/** The sum above a list of the items in `range`. */
export function RangeTotal({ range, amount }: RangeTotalProps): ReactNode {
  const { formatDateRange, formatMoney } = useFormatter();
  return (
    <View accessible style={styles.total}>
      <Text variant="overline">{formatDateRange(range)}</Text>
      <Text variant="title">{formatMoney(amount)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
