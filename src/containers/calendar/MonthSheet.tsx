import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import {
  addDays,
  addMonths,
  createDateRange,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  listDates,
  listWeekdays,
  type LocalDate,
} from '@/domain/date';
import { useDayLoads } from '@/hooks/use-day-plans';
import { useEnvironment } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

import { DayButton } from './DayButton';

interface MonthSheetProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** Six rows fit every month, so the sheet keeps its height from month to month. */
const GRID_WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

/** Picks a date from a month grid with load dots, and closes. */
export function MonthSheet({ selectedDate, onSelect, onClose }: MonthSheetProps): ReactNode {
  const { locale, formatter, today } = useEnvironment();
  const [month, setMonth] = useState(() => getMonthRange(selectedDate));
  const monthDates = listDates(month);
  const loads = useDayLoads(monthDates);
  const gridStartDate = getWeekRange(month.startDate, locale.firstWeekday).startDate;

  function shiftMonth(monthCount: number): void {
    setMonth(getMonthRange(addMonths(month.startDate, monthCount)));
  }

  function selectDate(date: LocalDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet
      title="Choose a day"
      onClose={onClose}
      footer={<Button label="Today" variant="secondary" onPress={() => selectDate(today)} />}
    >
      <Pager
        title={formatter.formatDate(month.startDate, 'monthYear')}
        unitName="month"
        onShift={shiftMonth}
      />
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {listWeekdays(locale.firstWeekday).map((weekday) => (
            <Text
              key={weekday}
              variant="footnote"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.weekday}
            >
              {formatter.formatWeekday(weekday, 'short')}
            </Text>
          ))}
        </View>
        {GRID_WEEK_INDEXES.map((weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {listDates(
              createDateRange(addDays(gridStartDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
            ).map((date) =>
              monthDates.includes(date) ? (
                <DayButton
                  key={date}
                  date={date}
                  load={loads.get(date)}
                  isSelected={date === selectedDate}
                  onSelect={selectDate}
                />
              ) : (
                <View key={date} style={styles.emptyCell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -14 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.xs, textAlign: 'center' },
  emptyCell: { flex: 1, minHeight: 49 },
});
