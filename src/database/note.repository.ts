import { and, eq, gte, lt } from 'drizzle-orm';

import { addDays, type LocalDate } from '@/domain/date';
import type { Note } from '@/domain/note';

import type { Reader } from './database';
import { notes } from './schema/notes';

/** Lists the notes that are due on `date` and not done. */
export function listNotesDueOn(reader: Reader, date: LocalDate): Promise<Note[]> {
  return reader
    .select()
    .from(notes)
    .where(and(eq(notes.done, false), gte(notes.dueAt, date), lt(notes.dueAt, addDays(date, 1))))
    .orderBy(notes.dueAt);
}
