import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ClientStatistics } from '@/database/client-list.repository';
import { formatIntervalDays } from '@/domain/rebooking';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

function StatisticTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Card style={styles.card}>
        <Text variant="overline">{label}</Text>
        <Text variant="heading">{value}</Text>
      </Card>
    </View>
  );
}

export function ClientStatisticTiles({ statistics }: { statistics: ClientStatistics }): ReactNode {
  const { formatMoney } = useFormatter();
  const { totalSpent, completedCount, medianIntervalDays, noShowCount } = statistics;
  return (
    <View style={styles.tiles}>
      <StatisticTile label="Total spent" value={formatMoney(totalSpent)} />
      <StatisticTile label="Visits" value={String(completedCount)} />
      {(medianIntervalDays !== null || noShowCount > 0) && (
        <View style={[styles.tiles, styles.tile]}>
          {medianIntervalDays !== null && (
            <StatisticTile label="Usual gap" value={formatIntervalDays(medianIntervalDays)} />
          )}
          {noShowCount > 0 && <StatisticTile label="No-shows" value={String(noShowCount)} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, minWidth: 104, maxWidth: '100%' },
  card: { gap: spacing.xs, paddingVertical: spacing.lg, paddingHorizontal: spacing.lg },
});
