import { and, count, desc, eq, gte, min, not, notInArray, sql, type SQL } from 'drizzle-orm';

import type { LocalDate } from '@/domain/date';
import { getDate, type LocalDateTime } from '@/domain/date-time';
import { DEFAULT_INTERVAL_DAYS, isRebookingDue } from '@/domain/rebooking';

import {
  createHasUpcomingCondition,
  decodeMedianIntervalDays,
  isCompletedForClient,
  lastAppointmentStart,
} from './client-expressions';
import { clientListColumns, type ClientListItem } from './client-list.repository';
import type { Reader } from './database';
import { getDayNumberInSql } from './date-time-sql';
import type { Page } from './page';
import { appointments } from './schema/appointments';
import { clients } from './schema/clients';

export interface RebookingDueClient extends ClientListItem {
  lastAppointmentStart: LocalDateTime;
}

const hasCompletedAppointment = sql`exists (select 1 from ${appointments} where ${isCompletedForClient})`;

/** Not null, because every query here selects only clients with a completed appointment. */
const lastStart = sql<LocalDateTime>`${lastAppointmentStart}`;

const firstStart = sql`(
  select ${min(appointments.start)} from ${appointments} where ${isCompletedForClient}
)`;

const medianIntervalDays = sql`(
  select json_group_array(${getDayNumberInSql(appointments.start)})
  from ${appointments} where ${isCompletedForClient}
)`.mapWith(decodeMedianIntervalDays);

/** Matches the clients with no appointment scheduled from `today` on. */
function createUnbookedCondition(today: LocalDate): SQL | undefined {
  return and(eq(clients.deleted, false), not(createHasUpcomingCondition(today)));
}

/** Lists the unbooked clients who are still within their median interval. */
async function listNotYetDueIds(reader: Reader, today: LocalDate): Promise<string[]> {
  // No interval exceeds last - first, so a client is due after last + (last - first) + the default
  // at the latest. The median is computed only where `latestDueDay` has not passed.
  const latestDueDay = sql`2 * ${getDayNumberInSql(lastStart)} - ${getDayNumberInSql(firstStart)} + ${DEFAULT_INTERVAL_DAYS}`;
  const recentClients = await reader
    .select({ id: clients.id, lastStart, medianIntervalDays })
    .from(clients)
    .where(and(createUnbookedCondition(today), gte(latestDueDay, getDayNumberInSql(today))));
  return recentClients
    .filter(
      (client) => !isRebookingDue(getDate(client.lastStart), client.medianIntervalDays, today),
    )
    .map((client) => client.id);
}

function createDueCondition(today: LocalDate, notYetDueIds: string[]): SQL | undefined {
  return and(
    createUnbookedCondition(today),
    notInArray(clients.id, notYetDueIds),
    hasCompletedAppointment,
  );
}

/** Counts the clients who are past their median interval and have nothing booked. */
export async function countRebookingDueClients(reader: Reader, today: LocalDate): Promise<number> {
  const notYetDueIds = await listNotYetDueIds(reader, today);
  const [row] = await reader
    .select({ clientCount: count() })
    .from(clients)
    .where(createDueCondition(today, notYetDueIds));
  return row?.clientCount ?? 0;
}

/** Lists the clients that `countRebookingDueClients` counts, last seen first. */
export async function listRebookingDueClients(
  reader: Reader,
  today: LocalDate,
  page: Page,
): Promise<RebookingDueClient[]> {
  const notYetDueIds = await listNotYetDueIds(reader, today);
  return reader
    .select({ ...clientListColumns, lastAppointmentStart: lastStart })
    .from(clients)
    .where(createDueCondition(today, notYetDueIds))
    .orderBy(desc(lastStart), clients.id)
    .limit(page.limit)
    .offset(page.offset);
}
