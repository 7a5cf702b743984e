import {
  deleteOverrides,
  replaceOverrides,
  upsertScheduleTemplates,
} from '@/database/schedule.repository';
import type { DateRange } from '@/domain/date';
import { extractWorkingHours, type WorkingHours } from '@/domain/schedule';
import type { OverridePeriod } from '@/domain/schedule-override';

import { runEdit, type ServiceContext } from './service-context';

export interface WeeklyHoursInput {
  weekdays: number[];
  hours: WorkingHours;
}

export function saveWeeklyHours(
  context: ServiceContext,
  { weekdays, hours }: WeeklyHoursInput,
): Promise<void> {
  return runEdit(context, (transaction) =>
    upsertScheduleTemplates(transaction, weekdays, extractWorkingHours(hours)),
  );
}

/** `previousRange` is the range that the period had before this edit, if it existed. */
export function saveOverridePeriod(
  context: ServiceContext,
  { range, hours }: OverridePeriod,
  previousRange?: DateRange,
): Promise<void> {
  return runEdit(context, async (transaction) => {
    if (previousRange) await deleteOverrides(transaction, previousRange);
    await replaceOverrides(transaction, range, extractWorkingHours(hours));
  });
}

export function removeOverridePeriod(context: ServiceContext, range: DateRange): Promise<void> {
  return runEdit(context, (transaction) => deleteOverrides(transaction, range));
}
