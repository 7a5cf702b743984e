import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card, CARD_PADDING } from '@/components/Card';
import { CheckMark } from '@/components/CheckMark';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getDate, getMinuteOfDay, type LocalDateTime } from '@/domain/date-time';
import type { Formatter } from '@/domain/formatter';
import type { Note } from '@/domain/note';
import type { NoteGroup } from '@/domain/note-group';
import { useFormatter } from '@/hooks/use-environment';
import type { ToneName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface NoteCardProps {
  note: Note;
  group: NoteGroup;
  onToggleDone: () => void;
  onOpen: () => void;
}

const DUE_TONES: Partial<Record<NoteGroup, ToneName>> = { overdue: 'danger', today: 'accent' };

/** The due time moves under the text when less than this width would remain for the text. */
const MIN_TEXT_WIDTH = 140;

function formatDueTime(dueAt: LocalDateTime, group: NoteGroup, formatter: Formatter): string {
  if (group === 'today') return formatter.formatTime(getMinuteOfDay(dueAt));
  if (group === 'done') return formatter.formatRelativeDate(getDate(dueAt), 'shortDayMonth');
  return formatter.formatDateTime(dueAt);
}

export function NoteCard({ note, group, onToggleDone, onOpen }: NoteCardProps): ReactNode {
  const formatter = useFormatter();
  const { title, body, dueAt, done } = note;
  const dueText = dueAt && formatDueTime(dueAt, group, formatter);
  const hasReminder = note.remind && (group === 'today' || group === 'upcoming');

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={`${title}, done`}
        aria-checked={done}
        onPress={onToggleDone}
        style={styles.checkbox}
      >
        <CheckMark isChecked={done} />
      </Touchable>
      <Touchable
        aria-label={[title, dueText, hasReminder && 'reminder on', body].filter(Boolean).join(', ')}
        onPress={onOpen}
        style={styles.content}
      >
        <View style={styles.texts}>
          <Text
            variant="rowTitle"
            color={done ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={done && styles.doneTitle}
          >
            {title}
          </Text>
          {body !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {body}
            </Text>
          )}
        </View>
        {dueText !== null && (
          <View style={styles.due}>
            {hasReminder && <Icon name="notifications-outline" size={16} color="accent" />}
            <Badge label={dueText} tone={DUE_TONES[group] ?? 'slate'} />
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  checkbox: { justifyContent: 'center', paddingLeft: CARD_PADDING, paddingRight: spacing.lg },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingRight: CARD_PADDING,
  },
  texts: { flexGrow: 1, maxWidth: '100%', flexBasis: MIN_TEXT_WIDTH, gap: spacing.xxs },
  doneTitle: { textDecorationLine: 'line-through' },
  due: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
