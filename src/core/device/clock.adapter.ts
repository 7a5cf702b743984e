import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  // Hermes caches the time zone at launch; expo-localization reads it on every call. Its type
  // allows null, which neither iOS nor Android returns.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
