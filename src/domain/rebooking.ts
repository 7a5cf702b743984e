import { addDays, DAYS_PER_WEEK, type LocalDate } from './date';
import { formatCount } from './text';

/** The interval that is assumed for a client with fewer than two completed appointments. */
export const DEFAULT_INTERVAL_DAYS = 28;

/**
 * Returns the median number of days between completed appointments, or null when there is no
 * interval. `dayNumbers` count days from any fixed date; appointments on one day count once.
 */
export function calculateMedianIntervalDays(dayNumbers: number[]): number | null {
  const sortedDays = [...new Set(dayNumbers)].sort((first, second) => first - second);
  const intervals = sortedDays
    .slice(1)
    .map((day, index) => day - (sortedDays[index] ?? day))
    .sort((first, second) => first - second);
  const lowerMedian = intervals[Math.ceil(intervals.length / 2) - 1];
  const upperMedian = intervals[Math.floor(intervals.length / 2)];
  if (lowerMedian === undefined || upperMedian === undefined) return null;
  return Math.round((lowerMedian + upperMedian) / 2);
}

/** Returns the date on which a client who came on `lastDate` would usually return. */
export function getRebookingDate(
  lastDate: LocalDate,
  medianIntervalDays: number | null,
): LocalDate {
  return addDays(lastDate, medianIntervalDays ?? DEFAULT_INTERVAL_DAYS);
}

/** Applies to a client without an upcoming appointment. */
export function isRebookingDue(
  lastDate: LocalDate,
  medianIntervalDays: number | null,
  today: LocalDate,
): boolean {
  return today > getRebookingDate(lastDate, medianIntervalDays);
}

/** "5 days", "1 week" or, from two weeks on, the nearest number of weeks. */
export function formatIntervalDays(intervalDays: number): string {
  const isCountedInDays = intervalDays < 2 * DAYS_PER_WEEK && intervalDays !== DAYS_PER_WEEK;
  return isCountedInDays
    ? formatCount(intervalDays, 'day')
    : formatCount(Math.round(intervalDays / DAYS_PER_WEEK), 'week');
}
