import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { TabScrollView } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { listDoneNotes, listOpenNotes } from '@/database/note.repository';
import { getNoteGroup, type NoteGroup } from '@/domain/note-group';
import { usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useNow } from '@/hooks/use-now';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';
import { spacing } from '@/theme/metrics';

import { useNoteActions } from '../hooks/use-note-actions';
import { SwipeableNote } from './SwipeableNote';

interface NoteListProps {
  status: 'open' | 'done';
  emptyState: ReactNode;
}

const GROUP_TITLES: Record<NoteGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  undated: 'No date',
  done: 'Latest first',
};

export function NoteList({ status, emptyState }: NoteListProps): ReactNode {
  const now = useNow();
  const actions = useNoteActions();
  const { contentPadding } = useTabBarLayout();
  const query = usePagedDatabaseQuery(
    ['notes', status],
    status === 'open' ? listOpenNotes : listDoneNotes,
  );

  return (
    <QueryView query={query}>
      {(loadedNotes) => {
        if (loadedNotes.length === 0) return <TabScrollView>{emptyState}</TabScrollView>;
        const items = loadedNotes.map((note) => ({ note, group: getNoteGroup(note, now) }));
        return (
          <FlashList
            data={items}
            keyExtractor={({ note }) => note.id}
            renderItem={({ item: { note, group }, index }) => (
              <>
                {group !== items[index - 1]?.group && (
                  <Text role="heading" variant="overline" style={styles.groupTitle}>
                    {GROUP_TITLES[group]}
                  </Text>
                )}
                {/* The key keeps a recycled row from inheriting the swipe offset of another note. */}
                <SwipeableNote key={note.id} note={note} group={group} actions={actions} />
              </>
            )}
            onEndReached={query.loadNextPage}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: spacing.xxl,
              paddingBottom: contentPadding,
            }}
          />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
