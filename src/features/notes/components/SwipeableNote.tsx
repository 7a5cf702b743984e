import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Note } from '@/domain/note';
import type { NoteGroup } from '@/domain/note-group';
import { MOTION_DURATION_MS, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import type { NoteActions } from '../hooks/use-note-actions';
import { NoteCard } from './NoteCard';

interface SwipeableNoteProps {
  note: Note;
  group: NoteGroup;
  actions: NoteActions;
}

interface SwipeBackgroundProps {
  action: keyof typeof SWIPE_ACTIONS;
  offset: SharedValue<number>;
}

/** `direction` is the sign of the card's offset. */
const SWIPE_ACTIONS = {
  done: { label: 'Done', icon: 'checkmark', color: 'success', direction: 1 },
  reopen: { label: 'Reopen', icon: 'arrow-undo-outline', color: 'accent', direction: 1 },
  delete: { label: 'Delete', icon: 'trash-outline', color: 'danger', direction: -1 },
} as const;

const SWIPE_THRESHOLD = 88;

/** Hidden from screen readers, which use the card's checkbox and the editor's Delete button. */
function SwipeBackground({ action, offset }: SwipeBackgroundProps): ReactNode {
  const { colors } = useTheme();
  const { label, icon, color, direction } = SWIPE_ACTIONS[action];
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: offset.get() * direction > 0 ? 1 : 0,
  }));
  const alignItems = direction > 0 ? 'flex-start' : 'flex-end';
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { alignItems, backgroundColor: colors[color] },
        visibilityStyle,
      ]}
    >
      <View style={styles.action}>
        <Icon name={icon} color="onInverse" />
        <Text variant="label" color="onInverse" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

/** A swipe to the right toggles `done`, and one to the left deletes. A failed write slides back. */
export function SwipeableNote({ note, group, actions }: SwipeableNoteProps): ReactNode {
  const navigation = useNavigation();
  const { width } = useSafeAreaFrame();
  const offset = useSharedValue(0);
  const isSwipe = useSharedValue(false);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function slideCard(targetOffset: number): void {
    offset.set(withTiming(targetOffset, { duration: MOTION_DURATION_MS }));
  }

  /** With a mouse, the release that ends a swipe also arrives as a press on the card. */
  function handlePress(action: () => void): void {
    if (!isSwipe.get()) action();
  }

  const swipeGesture = Gesture.Pan()
    .withTestId(`note-swipe-${note.id}`)
    .runOnJS(true)
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.lg, spacing.lg])
    .onBegin(() => isSwipe.set(false))
    .onStart(() => isSwipe.set(true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isSuccessful) => {
      if (!isSuccessful || Math.abs(translationX) < SWIPE_THRESHOLD) return slideCard(0);
      slideCard(Math.sign(translationX) * width);
      const runAction = translationX > 0 ? actions.toggleDone : actions.removeNote;
      runAction(note, { onError: () => slideCard(0) });
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <SwipeBackground action={note.done ? 'reopen' : 'done'} offset={offset} />
        <SwipeBackground action="delete" offset={offset} />
        <Animated.View style={offsetStyle}>
          <NoteCard
            note={note}
            group={group}
            onToggleDone={() => handlePress(() => actions.toggleDone(note))}
            onOpen={() => handlePress(() => navigation.navigate('NoteEditor', { noteId: note.id }))}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md, borderRadius: radius.card, overflow: 'hidden' },
  action: { flex: 1, width: SWIPE_THRESHOLD, alignItems: 'center', justifyContent: 'center' },
});
