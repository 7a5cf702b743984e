import type { Appointment } from './appointment';
import { addDays, type LocalDate } from './date';
import { getDate, getMinuteOfDay, MINUTES_PER_DAY, replaceDate } from './date-time';
import type { TimeRange } from './time-range';

/** The time that an appointment occupies. */
export type TimeSpan = Pick<Appointment, 'start' | 'durationMin'>;

/** Measures from midnight of the start date, so `endMin` can exceed 1440. */
export function convertSpanToRange(span: TimeSpan): TimeRange {
  const startMin = getMinuteOfDay(span.start);
  return { startMin, endMin: startMin + span.durationMin };
}

/** Returns a span with the same time of day and duration on each of `dates`. */
export function repeatSpan({ start, durationMin }: TimeSpan, dates: LocalDate[]): TimeSpan[] {
  return dates.map((date) => ({ start: replaceDate(start, date), durationMin }));
}

/** Returns the part of `span` on its start date and, if it passes midnight, on the next date. */
export function splitSpanByDate(span: TimeSpan): (TimeRange & { date: LocalDate })[] {
  const date = getDate(span.start);
  const { startMin, endMin } = convertSpanToRange(span);
  if (endMin <= MINUTES_PER_DAY) return [{ date, startMin, endMin }];
  return [
    { date, startMin, endMin: MINUTES_PER_DAY },
    { date: addDays(date, 1), startMin: 0, endMin: endMin - MINUTES_PER_DAY },
  ];
}
