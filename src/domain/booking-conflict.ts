import type { BookedSpan, DayPlan } from './day-plan';
import type { Formatter } from './formatter';
import { listWorkingRanges, type WorkingHours } from './schedule';
import { containsRange, doRangesOverlap, type TimeRange } from './time-range';
import { convertSpanToRange, splitSpanByDate, type TimeSpan } from './time-span';

export type BookingConflict =
  | { type: 'overlap'; appointment: BookedSpan }
  | { type: 'dayOff' }
  | { type: 'outsideHours'; range: TimeRange }
  | { type: 'break'; range: TimeRange };

export interface ConflictingSpan extends TimeSpan {
  conflicts: BookingConflict[];
}

function findScheduleConflict(range: TimeRange, hours: WorkingHours): BookingConflict | undefined {
  if (listWorkingRanges(hours).length === 0) return { type: 'dayOff' };
  if (!containsRange(hours, range)) return { type: 'outsideHours', range: hours };
  const breakRange = hours.breaks.find((candidate) => doRangesOverlap(candidate, range));
  return breakRange && { type: 'break', range: breakRange };
}

/** Lists each appointment that `span` overlaps, then its first conflict with the working hours. */
export function listBookingConflicts(span: TimeSpan, dayPlans: DayPlan[]): BookingConflict[] {
  const overlapsById = new Map<string, BookingConflict>();
  let scheduleConflict: BookingConflict | undefined;

  for (const part of splitSpanByDate(span)) {
    const dayPlan = dayPlans.find(({ date }) => date === part.date);
    if (!dayPlan) continue;
    scheduleConflict ??= findScheduleConflict(part, dayPlan.workingHours);
    for (const { appointment } of dayPlan.bookedRanges.filter((range) =>
      doRangesOverlap(range, part),
    )) {
      overlapsById.set(appointment.id, { type: 'overlap', appointment });
    }
  }
  return [...overlapsById.values(), ...(scheduleConflict ? [scheduleConflict] : [])];
}

export function describeConflict(
  conflict: BookingConflict,
  { formatTimeRange }: Formatter,
): string {
  switch (conflict.type) {
    case 'overlap':
      return `Overlaps ${conflict.appointment.clientName}, ${formatTimeRange(convertSpanToRange(conflict.appointment))}`;
    case 'dayOff':
      return 'Falls on a day off';
    case 'outsideHours':
      return `Outside your working hours, ${formatTimeRange(conflict.range)}`;
    case 'break':
      return `Overlaps your break, ${formatTimeRange(conflict.range)}`;
  }
}
