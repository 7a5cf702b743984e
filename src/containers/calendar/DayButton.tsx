import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { LoadDot } from '@/components/Dot';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getDayOfMonth, type LocalDate } from '@/domain/date';
import { formatDayLoad, type DayLoad } from '@/domain/day-load';
import { useEnvironment } from '@/hooks/use-environment';
import { MOTION_DURATION_MS, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface DayButtonProps {
  date: LocalDate;
  load: DayLoad | undefined;
  isSelected: boolean;
  /** Shown above the day number. */
  weekdayName?: string;
  onSelect: (date: LocalDate) => void;
}

const SELECTION_ANIMATION = ZoomIn.duration(MOTION_DURATION_MS / 2);

/** A day of the strip or the month grid, with its load dot. */
export const DayButton = memo(function DayButton({
  date,
  load,
  isSelected,
  weekdayName,
  onSelect,
}: DayButtonProps): ReactNode {
  const styles = useStyles();
  const { today, formatter } = useEnvironment();
  const dateText = formatter.formatDate(date, 'weekdayDayMonth');
  const todayColor = date === today ? 'accent' : undefined;
  const color = isSelected ? 'onInverse' : todayColor;

  return (
    <Touchable
      role="radio"
      aria-label={load ? `${dateText}, ${formatDayLoad(load)}` : dateText}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      {isSelected && (
        <Animated.View
          entering={SELECTION_ANIMATION}
          style={[StyleSheet.absoluteFill, styles.selection]}
        />
      )}
      {weekdayName !== undefined && (
        <Text variant="footnote" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {weekdayName}
        </Text>
      )}
      <Text variant="heading" color={color} maxFontSizeMultiplier={1.5}>
        {getDayOfMonth(date)}
      </Text>
      <LoadDot level={load?.level} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  selection: { borderRadius: radius.card, backgroundColor: colors.inverse },
}));
