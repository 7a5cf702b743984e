import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo, useState } from 'react';

import { convertToLocalDateTime, type LocalDateTime } from '@/domain/date-time';

import { useForegroundEffect } from './use-foreground-effect';
import { useServiceContext } from './use-service-context';

/** Returns the wall-clock time, updated each minute and on return to the foreground. */
export function useNow(): LocalDateTime {
  const { clock } = useServiceContext();
  const [instant, setInstant] = useState(() => clock.getNow());

  useForegroundEffect(() => setInstant(clock.getNow()));

  useEffect(() => {
    const delayMs = millisecondsInMinute - (instant.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setInstant(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, instant]);

  return useMemo(() => convertToLocalDateTime(instant, clock.getTimeZone()), [clock, instant]);
}
