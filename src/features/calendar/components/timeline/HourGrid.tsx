import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/use-environment';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { useTimelineScale } from '../../hooks/use-timeline-scale';

interface HourLineProps {
  minuteOfDay: number;
  top: number;
}

const LINE_HEIGHT = 22;

/** The labels repeat what each item states, and must fit the gutter. */
const MAX_LABEL_SCALE = 1.15;

export const HourLine = memo(function HourLine({ minuteOfDay, top }: HourLineProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const { gutterWidth } = useTimelineScale();
  return (
    <View aria-hidden style={[styles.line, { top }]}>
      <Text
        variant="footnote"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ width: gutterWidth - spacing.xs }}
      >
        {formatTime(minuteOfDay)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
});

export function NowLine({ minuteOfDay, top }: HourLineProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  return (
    <View aria-hidden style={[styles.line, { top }]}>
      <View style={styles.nowLabel}>
        <Text variant="badge" color="onAccent" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {formatTime(minuteOfDay)}
        </Text>
      </View>
      <View style={styles.nowRule} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: -spacing.xxl,
    height: LINE_HEIGHT,
    marginTop: -LINE_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  nowLabel: {
    marginLeft: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  nowRule: { flex: 1, height: 1.5, backgroundColor: colors.accent },
}));
