import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { addDays, getLastDate, type LocalDate } from '@/domain/date';
import {
  calculateProfit,
  findBestDay,
  getDayTotals,
  type FinanceReport,
  type FinanceTotals,
} from '@/domain/finance';
import { useFormatter } from '@/hooks/use-environment';
import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { ChartPlot } from './ChartPlot';

function SeriesLabel({ label, color }: { label: string; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.series}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

function DayFigures({ totals }: { totals: FinanceTotals }): ReactNode {
  const { formatMoney } = useFormatter();
  const profit = calculateProfit(totals);
  const figures = [
    { label: 'Income', amountText: formatMoney(totals.income) },
    { label: 'Expenses', amountText: formatMoney(totals.expenses) },
    { label: profit < 0 ? 'Loss' : 'Profit', amountText: formatMoney(profit) },
  ];
  return (
    <View
      accessible
      role="group"
      aria-live="polite"
      aria-label={figures.map(({ label, amountText }) => `${label} ${amountText}`).join(', ')}
      style={styles.row}
    >
      {figures.map(({ label, amountText }) => (
        <View key={label} style={styles.figure}>
          <Text variant="footnote">{label}</Text>
          <Text variant="rowTitle">{amountText}</Text>
        </View>
      ))}
    </View>
  );
}

/** The bar chart by day. The buttons under it reach every day without a tap on a narrow bar. */
export function DayChart({ report }: { report: FinanceReport }): ReactNode {
  const { formatDate, formatDateRange, formatMoney } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const {
    days,
    totals,
    period: { range },
  } = report;
  const bestDay = findBestDay(days);
  if (!bestDay) return null;

  const bestDayText =
    bestDay.income > 0
      ? `Best day: ${formatDate(bestDay.date, 'shortWeekdayDayMonth')}, ${formatMoney(bestDay.income)}`
      : null;
  const summary = [
    `Chart by day, ${formatDateRange(range)}`,
    `Income ${formatMoney(totals.income)}, expenses ${formatMoney(totals.expenses)}`,
    bestDayText,
  ]
    .filter(Boolean)
    .join('. ');

  /** Continues at the opposite end of the range. */
  function selectDate(date: LocalDate): void {
    if (date < range.startDate) setSelectedDate(getLastDate(range));
    else setSelectedDate(date < range.endDate ? date : range.startDate);
  }

  return (
    <Card>
      <View style={styles.row}>
        <Text role="heading" variant="rowTitle" style={styles.heading}>
          By day
        </Text>
        <SeriesLabel label="Income" color="accent" />
        <SeriesLabel label="Expenses" color="expenseBar" />
      </View>
      <View accessible role="img" aria-label={summary}>
        <ChartPlot report={report} selectedDate={selectedDate} onSelect={selectDate} />
      </View>
      {selectedDate === null ? (
        <Touchable
          aria-label={bestDayText ?? 'See each day'}
          onPress={() => selectDate(bestDay.date)}
          style={styles.bestDay}
        >
          <Text variant="label" color="accent" style={styles.title}>
            {bestDayText ?? 'See each day'}
          </Text>
          <Icon name="chevron-down" size={16} color="accent" />
        </Touchable>
      ) : (
        <View>
          <Pager
            title={formatDate(selectedDate, 'shortWeekdayDayMonth')}
            unitName="day"
            onShift={(direction) => selectDate(addDays(selectedDate, direction))}
          />
          <DayFigures totals={getDayTotals(report, selectedDate)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  heading: { flexGrow: 1 },
  title: { flex: 1 },
  series: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 7, height: 7, borderRadius: radius.pill },
  figure: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.xs },
  bestDay: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.lg,
  },
});
