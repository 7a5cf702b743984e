import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  caption: 'textMuted',
  footnote: 'textMuted',
  overline: 'textMuted',
};

/** Large type grows less than body text, as it does in the system's own apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  subtitle: 1.5,
};

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[colorName] }, style]}
      {...props}
    />
  );
}
