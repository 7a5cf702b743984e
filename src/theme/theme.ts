import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import {
  ACCENT_COLORS,
  CATEGORY_TONES,
  SCHEME_COLORS,
  type AccentName,
  type ColorName,
  type ColorScheme,
  type Tone,
  type ToneName,
} from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  tones: Record<ToneName, Tone>;
}

export function createTheme(colorScheme: ColorScheme, accentName: AccentName): Theme {
  const colors = { ...SCHEME_COLORS[colorScheme], ...ACCENT_COLORS[accentName][colorScheme] };
  return {
    colorScheme,
    colors,
    tones: {
      ...CATEGORY_TONES[colorScheme],
      accent: { solid: colors.accent, tint: colors.accentTint },
      success: { solid: colors.success, tint: colors.successTint },
      warning: { solid: colors.warning, tint: colors.warningTint },
      danger: { solid: colors.danger, tint: colors.dangerTint },
    },
  };
}

export const ThemeContext = createContext(createTheme('light', 'blue'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that supplies the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
