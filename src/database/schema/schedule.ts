import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TimeRange } from '@/domain/time-range';

const workingHoursColumns = {
  isWorkday: integer({ mode: 'boolean' }).notNull(),
  startMin: integer().notNull(),
  endMin: integer().notNull(),
  breaks: text({ mode: 'json' }).$type<TimeRange[]>().notNull(),
};

const workingHoursCondition = sql`start_min >= 0 and start_min < end_min and end_min <= 1440`;

/** A weekday without a row has the hours of `createDefaultTemplate`. */
export const scheduleTemplates = sqliteTable(
  'schedule_templates',
  { weekday: integer().primaryKey(), ...workingHoursColumns },
  () => [
    check('schedule_templates_weekday_check', sql`weekday between 0 and 6`),
    check('schedule_templates_hours_check', workingHoursCondition),
  ],
);

export const scheduleOverrides = sqliteTable(
  'schedule_overrides',
  { date: text().primaryKey(), ...workingHoursColumns },
  () => [check('schedule_overrides_hours_check', workingHoursCondition)],
);
