import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

import { addDays, type LocalDate } from './date';

/** A wall-clock time without a time zone, `YYYY-MM-DDTHH:mm`. String order is chronological order. */
export type LocalDateTime = string;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

/** A UTC instant in ISO 8601 format. */
export const instantSchema = z.iso.datetime();

export function getDate(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getMinuteOfDay(dateTime: LocalDateTime): number {
  return Number(dateTime.slice(11, 13)) * MINUTES_PER_HOUR + Number(dateTime.slice(14, 16));
}

/** Formats as `HH:mm`. A `minuteOfDay` of 1440 or more wraps into the next day. */
export function formatIsoTime(minuteOfDay: number): string {
  const hours = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = minuteOfDay % MINUTES_PER_HOUR;
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

/** A `minuteOfDay` outside 0–1439 carries into an earlier or later date. */
export function createDateTime(date: LocalDate, minuteOfDay: number): LocalDateTime {
  const dayOffset = Math.floor(minuteOfDay / MINUTES_PER_DAY);
  return `${addDays(date, dayOffset)}T${formatIsoTime(minuteOfDay - dayOffset * MINUTES_PER_DAY)}`;
}

/** Returns the same time of day on `date`. */
export function replaceDate(dateTime: LocalDateTime, date: LocalDate): LocalDateTime {
  return createDateTime(date, getMinuteOfDay(dateTime));
}

/** Adds wall-clock minutes; clock changes are ignored. */
export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return createDateTime(getDate(dateTime), getMinuteOfDay(dateTime) + minuteCount);
}

export function convertToLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  // `formatInTimeZone` would import every module of date-fns at start-up.
  return lightFormat(toZonedTime(instant, timeZone), "yyyy-MM-dd'T'HH:mm");
}

export function convertToInstant(dateTime: LocalDateTime, timeZone: string): Date {
  return fromZonedTime(dateTime, timeZone);
}
