import { and, count, eq, gte, type SQL } from 'drizzle-orm';

import type { LocalDateTime } from '@/domain/date-time';

import type { Reader, Transaction } from './database';
import { appointments } from './schema/appointments';

function createUpcomingCondition(clientId: string, now: LocalDateTime): SQL | undefined {
  return and(
    eq(appointments.clientId, clientId),
    eq(appointments.status, 'scheduled'),
    gte(appointments.start, now),
  );
}

export async function countUpcomingAppointments(
  reader: Reader,
  clientId: string,
  now: LocalDateTime,
): Promise<number> {
  const [row] = await reader
    .select({ appointmentCount: count() })
    .from(appointments)
    .where(createUpcomingCondition(clientId, now));
  return row?.appointmentCount ?? 0;
}

export async function cancelUpcomingAppointments(
  transaction: Transaction,
  clientId: string,
  now: LocalDateTime,
  updatedAt: string,
): Promise<void> {
  await transaction
    .update(appointments)
    .set({ status: 'cancelled', updatedAt })
    .where(createUpcomingCondition(clientId, now));
}
