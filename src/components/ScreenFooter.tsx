import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSnackbarOffset } from '@/hooks/use-snackbar-offset';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface ScreenFooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The fixed actions at the bottom of a stack screen. It moves up with the keyboard. */
export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [height, setHeight] = useState(0);
  useSnackbarOffset(height);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeight(layout.height);
    onHeightChange?.(layout.height);
  }
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.lg }}>
      <View onLayout={handleLayout} style={[styles.footer, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
