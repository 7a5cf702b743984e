import { convertToLocalDateTime, type LocalDateTime } from '@/domain/date-time';

export interface Clock {
  getNow(): Date;
  /** Returns the device's current IANA time zone, such as `Europe/London`. */
  getTimeZone(): string;
}

export function getLocalNow(clock: Clock): LocalDateTime {
  return convertToLocalDateTime(clock.getNow(), clock.getTimeZone());
}

/** Returns the current UTC instant in ISO 8601 format. */
export function getTimestamp(clock: Clock): string {
  return clock.getNow().toISOString();
}
