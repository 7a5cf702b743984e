import { addDays, type LocalDate } from '@/domain/date';
import type { Note } from '@/domain/note';

import { createTimestamp } from './timestamp';

type NoteFields = Pick<Note, 'title' | 'body' | 'dueAt'> & Partial<Pick<Note, 'remind' | 'done'>>;

const DONE_NOTE_INTERVAL_DAYS = 30;

/** Open notes that are overdue, due today, upcoming and undated, and one done note a month. */
export function createNotes(today: LocalDate, historyDayCount: number): Note[] {
  const notes: NoteFields[] = [
    {
      title: 'Renew insurance',
      body: 'Policy ends this month',
      dueAt: `${addDays(today, -1)}T17:00`,
    },
    {
      title: 'Buy foils',
      body: 'Two rolls, and gloves in medium',
      dueAt: `${today}T13:30`,
      remind: true,
    },
    { title: 'Gym', body: 'Evening class', dueAt: `${today}T19:30` },
    {
      title: 'Sharpen scissors',
      body: 'Drop off before work',
      dueAt: `${addDays(today, 3)}T08:15`,
      remind: true,
    },
    { title: 'New price list', body: 'Raise colour by £5?', dueAt: null },
  ];
  for (let ageDays = 5; ageDays <= historyDayCount; ageDays += DONE_NOTE_INTERVAL_DAYS) {
    notes.push({
      title: 'Order colour',
      body: '5N, 6N and 20 vol developer',
      dueAt: `${addDays(today, -ageDays)}T13:15`,
      done: true,
    });
  }

  return notes.map((fields, index) => ({
    id: `note-${index}`,
    remind: false,
    reminderMin: 15,
    done: false,
    updatedAt: createTimestamp(today),
    ...fields,
  }));
}
