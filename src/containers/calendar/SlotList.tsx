import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScrollView } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import type { DaySlots } from '@/domain/available-slots';
import { createDateTime, type LocalDateTime } from '@/domain/date-time';
import type { QueryState } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

interface SlotChipsProps {
  day: DaySlots;
  onSelect: (start: LocalDateTime) => void;
}

interface SlotListProps extends Pick<SlotChipsProps, 'onSelect'> {
  query: QueryState<DaySlots[]>;
}

export function SlotChips({ day: { date, startMins }, onSelect }: SlotChipsProps): ReactNode {
  const { formatRelativeDate, formatTime } = useFormatter();
  const dateText = formatRelativeDate(date, 'weekdayDayMonth');
  return startMins.map((startMin) => (
    <Chip
      key={startMin}
      label={formatTime(startMin)}
      accessibilityLabel={`${dateText}, ${formatTime(startMin)}`}
      onPress={() => onSelect(createDateTime(date, startMin))}
    />
  ));
}

/** The available slots of several days, one scrolling line for each day. */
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
              <ChipScrollView>
                <SlotChips day={day} onSelect={onSelect} />
              </ChipScrollView>
            </View>
          ))
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.xs },
});
