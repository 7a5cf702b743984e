import { getTimestamp } from '@/core/device/clock';
import { deleteNoteRow, updateNote, upsertNote } from '@/database/note.repository';
import type { Note } from '@/domain/note';
import type { NoteInput } from '@/domain/note-form';

import { runEdit, type ServiceContext } from './service-context';

/** Creates the note when `noteId` is undefined or deleted. Resolves to the note's id. */
export async function saveNote(
  context: ServiceContext,
  input: NoteInput,
  noteId = context.generateId(),
): Promise<string> {
  const note = { ...input, id: noteId, updatedAt: getTimestamp(context.clock) };
  await runEdit(context, (transaction) => upsertNote(transaction, note));
  return noteId;
}

export function changeNoteDone(
  context: ServiceContext,
  { id, done }: Pick<Note, 'id' | 'done'>,
): Promise<void> {
  const updatedAt = getTimestamp(context.clock);
  return runEdit(context, (transaction) => updateNote(transaction, id, { done, updatedAt }));
}

export function deleteNote(context: ServiceContext, noteId: string): Promise<void> {
  return runEdit(context, (transaction) => deleteNoteRow(transaction, noteId));
}

/** Stores a deleted `note` with its previous `updatedAt`, which keeps its position in the list. */
export function restoreNote(context: ServiceContext, note: Note): Promise<void> {
  return runEdit(context, (transaction) => upsertNote(transaction, note));
}
