import type { UseQueryResult } from '@tanstack/react-query';

import { listScheduledAppointments } from '@/database/appointment-details.repository';
import type { AppointmentDetails } from '@/domain/appointment-details';
import type { DateRange } from '@/domain/date';

import { useDatabaseQuery } from './use-database-query';

export function useScheduledAppointments(range: DateRange): UseQueryResult<AppointmentDetails[]> {
  return useDatabaseQuery(['scheduledAppointments', range], (reader) =>
    listScheduledAppointments(reader, range),
  );
}
