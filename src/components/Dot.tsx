import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LoadLevel } from '@/domain/day-load';
import type { ColorName, ToneName } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

const LOAD_COLORS: Record<LoadLevel, ColorName> = {
  off: 'loadOff',
  low: 'loadLow',
  medium: 'loadMedium',
  high: 'loadHigh',
};

export function Dot({ tone }: { tone: ToneName }): ReactNode {
  const { tones } = useTheme();
  return <View style={[styles.dot, { backgroundColor: tones[tone].solid }]} />;
}

/** Transparent while `level` is loading. The control around it states the load in its label. */
export function LoadDot({ level }: { level: LoadLevel | undefined }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      testID="load-dot"
      style={[styles.dot, level && { backgroundColor: colors[LOAD_COLORS[level]] }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
