import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Portal } from './Portal';

interface OverlayProps {
  /** Called on Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Receives the taps outside an overlay's content. Render it as the content's earlier sibling. */
export function DismissArea({ onDismiss }: Pick<OverlayProps, 'onDismiss'>): ReactNode {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onDismiss()}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A modal layer over a dimmed backdrop. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const handleBackPress = useEffectEvent(onDismiss);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // A layout effect runs before the content mounts, so a field with `autoFocus` keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      {children}
    </Portal>
  );
}
