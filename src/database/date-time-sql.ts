import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { LocalDateTime } from '@/domain/date-time';

/** The SQL equivalent of `addMinutes`. */
export function addMinutesInSql(dateTime: SQLWrapper, minuteCount: SQLWrapper): SQL<LocalDateTime> {
  return sql`strftime('%Y-%m-%dT%H:%M', ${dateTime}, (${minuteCount}) || ' minutes')`;
}
