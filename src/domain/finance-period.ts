import {
  addDays,
  addMonths,
  countDaysBetween,
  createDateRange,
  getLastDate,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from './date';

export type PeriodUnit = 'week' | 'month' | 'custom';

export interface FinancePeriod {
  unit: PeriodUnit;
  range: DateRange;
}

/** Returns the date of `range` that is nearest to `date`. */
export function clampDate(date: LocalDate, range: DateRange): LocalDate {
  if (date < range.startDate) return range.startDate;
  return date < range.endDate ? date : getLastDate(range);
}

/** Selects the week or month that overlaps `period` nearest to `today`. `custom` keeps the range. */
export function changePeriodUnit(
  period: FinancePeriod,
  unit: PeriodUnit,
  today: LocalDate,
  firstWeekday: number,
): FinancePeriod {
  if (unit === 'custom') return { unit, range: period.range };
  const date = clampDate(today, period.range);
  return { unit, range: unit === 'week' ? getWeekRange(date, firstWeekday) : getMonthRange(date) };
}

/** A week or a custom range moves by its own length. */
export function shiftPeriod({ unit, range }: FinancePeriod, direction: -1 | 1): FinancePeriod {
  if (unit === 'month')
    return { unit, range: getMonthRange(addMonths(range.startDate, direction)) };
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  return { unit, range: createDateRange(addDays(range.startDate, direction * dayCount), dayCount) };
}

/** A `firstDate` after the end of `range` gives a range of one day. */
export function replaceFirstDate(range: DateRange, firstDate: LocalDate): DateRange {
  return firstDate < range.endDate
    ? { ...range, startDate: firstDate }
    : createDateRange(firstDate, 1);
}

/** A `lastDate` before the start of `range` gives a range of one day. */
export function replaceLastDate(range: DateRange, lastDate: LocalDate): DateRange {
  return lastDate < range.startDate
    ? createDateRange(lastDate, 1)
    : { ...range, endDate: addDays(lastDate, 1) };
}

/** True for the current week or month before its last day. */
export function isPeriodInProgress({ unit, range }: FinancePeriod, today: LocalDate): boolean {
  return unit !== 'custom' && range.startDate <= today && today < getLastDate(range);
}

/**
 * Returns the previous period. For a period in progress it is cut to the elapsed number of days,
 * because a whole previous period would make every start of a month look like a decline.
 */
export function getComparisonRange(period: FinancePeriod, today: LocalDate): DateRange {
  const { range } = shiftPeriod(period, -1);
  if (!isPeriodInProgress(period, today)) return range;
  const equivalentDate = addDays(range.startDate, countDaysBetween(period.range.startDate, today));
  return replaceLastDate(range, clampDate(equivalentDate, range));
}
