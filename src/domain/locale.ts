import type { DecimalSeparator } from './decimal';

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
}
