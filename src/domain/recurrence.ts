import { z } from 'zod';

import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  localDateSchema,
  type LocalDate,
} from './date';
import { formatCount, idSchema } from './text';

export const RECURRENCE_UNITS = ['week', 'month'] as const;
export const MAX_RECURRENCE_INTERVAL = 12;
export const MAX_OCCURRENCE_COUNT = 104;
export const DEFAULT_OCCURRENCE_COUNT = 8;

const MEAN_DAYS_PER_MONTH = 30.44;

/** An occurrence that was moved up to this many days earlier still stands for its original date. */
const MAX_OCCURRENCE_SHIFT_DAYS = 3;

export const appointmentSeriesSchema = z.object({
  id: idSchema,
  /** The date from which every occurrence is counted. */
  firstDate: localDateSchema,
  unit: z.enum(RECURRENCE_UNITS),
  interval: z.int().min(1).max(MAX_RECURRENCE_INTERVAL),
});

export type AppointmentSeries = z.infer<typeof appointmentSeriesSchema>;

export type RecurrenceFrequency = Pick<AppointmentSeries, 'unit' | 'interval'>;

/** `untilDate` is inclusive. */
export type RecurrenceRule = RecurrenceFrequency &
  ({ occurrenceCount: number } | { untilDate: string });

/** Counts from `firstDate`, so a monthly series from 31 January returns to the 31st in March. */
export function getOccurrenceDate(
  firstDate: LocalDate,
  { unit, interval }: RecurrenceFrequency,
  index: number,
): LocalDate {
  return unit === 'week'
    ? addDays(firstDate, index * interval * DAYS_PER_WEEK)
    : addMonths(firstDate, index * interval);
}

/** Returns the index of the occurrence that `date` stands for, even if it was moved a few days. */
export function getNearestOccurrenceIndex(series: AppointmentSeries, date: LocalDate): number {
  const unitDays = series.unit === 'week' ? DAYS_PER_WEEK : MEAN_DAYS_PER_MONTH;
  return Math.round(countDaysBetween(series.firstDate, date) / (unitDays * series.interval));
}

/** Lists the dates of a series, `firstDate` included, up to `MAX_OCCURRENCE_COUNT`. */
export function listOccurrenceDates(firstDate: string, rule: RecurrenceRule): string[] {
  const dates = Array.from({ length: MAX_OCCURRENCE_COUNT }, (_, index) =>
    getOccurrenceDate(firstDate, rule, index),
  );
  return 'untilDate' in rule
    ? dates.filter((date) => date <= rule.untilDate)
    : dates.slice(0, rule.occurrenceCount);
}

/** Lists the `occurrenceCount` dates that continue `series` after its appointment on `lastDate`. */
export function listExtensionDates(
  series: AppointmentSeries,
  lastDate: LocalDate,
  occurrenceCount: number,
): LocalDate[] {
  const cutoffDate = addDays(lastDate, MAX_OCCURRENCE_SHIFT_DAYS);
  const dates = [];
  for (let index = 0; dates.length < occurrenceCount; index += 1) {
    const date = getOccurrenceDate(series.firstDate, series, index);
    if (date > cutoffDate) dates.push(date);
  }
  return dates;
}

/** "Every week", "Every 3 weeks" or "Every month". */
export function formatFrequency({ unit, interval }: RecurrenceFrequency): string {
  return `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
}
