import * as Haptics from 'expo-haptics';

import type { Note } from '@/domain/note';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { deleteNote, restoreNote, toggleNoteDone } from '@/services/note.service';
import { showUndoSnackbar } from '@/store/snackbar.store';

export interface NoteActions {
  toggleDone: (note: Note) => void;
  removeNote: (note: Note, onDeleted?: () => void) => void;
}

/** Each action offers Undo. */
export function useNoteActions(): NoteActions {
  const toggle = useServiceMutation(toggleNoteDone);
  const deletion = useServiceMutation(deleteNote);
  const restoration = useServiceMutation(restoreNote);

  function offerUndo(message: string, previousNote: Note): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    showUndoSnackbar(message, () => restoration.mutate(previousNote));
  }

  return {
    toggleDone: (note) =>
      toggle.mutate(note, {
        onSuccess: () => offerUndo(note.done ? 'Note reopened' : 'Note done', note),
      }),
    removeNote: (note, onDeleted) =>
      deletion.mutate(note.id, {
        onSuccess: () => {
          onDeleted?.();
          offerUndo('Note deleted', note);
        },
      }),
  };
}
