import * as Haptics from 'expo-haptics';

import type { Note } from '@/domain/note';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { changeNoteDone, deleteNote, restoreNote } from '@/services/note.service';
import { showUndoSnackbar } from '@/store/snackbar.store';

export interface NoteActions {
  toggleDone: (note: Note) => void;
  removeNote: (note: Note, onDeleted?: () => void) => void;
}

function offerUndo(message: string, onUndo: () => void): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  showUndoSnackbar(message, onUndo);
}

/** Each action offers Undo. */
export function useNoteActions(): NoteActions {
  const doneChange = useServiceMutation(changeNoteDone);
  const deletion = useServiceMutation(deleteNote);
  const restoration = useServiceMutation(restoreNote);

  return {
    toggleDone(note) {
      const message = note.done ? 'Note reopened' : 'Note done';
      doneChange.mutate(
        { id: note.id, done: !note.done },
        { onSuccess: () => offerUndo(message, () => doneChange.mutate(note)) },
      );
    },
    removeNote(note, onDeleted) {
      deletion.mutate(note.id, {
        onSuccess: () => {
          onDeleted?.();
          offerUndo('Note deleted', () => restoration.mutate(note));
        },
      });
    },
  };
}
