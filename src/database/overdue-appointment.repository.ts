import { and, count, eq, lt, lte, or, type SQL } from 'drizzle-orm';

import { MAX_APPOINTMENT_DURATION_MIN } from '@/domain/appointment';
import type { AppointmentDetails } from '@/domain/appointment-details';
import { addMinutes, type LocalDateTime } from '@/domain/date-time';

import { selectAppointmentDetails } from './appointment-details.repository';
import type { Reader } from './database';
import { addMinutesInSql } from './date-time-sql';
import type { Page } from './page';
import { appointments } from './schema/appointments';

/** Matches the appointments that have ended and are still scheduled. */
function createOverdueCondition(now: LocalDateTime): SQL | undefined {
  return and(
    eq(appointments.status, 'scheduled'),
    lt(appointments.start, now),
    // The index alone answers the first alternative, so only the latest rows compute their end.
    or(
      lte(appointments.start, addMinutes(now, -MAX_APPOINTMENT_DURATION_MIN)),
      lte(addMinutesInSql(appointments.start, appointments.durationMin), now),
    ),
  );
}

export async function countOverdueAppointments(
  reader: Reader,
  now: LocalDateTime,
): Promise<number> {
  const [row] = await reader
    .select({ overdueCount: count() })
    .from(appointments)
    .where(createOverdueCondition(now));
  return row?.overdueCount ?? 0;
}

export function listOverdueAppointments(
  reader: Reader,
  now: LocalDateTime,
  page: Page,
): Promise<AppointmentDetails[]> {
  return selectAppointmentDetails(reader, {
    condition: createOverdueCondition(now),
    sortOrder: 'newestFirst',
    page,
  });
}
