import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { formatISO } from 'date-fns/formatISO';
import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

/** Returns the engine's current UTC offset, such as "+05:30" or "Z". */
function getEngineOffset(): string {
  return formatISO(new Date(), { representation: 'time' }).slice('HH:mm:ss'.length);
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone() {
    // Hermes caches the time zone at launch; expo-localization reads it on every call.
    const { timeZone } = getCalendars()[0];
    // Hermes does not know every zone name that iOS reports, and each date conversion would throw.
    return timeZone === null || Number.isNaN(getTimezoneOffset(timeZone))
      ? getEngineOffset()
      : timeZone;
  },
};
