import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_SCREEN_WIDTH = 360;

/** True on a small phone, and on a larger one when the system's text size leaves as little room. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale < NARROW_SCREEN_WIDTH;
}
