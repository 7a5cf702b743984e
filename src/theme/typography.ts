import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** One family per weight: Android ignores `fontWeight` for a font that is loaded at run time. */
export const FONT_FILES = {
  InterRegular: Inter_400Regular,
  InterSemiBold: Inter_600SemiBold,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: 'JakartaExtraBold', fontSize: 36, lineHeight: 42, letterSpacing: -1.1 },
  title: { fontFamily: 'JakartaBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: 'JakartaBold', fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: 'JakartaBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  button: { fontFamily: 'JakartaBold', fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: 'InterSemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'InterRegular', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'InterSemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'InterRegular', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'InterSemiBold', fontSize: 11, lineHeight: 14 },
  footnote: { fontFamily: 'InterRegular', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'InterSemiBold',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
