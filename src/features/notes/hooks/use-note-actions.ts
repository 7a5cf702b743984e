import * as Haptics from 'expo-haptics';

import type { Note } from '@/domain/note';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { changeNoteDone, deleteNote, restoreNote } from '@/services/note.service';
import { showUndoSnackbar } from '@/store/snackbar.store';

type NoteAction = (
  note: Note,
  callbacks?: { onSuccess?: () => void; onError?: () => void },
) => void;

export interface NoteActions {
  toggleDone: NoteAction;
  removeNote: NoteAction;
}

function offerUndo(message: string, onUndo: () => void): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  showUndoSnackbar(message, onUndo);
}

/** Each action offers Undo. */
export function useNoteActions(): NoteActions {
  const isDoubleTap = useDoubleTapGuard();
  const doneChange = useServiceMutation(changeNoteDone);
  const deletion = useServiceMutation(deleteNote);
  const restoration = useServiceMutation(restoreNote);

  return {
    toggleDone(note, { onSuccess, onError } = {}) {
      if (isDoubleTap()) return onError?.();
      function handleSuccess(): void {
        onSuccess?.();
        offerUndo(note.done ? 'Note reopened' : 'Note done', () => doneChange.mutate(note));
      }
      doneChange.mutate({ id: note.id, done: !note.done }, { onSuccess: handleSuccess, onError });
    },
    removeNote(note, { onSuccess, onError } = {}) {
      function handleSuccess(): void {
        onSuccess?.();
        offerUndo('Note deleted', () => restoration.mutate(note));
      }
      deletion.mutate(note.id, { onSuccess: handleSuccess, onError });
    },
  };
}
