import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar date without a time zone, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** Half-open: `startDate` is included and `endDate` is not. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const DAYS_PER_WEEK = 7;

export const localDateSchema = z.iso.date();

/** Reads the calendar date of `date` in the JavaScript engine's time zone. */
function convertToLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return convertToLocalDate(addDaysToDate(parseISO(date), dayCount));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return convertToLocalDate(addMonthsToDate(parseISO(date), monthCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return parseISO(date).getDay();
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

/** Returns 1 for January through 12 for December. */
export function getMonth(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function createDateRange(startDate: LocalDate, dayCount: number): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount) };
}

export function getLastDate(range: DateRange): LocalDate {
  return addDays(range.endDate, -1);
}

export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return createDateRange(addDays(date, -dayIndex), DAYS_PER_WEEK);
}

export function getMonthRange(date: LocalDate): DateRange {
  const startDate = `${date.slice(0, 7)}-01`;
  return { startDate, endDate: addMonths(startDate, 1) };
}

export function listDates(range: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  return Array.from({ length: dayCount }, (_, index) => addDays(range.startDate, index));
}

/** Lists the seven weekday numbers in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}
