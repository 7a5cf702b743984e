import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'inverse' | 'destructive' | 'secondaryDestructive' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  inverse: 'onInverse',
  destructive: 'onInverse',
  secondaryDestructive: 'danger',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text variant="button" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    regular: { minHeight: 52, paddingHorizontal: spacing.xl, borderRadius: radius.card },
    compact: {
      minHeight: MIN_TARGET_SIZE,
      minWidth: MIN_TARGET_SIZE,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.control,
    },
    primary: { backgroundColor: colors.accent },
    secondary: outlined,
    inverse: { backgroundColor: colors.inverse },
    destructive: { backgroundColor: colors.danger },
    secondaryDestructive: outlined,
    link: { paddingHorizontal: 0 },
    label: { flexShrink: 1, textAlign: 'center' },
  };
});
