import { z } from 'zod';

import {
  addDays,
  countDaysBetween,
  createDateRange,
  localDateSchema,
  type DateRange,
} from './date';
import {
  extractWorkingHours,
  listWorkingRanges,
  workingHoursSchema,
  type ScheduleOverride,
  type WorkingHours,
} from './schedule';

/** Consecutive dates that share the same override. */
export interface OverridePeriod {
  range: DateRange;
  hours: WorkingHours;
}

const MAX_PERIOD_DAYS = 366;

/** The form shows an inclusive `lastDate`. */
export const overrideFormSchema = z
  .object({ firstDate: localDateSchema, lastDate: localDateSchema, hours: workingHoursSchema })
  .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
    path: ['lastDate'],
    message: "The last day can't be before the first",
  })
  .refine(({ firstDate, lastDate }) => countDaysBetween(firstDate, lastDate) < MAX_PERIOD_DAYS, {
    path: ['lastDate'],
    message: 'Choose one year or less',
  })
  .transform(({ firstDate, lastDate, hours }): OverridePeriod => ({
    range: { startDate: firstDate, endDate: addDays(lastDate, 1) },
    hours,
  }));

function haveSameWorkingRanges(first: WorkingHours, second: WorkingHours): boolean {
  return JSON.stringify(listWorkingRanges(first)) === JSON.stringify(listWorkingRanges(second));
}

/** `overrides` must be in date order. */
export function groupOverrides(overrides: ScheduleOverride[]): OverridePeriod[] {
  const periods: OverridePeriod[] = [];
  for (const override of overrides) {
    const period = periods.at(-1);
    if (period?.range.endDate === override.date && haveSameWorkingRanges(period.hours, override)) {
      period.range.endDate = addDays(override.date, 1);
    } else {
      periods.push({
        range: createDateRange(override.date, 1),
        hours: extractWorkingHours(override),
      });
    }
  }
  return periods;
}
