import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerTone = 'accent' | 'success' | 'warning' | 'danger';

interface BannerProps {
  message: string;
  tone: BannerTone;
  icon?: IconName;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

const DEFAULT_ICONS: Record<BannerTone, IconName> = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Banner({
  message,
  tone,
  icon = DEFAULT_ICONS[tone],
  onPress,
}: BannerProps): ReactNode {
  const { tones } = useTheme();
  const style = [styles.banner, { backgroundColor: tones[tone].tint }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible role="alert" aria-live="polite" style={style}>
        {content}
      </View>
    );
  return (
    <Touchable aria-label={message} onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
