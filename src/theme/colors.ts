export type ColorScheme = 'light' | 'dark';

export const SCHEME_COLORS = {
  light: {
    background: '#FFFFFF',
    surface: '#F8FAFC',
    surfaceInset: '#EEF2F7',
    border: '#E2E8F0',
    text: '#0F172A',
    textBody: '#334155',
    textMuted: '#5B6B82',
    inverse: '#0F172A',
    onInverse: '#FFFFFF',
    success: '#047857',
    successTint: '#E7F7F0',
    warning: '#A34A08',
    warningTint: '#FEF4E2',
    danger: '#C81E1E',
    dangerTint: '#FDECEC',
    loadOff: '#B6C0CF',
    loadLow: '#10B981',
    loadMedium: '#F59E0B',
    loadHigh: '#EF4444',
    expenseBar: '#F59E0B',
    translucentSurface: '#FFFFFFEB',
    backdrop: '#0F172A73',
    shadow: '#0F172A1F',
    switchThumb: '#FFFFFF',
  },
  dark: {
    background: '#09090C',
    surface: '#141418',
    surfaceInset: '#1F1F25',
    border: '#2A2A31',
    text: '#F4F4F5',
    textBody: '#C9C9D1',
    textMuted: '#9A9AA6',
    inverse: '#F4F4F5',
    onInverse: '#09090C',
    success: '#34D399',
    successTint: '#0E2A21',
    warning: '#FBBF24',
    warningTint: '#2E240C',
    danger: '#F87171',
    dangerTint: '#321518',
    loadOff: '#55555F',
    loadLow: '#34D399',
    loadMedium: '#FBBF24',
    loadHigh: '#F87171',
    expenseBar: '#FBBF24',
    translucentSurface: '#141418EB',
    backdrop: '#000000A6',
    shadow: '#00000066',
    switchThumb: '#FFFFFF',
  },
};

export const ACCENT_COLORS = {
  blue: {
    light: { accent: '#2159E0', accentTint: '#EAF0FE', onAccent: '#FFFFFF' },
    dark: { accent: '#8EA2FF', accentTint: '#1B2040', onAccent: '#09090C' },
  },
  rose: {
    light: { accent: '#B8325F', accentTint: '#FCECF2', onAccent: '#FFFFFF' },
    dark: { accent: '#F58FB1', accentTint: '#381824', onAccent: '#09090C' },
  },
  teal: {
    light: { accent: '#08736A', accentTint: '#E4F5F3', onAccent: '#FFFFFF' },
    dark: { accent: '#4FD6C6', accentTint: '#0E2B29', onAccent: '#09090C' },
  },
  orange: {
    light: { accent: '#A6472A', accentTint: '#FBEEE8', onAccent: '#FFFFFF' },
    dark: { accent: '#F2A183', accentTint: '#351D14', onAccent: '#09090C' },
  },
};

export const CATEGORY_TONES = {
  light: {
    blue: { solid: '#1D56C9', tint: '#E8F0FE' },
    violet: { solid: '#6238CC', tint: '#F0EBFD' },
    pink: { solid: '#B12A66', tint: '#FCEAF2' },
    orange: { solid: '#A5490F', tint: '#FDF0E4' },
    teal: { solid: '#0B6F66', tint: '#E2F5F2' },
    slate: { solid: '#475569', tint: '#EEF2F7' },
  },
  dark: {
    blue: { solid: '#93B4FF', tint: '#16223F' },
    violet: { solid: '#BBA4FF', tint: '#251C42' },
    pink: { solid: '#F79BC4', tint: '#381829' },
    orange: { solid: '#FBB57C', tint: '#35210F' },
    teal: { solid: '#66DBCB', tint: '#0F2C29' },
    slate: { solid: '#B4BDCB', tint: '#22252D' },
  },
};

/** The profit card is dark in both schemes. Its gradient ends in a shade of the accent. */
export const PROFIT_CARD_COLORS = {
  gradientStart: '#0F172A',
  gradientEnd: { blue: '#1E2F63', rose: '#4E1A35', teal: '#0B403F', orange: '#4A2519' },
  text: '#FFFFFF',
  textMuted: '#C3CCDB',
  divider: '#FFFFFF24',
  positive: { solid: '#6EE7B7', tint: '#34D39926' },
  negative: { solid: '#FDB4B4', tint: '#F8717126' },
};

export type AccentName = keyof typeof ACCENT_COLORS;

export type ColorName = keyof typeof SCHEME_COLORS.light | keyof typeof ACCENT_COLORS.blue.light;

/** A foreground color and a background on which it has a contrast of at least 4.5:1. */
export interface Tone {
  solid: string;
  tint: string;
}

export type ToneName =
  keyof typeof CATEGORY_TONES.light | 'accent' | 'success' | 'warning' | 'danger';
