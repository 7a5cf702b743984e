import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';

import type { LocalDate } from '@/domain/date';
import type { DayTotals } from '@/domain/finance';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface ChartSegmentProps {
  days: DayTotals[];
  dayWidth: number;
  axisMaximum: number;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

export const PLOT_HEIGHT = 112;
const MAX_BAR_WIDTH = 13;
/** Keeps a small amount visible beside a large one. */
const MIN_BAR_HEIGHT = 2;

/** The income and expense bars of consecutive days. A tap selects the day under it. */
export function ChartSegment({
  days,
  dayWidth,
  axisMaximum,
  selectedDate,
  onSelect,
}: ChartSegmentProps): ReactNode {
  const { colors } = useTheme();
  const barWidth = Math.min(MAX_BAR_WIDTH, dayWidth * 0.4);
  const barGap = barWidth / 8;
  const tapGesture = Gesture.Tap()
    .withTestId(`chart-segment-${days[0]?.date}`)
    .runOnJS(true)
    .maxDistance(spacing.lg)
    .onEnd(({ x }, isSuccessful) => {
      const day = days[Math.floor(x / dayWidth)];
      if (day && isSuccessful) onSelect(day.date);
    });

  function renderBar(amount: number, x: number, fill: string): ReactNode {
    if (amount === 0) return null;
    const height = Math.max(MIN_BAR_HEIGHT, (amount / axisMaximum) * PLOT_HEIGHT);
    return (
      <Rect
        x={x}
        y={PLOT_HEIGHT - height}
        width={barWidth}
        height={height}
        rx={Math.min(barWidth / 3, height / 2)}
        fill={fill}
      />
    );
  }

  return (
    <GestureDetector gesture={tapGesture} touchAction="manipulation">
      <View collapsable={false}>
        <Svg width={days.length * dayWidth} height={PLOT_HEIGHT}>
          {days.map((day, index) => {
            const centerX = (index + 0.5) * dayWidth;
            return (
              <Fragment key={day.date}>
                {day.date === selectedDate && (
                  <Rect
                    x={index * dayWidth}
                    width={dayWidth}
                    height={PLOT_HEIGHT}
                    rx={barWidth / 2}
                    fill={colors.accent}
                    opacity={0.18}
                  />
                )}
                {renderBar(day.income, centerX - barGap / 2 - barWidth, colors.accent)}
                {renderBar(day.expenses, centerX + barGap / 2, colors.expenseBar)}
              </Fragment>
            );
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
}
