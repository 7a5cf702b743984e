import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Note } from '@/domain/note';
import type { TimelinePosition } from '@/domain/timeline-layout';
import { useFormatter } from '@/hooks/use-environment';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface NoteBlockProps {
  note: Note;
  position: TimelinePosition;
}

export function NoteBlock({ note, position }: NoteBlockProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const label = `${useFormatter().formatTime(position.startMin)} ${note.title}`;
  return (
    <Touchable
      aria-label={`Note, ${label}`}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      style={[styles.target, position.columnCount === 1 && styles.narrowTarget]}
    >
      <View style={styles.note}>
        <Icon name="document-text-outline" size={15} tone="orange" />
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, alignSelf: 'flex-end', maxWidth: '100%', padding: spacing.sm },
  // Leaves the label of the available slot or break underneath readable.
  narrowTarget: { maxWidth: '55%' },
  note: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  label: { flexShrink: 1 },
}));
