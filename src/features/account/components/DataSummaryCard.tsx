import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, RowGroup } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { RecordCounts } from '@/domain/user-data';
import type { ToneName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface DataSummaryCardProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: ToneName;
  counts: RecordCounts;
}

export function DataSummaryCard({
  title,
  subtitle,
  icon,
  tone,
  counts,
}: DataSummaryCardProps): ReactNode {
  const figures = {
    Clients: counts.clientCount,
    Visits: counts.appointmentCount,
    Notes: counts.noteCount,
    Expenses: counts.expenseCount,
  };
  return (
    <RowGroup>
      <ListRow title={title} subtitle={subtitle} leading={<IconTile icon={icon} tone={tone} />} />
      <View style={styles.figures}>
        {Object.entries(figures).map(([label, recordCount]) => (
          <View
            key={label}
            accessible
            tabIndex={0}
            role="group"
            aria-label={`${title}, ${label}, ${recordCount}`}
            style={styles.figure}
          >
            <Text variant="subtitle" style={styles.count}>
              {recordCount}
            </Text>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: CARD_PADDING,
    paddingTop: spacing.md,
  },
  figure: { flexGrow: 1 },
  // Aligns the columns of two cards whose counts differ in length.
  count: { minWidth: 52 },
});
