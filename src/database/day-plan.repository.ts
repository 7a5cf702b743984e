import { and, eq, inArray } from 'drizzle-orm';

import { BOOKED_STATUSES } from '@/domain/appointment';
import { addDays, type DateRange, type LocalDate } from '@/domain/date';
import { createDayPlans, type BookedSpan, type DayPlan } from '@/domain/day-plan';

import { createStartCondition } from './appointment-details.repository';
import { visibleClientName } from './client-expressions';
import type { Reader } from './database';
import { getWorkSchedule } from './schedule.repository';
import { appointments } from './schema/appointments';
import { clients } from './schema/clients';

function listBookedSpans(reader: Reader, range: DateRange): Promise<BookedSpan[]> {
  return reader
    .select({
      id: appointments.id,
      start: appointments.start,
      durationMin: appointments.durationMin,
      clientName: visibleClientName,
    })
    .from(appointments)
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .where(and(inArray(appointments.status, BOOKED_STATUSES), createStartCondition(range)))
    .orderBy(appointments.start);
}

/**
 * Returns a plan for each of `dates`, which must be in ascending order. The appointments in
 * `excludedIds` are left out, so that one that is being moved does not conflict with itself.
 */
export async function listDayPlans(
  reader: Reader,
  dates: LocalDate[],
  excludedIds: string[] = [],
): Promise<DayPlan[]> {
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (firstDate === undefined || lastDate === undefined) return [];

  // An appointment from the day before can continue past midnight.
  const range = { startDate: addDays(firstDate, -1), endDate: addDays(lastDate, 1) };
  const [schedule, spans] = await Promise.all([
    getWorkSchedule(reader, range),
    listBookedSpans(reader, range),
  ]);
  return createDayPlans(
    dates,
    schedule,
    spans.filter((span) => !excludedIds.includes(span.id)),
  );
}
