import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type TextStyle } from 'react-native';

import { Text } from '@/components/Text';
import {
  addDays,
  countDaysBetween,
  createDateRange,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getWeekday,
  listDates,
  type LocalDate,
} from '@/domain/date';
import { calculateAxisMaximum, getDayTotals, type FinanceReport } from '@/domain/finance';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { ChartSegment, PLOT_HEIGHT } from './ChartSegment';

interface ChartPlotProps {
  report: FinanceReport;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

/** A longer range scrolls. */
const MAX_FITTED_DAY_COUNT = 31;
const SCROLLING_DAY_WIDTH = 16;
/** Used until the first layout. */
const ESTIMATED_PLOT_WIDTH = 280;
const GRID_FRACTIONS = [1, 0.5, 0];
const LABEL_HEIGHT = 16;

function AxisLabel({ label, style }: { label: string; style?: TextStyle }): ReactNode {
  return (
    <Text
      variant="footnote"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, style]}
    >
      {label}
    </Text>
  );
}

/** The axes and the bars. Each week is its own SVG, so that a range of years is virtualized. */
export function ChartPlot({ report, selectedDate, onSelect }: ChartPlotProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate, formatMoney, formatWeekday } = useFormatter();
  const listRef = useRef<FlatList<number>>(null);
  const [plotWidth, setPlotWidth] = useState(ESTIMATED_PLOT_WIDTH);

  const { startDate, endDate } = report.period.range;
  const dayCount = countDaysBetween(startDate, endDate);
  const isScrollable = dayCount > MAX_FITTED_DAY_COUNT;
  const dayWidth = Math.max(plotWidth / dayCount, isScrollable ? SCROLLING_DAY_WIDTH : 0);
  const segmentWidth = dayWidth * DAYS_PER_WEEK;
  const axisMaximum = calculateAxisMaximum(report.days);
  const dayOffsets = Array.from(
    { length: Math.ceil(dayCount / DAYS_PER_WEEK) },
    (_, index) => index * DAYS_PER_WEEK,
  );

  useEffect(() => {
    if (selectedDate === null || !isScrollable) return;
    const offset = countDaysBetween(startDate, selectedDate) * dayWidth - plotWidth / 2;
    listRef.current?.scrollToOffset({ offset: Math.max(0, offset) });
  }, [dayWidth, isScrollable, plotWidth, selectedDate, startDate]);

  /** Labels every day of a single week, and otherwise the first day of a segment if it fits. */
  function renderDateLabels(firstDate: LocalDate, dates: LocalDate[]): ReactNode {
    if (dayCount <= DAYS_PER_WEEK) {
      return dates.map((date) => (
        <AxisLabel
          key={date}
          label={formatWeekday(getWeekday(date), 'short')}
          style={styles.weekday}
        />
      ));
    }
    if (isScrollable)
      return (
        dates.length === DAYS_PER_WEEK && (
          <AxisLabel label={formatDate(firstDate, 'shortDayMonth')} />
        )
      );
    return (
      dates.length > 2 && (
        <AxisLabel
          label={String(getDayOfMonth(firstDate))}
          style={{ minWidth: dayWidth, textAlign: 'center' }}
        />
      )
    );
  }

  function renderSegment(dayOffset: number): ReactElement {
    const firstDate = addDays(startDate, dayOffset);
    const dates = listDates(
      createDateRange(firstDate, Math.min(DAYS_PER_WEEK, dayCount - dayOffset)),
    );
    return (
      <View style={{ width: dates.length * dayWidth }}>
        <ChartSegment
          days={dates.map((date) => getDayTotals(report, date))}
          dayWidth={dayWidth}
          axisMaximum={axisMaximum}
          selectedDate={selectedDate}
          onSelect={onSelect}
        />
        <View style={styles.dateLabels}>{renderDateLabels(firstDate, dates)}</View>
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <View style={styles.amountAxis}>
        {GRID_FRACTIONS.map((fraction) => (
          <AxisLabel key={fraction} label={formatMoney(axisMaximum * fraction)} />
        ))}
      </View>
      <View onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)} style={styles.plot}>
        <View style={styles.grid}>
          {GRID_FRACTIONS.map((fraction) => (
            <View key={fraction} style={{ height: 1, backgroundColor: colors.border }} />
          ))}
        </View>
        <FlatList
          ref={listRef}
          horizontal
          scrollEnabled={isScrollable}
          data={dayOffsets}
          keyExtractor={String}
          renderItem={({ item }) => renderSegment(item)}
          getItemLayout={(_, index) => ({
            index,
            length: segmentWidth,
            offset: index * segmentWidth,
          })}
          initialNumToRender={5}
          windowSize={5}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  amountAxis: { height: PLOT_HEIGHT + LABEL_HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, marginTop: LABEL_HEIGHT / 2 },
  grid: {
    position: 'absolute',
    width: '100%',
    height: PLOT_HEIGHT + 1,
    justifyContent: 'space-between',
  },
  dateLabels: { flexDirection: 'row', height: LABEL_HEIGHT, marginTop: spacing.sm },
  label: { fontSize: 11, lineHeight: LABEL_HEIGHT },
  weekday: { flex: 1, textAlign: 'center' },
});
