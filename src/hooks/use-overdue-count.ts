import { countOverdueAppointments } from '@/database/overdue-appointment.repository';

import { useDatabaseQuery } from './use-database-query';
import { useNow } from './use-now';

/** Counts the appointments that have ended and are still scheduled; 0 until the count is read. */
export function useOverdueCount(): number {
  const now = useNow();
  const query = useDatabaseQuery(['overdueCount', now], (reader) =>
    countOverdueAppointments(reader, now),
  );
  return query.data ?? 0;
}
