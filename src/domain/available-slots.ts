import type { LocalDate } from './date';
import { getDate, getMinuteOfDay, type LocalDateTime } from './date-time';
import { listAvailableRanges, type DayPlan } from './day-plan';
import { roundUpToMultiple } from './integer';
import type { TimeRange } from './time-range';

export const SLOT_STEP_MIN = 30;

export interface DaySlots {
  date: LocalDate;
  /** Minutes of the day, ascending and never empty. */
  startMins: number[];
}

/** A slot starts at the start of `range`, which leaves no gap, and then on each half hour. */
export function listSlotStarts(range: TimeRange, durationMin: number): number[] {
  const startMins = [];
  for (
    let startMin = range.startMin;
    startMin + durationMin <= range.endMin;
    startMin = roundUpToMultiple(startMin + 1, SLOT_STEP_MIN)
  ) {
    startMins.push(startMin);
  }
  return startMins;
}

/** Lists the start times from `now` on at which `durationMin` fits. Days without one are left out. */
export function listAvailableSlots(
  dayPlans: DayPlan[],
  durationMin: number,
  now: LocalDateTime,
): DaySlots[] {
  const today = getDate(now);
  return dayPlans
    .filter(({ date }) => date >= today)
    .map((dayPlan) => ({
      date: dayPlan.date,
      startMins: listAvailableRanges(dayPlan)
        .flatMap((range) => listSlotStarts(range, durationMin))
        .filter((startMin) => dayPlan.date > today || startMin >= getMinuteOfDay(now)),
    }))
    .filter(({ startMins }) => startMins.length > 0);
}
