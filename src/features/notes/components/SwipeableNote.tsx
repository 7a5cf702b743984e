import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Note } from '@/domain/note';
import type { NoteGroup } from '@/domain/note-group';
import type { ToneName } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import type { NoteActions } from '../hooks/use-note-actions';
import { NoteCard } from './NoteCard';

interface SwipeableNoteProps {
  note: Note;
  group: NoteGroup;
  actions: NoteActions;
}

interface SwipeActionProps {
  label: string;
  icon: IconName;
  tone: ToneName;
  side: 'left' | 'right';
}

const ACTION_WIDTH = 84;

/** Hidden from screen readers, which use the card's checkbox and the editor's Delete button. */
function SwipeAction({ label, icon, tone, side }: SwipeActionProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={styles.action}>
      <View style={[styles.actionBackground, { [side]: 0, backgroundColor: tones[tone].solid }]} />
      <Icon name={icon} color="onInverse" />
      <Text variant="label" color="onInverse" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

/** A swipe to the right toggles `done`, and a swipe to the left deletes the note. */
export function SwipeableNote({ note, group, actions }: SwipeableNoteProps): ReactNode {
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // With a mouse, the release that ends a swipe also arrives as a press on the card.
  const isSwipingRef = useRef(false);

  function handlePress(action: () => void): void {
    if (!isSwipingRef.current) action();
  }

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === SwipeDirection.RIGHT) actions.toggleDone(note);
    else actions.removeNote(note);
    // The card stays in the list when the write fails.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={ACTION_WIDTH}
      rightThreshold={ACTION_WIDTH}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      renderLeftActions={() =>
        note.done ? (
          <SwipeAction label="Reopen" icon="arrow-undo-outline" tone="accent" side="left" />
        ) : (
          <SwipeAction label="Done" icon="checkmark" tone="success" side="left" />
        )
      }
      renderRightActions={() => (
        <SwipeAction label="Delete" icon="trash-outline" tone="danger" side="right" />
      )}
      containerStyle={styles.container}
    >
      <NoteCard
        note={note}
        group={group}
        onToggleDone={() => handlePress(() => actions.toggleDone(note))}
        onOpen={() => handlePress(() => navigation.navigate('NoteEditor', { noteId: note.id }))}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md, borderRadius: radius.card },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
  // It extends under the card's rounded corners.
  actionBackground: { position: 'absolute', top: 0, bottom: 0, width: ACTION_WIDTH + radius.card },
});
