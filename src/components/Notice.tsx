import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  label: string;
  icon: IconName;
  tone: 'accent' | 'warning';
  onPress: () => void;
}

/** A compact prompt for a pending task, in the scrolling line under Calendar's summary. */
export function Notice({ label, icon, tone, onPress }: NoticeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={15} color={tone} />
        <Text variant="label" color={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
    borderRadius: radius.small,
  },
  label: { fontSize: 12 },
});
