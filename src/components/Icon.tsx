import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName, ToneName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: ToneName;
}

/** Decorative: the control around an icon carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', tone }: IconProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].solid : colors[color]}
    />
  );
}
