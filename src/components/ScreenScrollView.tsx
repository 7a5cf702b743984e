import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

interface ScreenScrollViewProps {
  /** Defaults to a padding that clears the bottom safe area. */
  bottomPadding?: number;
  children: ReactNode;
}

/** Distance between the focused field and the keyboard: a footer plus one line of error text. */
const KEYBOARD_OFFSET = 120;

/** The padded, scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ bottomPadding, children }: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomPadding ?? insets.bottom + spacing.xl },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.xxl },
});
