import type { LocalDate } from '@/domain/date';

/** Returns midnight UTC on `date`. */
export function createTimestamp(date: LocalDate): string {
  return `${date}T00:00:00.000Z`;
}
