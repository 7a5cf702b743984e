import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

import { FooterHeightContext } from './footer-height-context';

interface ScreenScrollViewProps {
  /** Defaults to a padding that clears the bottom safe area. */
  bottomPadding?: number;
  children: ReactNode;
}

/** Space under the focused field for its error text. */
const FIELD_MARGIN = 40;

/** The padded, scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ bottomPadding, children }: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_MARGIN}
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
