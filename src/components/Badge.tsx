import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: ToneName;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { solid, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Text variant="badge" numberOfLines={1} style={{ color: solid }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
