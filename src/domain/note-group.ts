import { getDate, type LocalDateTime } from './date-time';
import type { Note } from './note';

export type NoteGroup = 'overdue' | 'today' | 'upcoming' | 'undated' | 'done';

/** A note becomes overdue in the minute after its due time. */
export function getNoteGroup(
  { done, dueAt }: Pick<Note, 'done' | 'dueAt'>,
  now: LocalDateTime,
): NoteGroup {
  if (done) return 'done';
  if (dueAt === null) return 'undated';
  if (dueAt < now) return 'overdue';
  return getDate(dueAt) === getDate(now) ? 'today' : 'upcoming';
}
