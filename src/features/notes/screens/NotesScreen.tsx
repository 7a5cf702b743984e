import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { countOpenNotes } from '@/database/note.repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { spacing } from '@/theme/metrics';

import { NoteList } from '../components/NoteList';

const STATUS_OPTIONS = [
  { value: 'open', label: 'To do' },
  { value: 'done', label: 'Done' },
] as const;

export function NotesScreen(): ReactNode {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'open' | 'done'>('open');
  const { data: openCount } = useDatabaseQuery(['openNoteCount'], countOpenNotes);

  function addNote(): void {
    navigation.navigate('NoteEditor');
    setStatus('open');
  }

  return (
    <TabScreen
      overline={openCount ? `${openCount} open` : 'Errands and ideas'}
      title="Notes"
      actions={<IconButton icon="add" label="New note" variant="inverse" onPress={addNote} />}
    >
      <View style={styles.controls}>
        <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </View>
      <NoteList
        key={status}
        status={status}
        emptyState={
          status === 'open' ? (
            <EmptyState
              icon="document-text-outline"
              title="Nothing to do"
              hint="Keep shopping, errands and ideas here. A note with a time also appears in your calendar."
            >
              <Button label="Add note" icon="add" onPress={addNote} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="Nothing done yet"
              hint="Tick a note, or swipe it to the right, and it moves here."
            />
          )
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.sm },
});
