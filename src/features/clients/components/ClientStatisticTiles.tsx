import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Text } from '@/components/Text';
import type { ClientStatistics } from '@/database/client-list.repository';
import { formatIntervalDays } from '@/domain/rebooking';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

function StatisticTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Card style={styles.card}>
        <Text variant="overline">{label}</Text>
        <Text variant="heading">{value}</Text>
      </Card>
    </View>
  );
}

/** A longer amount needs half of the screen's width. */
const MAX_NARROW_AMOUNT_LENGTH = 7;

export function ClientStatisticTiles({ statistics }: { statistics: ClientStatistics }): ReactNode {
  const { totalSpent, completedCount, medianIntervalDays, noShowCount } = statistics;
  const totalText = useFormatter().formatMoney(totalSpent);
  const hasTwoColumns = noShowCount > 0 || totalText.length > MAX_NARROW_AMOUNT_LENGTH;
  return (
    <Columns minColumnWidth={hasTwoColumns ? 134 : 110}>
      <StatisticTile label="Total spent" value={totalText} />
      <StatisticTile label="Visits" value={String(completedCount)} />
      <StatisticTile
        label="Usual gap"
        value={medianIntervalDays === null ? 'Not yet' : formatIntervalDays(medianIntervalDays)}
      />
      {hasTwoColumns && <StatisticTile label="No-shows" value={String(noShowCount)} />}
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.lg, paddingLeft: spacing.lg, paddingRight: 0 },
});
