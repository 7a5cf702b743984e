import { and, eq, gte, inArray, max, sql, type SQL } from 'drizzle-orm';

import { DELETED_CLIENT_NAME } from '@/domain/client';
import type { LocalDate } from '@/domain/date';
import type { LocalDateTime } from '@/domain/date-time';
import { calculateMedianIntervalDays } from '@/domain/rebooking';

import { appointments } from './schema/appointments';
import { clients } from './schema/clients';

// Each expression refers to the `clients` row of the query that uses it. In a query on one table,
// Drizzle drops the table name from a column that stands directly in a selected `sql` template, so
// the correlated conditions are built with `eq` and `and`.

export const isCompletedForClient = and(
  eq(appointments.clientId, clients.id),
  eq(appointments.status, 'completed'),
);

/** Start of the client's latest completed appointment. */
export const lastAppointmentStart = sql<LocalDateTime | null>`(
  select ${max(appointments.start)} from ${appointments} where ${isCompletedForClient}
)`;

/** 1 for January through 12 for December. */
export const birthdayMonth = sql`cast(substr(${clients.birthday}, -5, 2) as integer)`;

/** The name to show on a record that can belong to a deleted client. */
export const visibleClientName = sql<string>`iif(${clients.deleted}, ${DELETED_CLIENT_NAME}, ${clients.name})`;

/** Selects an `AppointmentClient`, which hides the details of a deleted client. */
export const visibleClientColumns = {
  id: clients.id,
  name: visibleClientName,
  phone: sql<string | null>`iif(${clients.deleted}, null, ${clients.phone})`,
  alert: sql<string>`iif(${clients.deleted}, '', ${clients.alert})`,
  channel: clients.channel,
  deleted: clients.deleted,
};

/** True when the client has an appointment scheduled on or after `today`. */
export function createHasUpcomingCondition(today: LocalDate): SQL {
  const isUpcoming = and(eq(appointments.status, 'scheduled'), gte(appointments.start, today));
  // The subquery is not correlated, so SQLite runs it once instead of once for each client.
  return inArray(
    clients.id,
    sql`(select ${appointments.clientId} from ${appointments} where ${isUpcoming})`,
  );
}

/** Decodes a JSON array with the day numbers of a client's completed appointments. */
export function decodeMedianIntervalDays(dayNumbersJson: string): number | null {
  return calculateMedianIntervalDays(JSON.parse(dayNumbersJson));
}
