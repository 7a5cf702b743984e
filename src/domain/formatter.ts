import { convertBirthdayToDate, getBirthdayParts, type Birthday } from './birthday';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getLastDate,
  getYear,
  type DateRange,
  type LocalDate,
} from './date';
import {
  formatIsoTime,
  getDate,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
  type LocalDateTime,
} from './date-time';
import type { DeviceLocale } from './locale';
import { formatPhone } from './phone';
import type { Settings } from './settings';
import type { TimeRange } from './time-range';

const DATE_STYLES = {
  /** 12 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 12 Jan */
  shortDayMonth: { day: 'numeric', month: 'short' },
  /** Tuesday 12 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tue 12 Jan */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** A Sunday and the first day of a year, from which weekday and month names are counted. */
const REFERENCE_DATE = '2023-01-01';

/** Formats values for display, following the device's locale and the user's settings. */
export interface Formatter {
  currencySymbol: string;
  /** Shows a fraction only when there is one. `amount` is in hundredths and can be negative. */
  formatMoney: (amount: number) => string;
  /** Adds the year when `date` is outside the current year. */
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Like `formatDate`, but names yesterday, today and tomorrow. */
  formatRelativeDate: (date: LocalDate, style: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
  /** "Today, 10:00" or "Tue 23 Feb, 10:00". */
  formatDateTime: (dateTime: LocalDateTime) => string;
  formatTime: (minuteOfDay: number) => string;
  formatTimeRange: (range: TimeRange) => string;
  /** `weekday` is 0 for Sunday. */
  formatWeekday: (weekday: number, width: 'long' | 'short') => string;
  /** `month` is 1 for January. */
  formatMonth: (month: number) => string;
  formatBirthday: (birthday: Birthday) => string;
  formatPhone: (e164Phone: string) => string;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function formatTwelveHourTime(minuteOfDay: number): string {
  const hours = Math.floor(minuteOfDay / MINUTES_PER_HOUR) % 24;
  return `${hours % 12 || 12}${formatIsoTime(minuteOfDay).slice(2)} ${hours < 12 ? 'AM' : 'PM'}`;
}

function createMoneyFormat(
  languageTag: string,
  currency: string,
  fractionDigits: number,
): Intl.NumberFormat {
  return new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function createFormatter(
  locale: DeviceLocale,
  settings: Settings,
  today: LocalDate,
): Formatter {
  const wholeMoneyFormat = createMoneyFormat(locale.languageTag, settings.currency, 0);
  const fractionalMoneyFormat = createMoneyFormat(locale.languageTag, settings.currency, 2);
  const formatTime = locale.uses24HourClock ? formatIsoTime : formatTwelveHourTime;
  // Constructing an Intl format is slow on Hermes, so each one is reused.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatDateFields(date: LocalDate, fields: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(fields);
    // `new Date` parses a date without a time as midnight UTC.
    const dateFormat =
      dateFormats.get(key) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...fields,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    dateFormats.set(key, dateFormat);
    return dateFormat.format(new Date(date));
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    const fields = DATE_STYLES[style];
    return formatDateFields(
      date,
      getYear(date) === getYear(today) ? fields : { ...fields, year: 'numeric' },
    );
  }

  function formatRelativeDate(date: LocalDate, style: DateStyle): string {
    return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, style);
  }

  return {
    currencySymbol: wholeMoneyFormat.format(0).replace(/[\p{Nd}\s]/gu, ''),
    formatMoney: (amount) =>
      (amount % 100 === 0 ? wholeMoneyFormat : fractionalMoneyFormat).format(amount / 100),
    formatDate,
    formatRelativeDate,
    formatDateRange(range) {
      const lastDate = getLastDate(range);
      if (lastDate === range.startDate) return formatDate(lastDate, 'shortWeekdayDayMonth');
      return `${formatDate(range.startDate, 'shortDayMonth')} – ${formatDate(lastDate, 'shortDayMonth')}`;
    },
    formatDateTime(dateTime) {
      const dateText = formatRelativeDate(getDate(dateTime), 'shortWeekdayDayMonth');
      return `${dateText}, ${formatTime(getMinuteOfDay(dateTime))}`;
    },
    formatTime,
    formatTimeRange: (range) => `${formatTime(range.startMin)}–${formatTime(range.endMin)}`,
    formatWeekday: (weekday, width) =>
      formatDateFields(addDays(REFERENCE_DATE, weekday), { weekday: width }),
    formatMonth: (month) =>
      formatDateFields(addMonths(REFERENCE_DATE, month - 1), { month: 'long' }),
    formatBirthday(birthday) {
      const hasYear = getBirthdayParts(birthday).year !== null;
      const fields = DATE_STYLES.dayMonth;
      return formatDateFields(
        convertBirthdayToDate(birthday),
        hasYear ? { ...fields, year: 'numeric' } : fields,
      );
    },
    formatPhone: (e164Phone) => formatPhone(e164Phone, settings.phoneCountry),
  };
}
