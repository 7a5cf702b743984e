import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { LocalDateTime } from '@/domain/date-time';

/** The SQL equivalent of `addMinutes`. */
export function addMinutesInSql(dateTime: SQLWrapper, minuteCount: SQLWrapper): SQL<LocalDateTime> {
  return sql`strftime('%Y-%m-%dT%H:%M', ${dateTime}, (${minuteCount}) || ' minutes')`;
}

/** Counts the days from a fixed date to the date of `dateTime`, which may also be a date. */
export function getDayNumberInSql(dateTime: SQLWrapper | LocalDateTime): SQL<number> {
  return sql`cast(julianday(substr(${dateTime}, 1, 10)) as integer)`;
}
