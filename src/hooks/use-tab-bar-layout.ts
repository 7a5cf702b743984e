import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

export const TAB_BAR_HEIGHT = 64;

interface TabBarLayout {
  /** Distance from the bottom of the screen to the bottom of the floating tab bar. */
  bottomOffset: number;
  /** Bottom padding that lets scrolled content clear the tab bar. */
  contentPadding: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return { bottomOffset, contentPadding: bottomOffset + TAB_BAR_HEIGHT + spacing.xl };
}
