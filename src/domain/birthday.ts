import { z } from 'zod';

import { addMonths, getYear, localDateSchema, type LocalDate } from './date';

/** `YYYY-MM-DD`, or `--MM-DD` when the year is unknown. */
export type Birthday = string;

export interface BirthdayParts {
  year: number | null;
  /** 1 for January through 12 for December. */
  month: number;
  day: number;
}

/** Replaces an unknown year, so that 29 February is a valid date. */
const LEAP_YEAR = 2000;

export const birthdaySchema = z
  .string()
  .refine((birthday) => localDateSchema.safeParse(convertBirthdayToDate(birthday)).success);

/** Returns the date of birth, in a leap year when the year is unknown. */
export function convertBirthdayToDate(birthday: Birthday): LocalDate {
  return birthday.replace(/^-/, String(LEAP_YEAR));
}

/** Returns null when the parts do not form a calendar date. */
export function createBirthday({ year, month, day }: BirthdayParts): Birthday | null {
  const birthday = `${year ?? '-'}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return birthdaySchema.safeParse(birthday).success ? birthday : null;
}

export function getBirthdayParts(birthday: Birthday): BirthdayParts {
  return {
    year: birthday.startsWith('-') ? null : getYear(birthday),
    month: Number(birthday.slice(-5, -3)),
    day: Number(birthday.slice(-2)),
  };
}

/** Returns the first anniversary on or after `today`. In a common year, 29 February is the 28th. */
export function getNextBirthdayDate(birthday: Birthday, today: LocalDate): LocalDate {
  const leapYearDate = `${LEAP_YEAR}${birthday.slice(-6)}`;
  const monthCount = (getYear(today) - LEAP_YEAR) * 12;
  const dateThisYear = addMonths(leapYearDate, monthCount);
  return dateThisYear >= today ? dateThisYear : addMonths(leapYearDate, monthCount + 12);
}
