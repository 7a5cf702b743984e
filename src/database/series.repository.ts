import { and, eq, gte, ne } from 'drizzle-orm';

import type { Appointment } from '@/domain/appointment';
import type { LocalDate } from '@/domain/date';
import type { AppointmentSeries } from '@/domain/recurrence';
import type { SeriesPosition } from '@/domain/series';

import { selectAppointmentDetails } from './appointment-details.repository';
import type { Reader, Transaction } from './database';
import { appointments, appointmentSeries } from './schema/appointments';

/** Returns null for an appointment that does not repeat. */
export async function findSeriesPosition(
  reader: Reader,
  { id, seriesId, start }: Appointment,
): Promise<SeriesPosition | null> {
  if (seriesId === null) return null;
  const [series] = await reader
    .select()
    .from(appointmentSeries)
    .where(eq(appointmentSeries.id, seriesId));
  const laterAppointments = await selectAppointmentDetails(reader, {
    condition: and(
      eq(appointments.seriesId, seriesId),
      gte(appointments.start, start),
      ne(appointments.id, id),
    ),
    sortOrder: 'oldestFirst',
  });
  return series ? { series, laterAppointments } : null;
}

export async function insertSeries(
  transaction: Transaction,
  series: AppointmentSeries,
): Promise<void> {
  await transaction.insert(appointmentSeries).values(series);
}

export async function updateSeriesFirstDate(
  transaction: Transaction,
  seriesId: string,
  firstDate: LocalDate,
): Promise<void> {
  await transaction
    .update(appointmentSeries)
    .set({ firstDate })
    .where(eq(appointmentSeries.id, seriesId));
}
