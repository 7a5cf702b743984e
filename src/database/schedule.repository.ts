import { and, gte, lt, type SQL } from 'drizzle-orm';

import { listDates, type DateRange, type LocalDate } from '@/domain/date';
import type {
  ScheduleOverride,
  ScheduleTemplate,
  WorkingHours,
  WorkSchedule,
} from '@/domain/schedule';

import type { Reader, Transaction } from './database';
import { insertRows } from './insert-rows';
import { scheduleOverrides, scheduleTemplates } from './schema/schedule';

function createOverrideCondition(range: DateRange): SQL | undefined {
  return and(
    gte(scheduleOverrides.date, range.startDate),
    lt(scheduleOverrides.date, range.endDate),
  );
}

/** Lists the weekdays that the user has changed; `getTemplate` supplies the others. */
export function listScheduleTemplates(reader: Reader): Promise<ScheduleTemplate[]> {
  return reader.select().from(scheduleTemplates);
}

export function listOverridesFrom(
  reader: Reader,
  startDate: LocalDate,
): Promise<ScheduleOverride[]> {
  return reader
    .select()
    .from(scheduleOverrides)
    .where(gte(scheduleOverrides.date, startDate))
    .orderBy(scheduleOverrides.date);
}

export async function getWorkSchedule(reader: Reader, range: DateRange): Promise<WorkSchedule> {
  const [templates, overrides] = await Promise.all([
    listScheduleTemplates(reader),
    reader.select().from(scheduleOverrides).where(createOverrideCondition(range)),
  ]);
  return { templates, overrides };
}

export async function upsertScheduleTemplates(
  transaction: Transaction,
  weekdays: number[],
  hours: WorkingHours,
): Promise<void> {
  await transaction
    .insert(scheduleTemplates)
    .values(weekdays.map((weekday) => ({ ...hours, weekday })))
    .onConflictDoUpdate({ target: scheduleTemplates.weekday, set: hours });
}

export async function deleteOverrides(transaction: Transaction, range: DateRange): Promise<void> {
  await transaction.delete(scheduleOverrides).where(createOverrideCondition(range));
}

export async function replaceOverrides(
  transaction: Transaction,
  range: DateRange,
  hours: WorkingHours,
): Promise<void> {
  await deleteOverrides(transaction, range);
  await insertRows(
    transaction,
    scheduleOverrides,
    listDates(range).map((date) => ({ ...hours, date })),
  );
}
