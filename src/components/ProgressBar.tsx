import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface ProgressBarProps {
  /** From 0 through 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceInset },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
