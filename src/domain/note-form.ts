import { z } from 'zod';

import {
  createDateTime,
  getDate,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
  type LocalDateTime,
} from './date-time';
import { roundDownToMultiple } from './integer';
import { noteSchema } from './note';

export const noteFormSchema = noteSchema.omit({ id: true, updatedAt: true });

export type NoteInput = z.infer<typeof noteFormSchema>;

/** `remind` takes effect only when the note has a due time. */
export function createNoteInput(defaultReminderMin: number | null): NoteInput {
  return {
    title: '',
    body: '',
    dueAt: null,
    remind: defaultReminderMin !== null,
    reminderMin: defaultReminderMin ?? 0,
    done: false,
  };
}

/** Returns the first full hour that is more than an hour after `now`. */
export function suggestDueTime(now: LocalDateTime): LocalDateTime {
  const hourStartMin = roundDownToMultiple(getMinuteOfDay(now), MINUTES_PER_HOUR);
  return createDateTime(getDate(now), hourStartMin + 2 * MINUTES_PER_HOUR);
}
