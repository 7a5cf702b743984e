import type { ReactNode } from 'react';

import { MIN_TARGET_SIZE, radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'inverse' | 'plain';
  isDisabled?: boolean;
}

const ICON_COLORS = { outlined: 'text', inverse: 'onInverse', plain: 'textMuted' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  inverse: { backgroundColor: colors.inverse },
  plain: {},
}));
