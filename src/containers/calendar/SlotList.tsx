import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import type { DaySlots } from '@/domain/available-slots';
import type { LocalDate } from '@/domain/date';
import { createDateTime, type LocalDateTime } from '@/domain/date-time';
import type { QueryState } from '@/hooks/use-database-query';
import { useEnvironment, useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

interface SlotChipProps {
  date: LocalDate;
  startMin: number;
  onSelect: (start: LocalDateTime) => void;
}

interface SlotGridProps extends Pick<SlotChipProps, 'onSelect'> {
  day: DaySlots;
}

interface SlotListProps extends Pick<SlotChipProps, 'onSelect'> {
  query: QueryState<DaySlots[]>;
}

export function SlotChip({ date, startMin, onSelect }: SlotChipProps): ReactNode {
  const { formatDateTime, formatTime } = useFormatter();
  const start = createDateTime(date, startMin);
  return (
    <Chip
      label={formatTime(startMin)}
      accessibilityLabel={formatDateTime(start)}
      onPress={() => onSelect(start)}
    />
  );
}

export function SlotGrid({ day: { date, startMins }, onSelect }: SlotGridProps): ReactNode {
  const columnCount = useEnvironment().locale.uses24HourClock ? 4 : 3;
  return (
    <View style={styles.grid}>
      {startMins.map((startMin) => (
        <View
          key={startMin}
          style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
        >
          <SlotChip date={date} startMin={startMin} onSelect={onSelect} />
        </View>
      ))}
    </View>
  );
}

/** The available slots of several days. */
export function SlotList({ query, onSelect }: SlotListProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  return (
    <QueryView query={query}>
      {(days) =>
        days.length === 0 ? (
          <EmptyState
            icon="time-outline"
            title="No free times"
            hint="No gap in your working hours is long enough on these days."
          />
        ) : (
          days.map((day) => (
            <View key={day.date} style={styles.day}>
              <Text role="heading" variant="overline">
                {formatRelativeDate(day.date, 'weekdayDayMonth')}
              </Text>
              <SlotGrid day={day} onSelect={onSelect} />
            </View>
          ))
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
});
