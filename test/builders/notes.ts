import { createNoteInput, type NoteInput } from '@/domain/note-form';
import { saveNote } from '@/services/note.service';
import type { ServiceContext } from '@/services/service-context';

/** Defaults to an open note without a due time. Resolves to its id. */
export function seedNote(
  context: ServiceContext,
  changes: Partial<NoteInput> = {},
): Promise<string> {
  return saveNote(context, { ...createNoteInput(null), title: 'Buy foils', ...changes });
}

/** Defaults to a note that is due at 14:00 today, with a reminder at 13:45. */
export function seedNoteWithReminder(
  context: ServiceContext,
  changes: Partial<NoteInput> = {},
): Promise<string> {
  return seedNote(context, {
    dueAt: '2027-01-12T14:00',
    remind: true,
    reminderMin: 15,
    ...changes,
  });
}
