import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumn, MOTION_DURATION_MS, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { DismissArea, Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Keeps the controls in position when the length of the content changes. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const DISMISS_DRAG_DISTANCE = 80;

function SheetPanel({ title, onClose, footer, isFullHeight, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.md)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) onClose();
      dragDistance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.lg - paddingBottom}
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <DismissArea onDismiss={onClose} />
      <Animated.View
        entering={SlideInDown.duration(MOTION_DURATION_MS)}
        style={[styles.column, isFullHeight && styles.fullHeight]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Hides while another screen covers the sheet's own screen. */
function SheetOverlay(props: SheetProps): ReactNode {
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <Overlay onDismiss={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

/** A bottom sheet with scrolling content. It is open while it is mounted. */
export function Sheet({ children, ...props }: SheetProps): ReactNode {
  const styles = useStyles();
  return (
    <SheetOverlay {...props}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </SheetOverlay>
  );
}

/** A full-height sheet for a virtualized list, with fixed `controls` such as a search field. */
export function ListSheet({
  controls,
  children,
  ...props
}: SheetProps & { controls: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SheetOverlay {...props} isFullHeight>
      <View style={[styles.content, styles.controls]}>{controls}</View>
      <View style={styles.list}>{children}</View>
    </SheetOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  column: { ...centeredColumn, flexShrink: 1 },
  fullHeight: { flex: 1 },
  controls: { gap: spacing.md },
  list: { flex: 1 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingTop: spacing.lg },
}));
