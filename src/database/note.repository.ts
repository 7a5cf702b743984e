import { and, count, desc, eq, gte, lt, sql } from 'drizzle-orm';

import { addDays, type LocalDate } from '@/domain/date';
import type { Note } from '@/domain/note';

import type { Reader, Transaction } from './database';
import type { Page } from './page';
import { notes } from './schema/notes';

export async function findNote(reader: Reader, noteId: string): Promise<Note | null> {
  const [note] = await reader.select().from(notes).where(eq(notes.id, noteId));
  return note ?? null;
}

/** Lists the notes that are due on `date` and not done. */
export function listNotesDueOn(reader: Reader, date: LocalDate): Promise<Note[]> {
  return reader
    .select()
    .from(notes)
    .where(and(eq(notes.done, false), gte(notes.dueAt, date), lt(notes.dueAt, addDays(date, 1))))
    .orderBy(notes.dueAt);
}

/** Orders by due time. Undated notes come last, the most recently changed first. */
export function listOpenNotes(reader: Reader, page: Page): Promise<Note[]> {
  return reader
    .select()
    .from(notes)
    .where(eq(notes.done, false))
    .orderBy(sql`${notes.dueAt} nulls last`, desc(notes.updatedAt), notes.id)
    .limit(page.limit)
    .offset(page.offset);
}

export function listDoneNotes(reader: Reader, page: Page): Promise<Note[]> {
  return reader
    .select()
    .from(notes)
    .where(eq(notes.done, true))
    .orderBy(desc(notes.updatedAt), desc(notes.dueAt), notes.id)
    .limit(page.limit)
    .offset(page.offset);
}

export async function countOpenNotes(reader: Reader): Promise<number> {
  const [row] = await reader
    .select({ noteCount: count() })
    .from(notes)
    .where(eq(notes.done, false));
  return row?.noteCount ?? 0;
}

export async function upsertNote(transaction: Transaction, note: Note): Promise<void> {
  await transaction.insert(notes).values(note).onConflictDoUpdate({ target: notes.id, set: note });
}

export async function updateNote(
  transaction: Transaction,
  noteId: string,
  changes: Partial<Note>,
): Promise<void> {
  await transaction.update(notes).set(changes).where(eq(notes.id, noteId));
}

export async function deleteNoteRow(transaction: Transaction, noteId: string): Promise<void> {
  await transaction.delete(notes).where(eq(notes.id, noteId));
}
