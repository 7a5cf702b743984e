import type { UseQueryResult } from '@tanstack/react-query';

import { findAppointment, findLatestAppointment } from '@/database/appointment-details.repository';
import { findSeriesPosition } from '@/database/series.repository';
import type { AppointmentDetails } from '@/domain/appointment-details';
import type { SeriesPosition } from '@/domain/series';
import { useDatabaseQuery } from '@/hooks/use-database-query';

export interface AppointmentRecord {
  appointment: AppointmentDetails;
  seriesPosition: SeriesPosition | null;
  /** The client's last completed appointment before this one. */
  previousAppointment: AppointmentDetails | null;
}

/** The data is null when the appointment does not exist. */
export function useAppointment(appointmentId: string): UseQueryResult<AppointmentRecord | null> {
  return useDatabaseQuery(['appointment', appointmentId], async (reader) => {
    const appointment = await findAppointment(reader, appointmentId);
    if (!appointment) return null;
    return {
      appointment,
      seriesPosition: await findSeriesPosition(reader, appointment),
      previousAppointment: await findLatestAppointment(reader, {
        clientId: appointment.clientId,
        status: 'completed',
        beforeStart: appointment.start,
      }),
    };
  });
}
