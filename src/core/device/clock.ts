import { convertToLocalDateTime, type LocalDateTime } from '@/domain/date-time';

export interface Clock {
  getNow(): Date;
  /** Returns the device's current time zone: an IANA name such as `Europe/London`, or an offset. */
  getTimeZone(): string;
}

export function getLocalNow(clock: Clock): LocalDateTime {
  return convertToLocalDateTime(clock.getNow(), clock.getTimeZone());
}

/** Returns the current UTC instant in ISO 8601 format. */
export function getTimestamp(clock: Clock): string {
  return clock.getNow().toISOString();
}
