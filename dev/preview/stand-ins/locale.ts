import { countries } from 'countries-list';

import { getDeviceLocale } from '@/core/device/locale.adapter';
import { DAYS_PER_WEEK } from '@/domain/date';
import type { DeviceLocale } from '@/domain/locale';

/** `firstDay` is 1 for Monday through 7 for Sunday. Not every browser has `getWeekInfo`. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Adds the fields that expo-localization does not provide in a browser. */
export function getBrowserLocale(): DeviceLocale {
  const locale = getDeviceLocale();
  const intlLocale: LocaleWithWeekInfo = new Intl.Locale(locale.languageTag).maximize();
  const country = Object.entries(countries).find(([code]) => code === intlLocale.region)?.[1];
  const hourFormat = new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' });
  return {
    ...locale,
    regionCode: intlLocale.region ?? null,
    currencyCode: country?.currency[0] ?? null,
    uses24HourClock: !hourFormat.resolvedOptions().hour12,
    firstWeekday: (intlLocale.getWeekInfo?.().firstDay ?? 1) % DAYS_PER_WEEK,
  };
}
