import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { centeredColumn } from '@/theme/metrics';

/** The width of a screen's content column, page margins included. */
export function useColumnWidth(): number {
  return Math.min(useSafeAreaFrame().width, centeredColumn.maxWidth);
}
