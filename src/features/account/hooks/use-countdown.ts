import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServiceContext } from '@/hooks/use-service-context';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock on each tick, because timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServiceContext();
  const [startMs, setStartMs] = useState(() => clock.getNow().getTime());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.floor(Math.max(0, nowMs - startMs) / millisecondsInSecond);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(clock.getNow().getTime()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCountdown: () => setStartMs(clock.getNow().getTime()),
  };
}
