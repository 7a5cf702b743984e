import { convertToLocalDateTime } from '@/domain/date-time';

import { useFormatter } from './use-environment';
import { useServiceContext } from './use-service-context';

/** Returns a function that formats a UTC instant inside a sentence: "today, 11:02", "Tue 5 Jan, 09:15". */
export function useInstantFormatter(): (instant: string) => string {
  const { clock } = useServiceContext();
  const { formatDateTime } = useFormatter();
  return (instant) =>
    formatDateTime(convertToLocalDateTime(new Date(instant), clock.getTimeZone())).replace(
      /^(Yesterday|Today|Tomorrow)/,
      (dayName) => dayName.toLowerCase(),
    );
}
