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

/** A longer amount gets a line of its own. */
const MAX_NARROW_AMOUNT_LENGTH = 9;

export function ClientStatisticTiles({ statistics }: { statistics: ClientStatistics }): ReactNode {
  const { totalSpent, completedCount, medianIntervalDays, noShowCount } = statistics;
  const totalText = useFormatter().formatMoney(totalSpent);
  const totalTile = <StatisticTile label="Total spent" value={totalText} />;
  const isTotalLong = totalText.length > MAX_NARROW_AMOUNT_LENGTH;
  const hasFourTiles = noShowCount > 0 && !isTotalLong;
  return (
    <>
      {isTotalLong && totalTile}
      <Columns minColumnWidth={110} maxColumnCount={hasFourTiles ? 2 : 3}>
        {!isTotalLong && totalTile}
        <StatisticTile label="Visits" value={String(completedCount)} />
        <StatisticTile
          label="Usual gap"
          value={medianIntervalDays === null ? 'Not yet' : formatIntervalDays(medianIntervalDays)}
        />
        {noShowCount > 0 && <StatisticTile label="No-shows" value={String(noShowCount)} />}
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.lg, paddingLeft: spacing.lg, paddingRight: 0 },
});
