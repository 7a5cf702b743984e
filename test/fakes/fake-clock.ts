import type { Clock } from '@/core/device/clock';

export interface FakeClock extends Clock {
  setNow(isoInstant: string): void;
  setTimeZone(timeZone: string): void;
}

/** Starts on Tuesday 12 January 2027 at 11:30 in London and advances only through `setNow`. */
export function createFakeClock(): FakeClock {
  let now = '2027-01-12T11:30:00Z';
  let timeZone = 'Europe/London';

  return {
    getNow: () => new Date(now),
    getTimeZone: () => timeZone,
    setNow(isoInstant) {
      now = isoInstant;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
