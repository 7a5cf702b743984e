import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { usePreferencesStore } from '@/store/preferences.store';
import { createTheme, ThemeContext } from '@/theme/theme';

/** Applies the appearance preferences to the app and the status bar. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const schemePreference = usePreferencesStore((state) => state.schemePreference);
  const accentName = usePreferencesStore((state) => state.accentName);
  const colorScheme = schemePreference === 'system' ? systemScheme : schemePreference;
  const theme = useMemo(() => createTheme(colorScheme, accentName), [colorScheme, accentName]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
