import type { DayPlan } from './day-plan';
import { listWorkingRanges } from './schedule';
import { sumRangeMinutes } from './time-range';

export type LoadLevel = 'off' | 'low' | 'medium' | 'high';

export interface DayLoad {
  level: LoadLevel;
  /** Can exceed 100. Null on a day off. */
  percent: number | null;
}

const MEDIUM_LOAD_MIN_PERCENT = 40;
const MEDIUM_LOAD_MAX_PERCENT = 80;

/** Both limits of the medium level are inclusive. A day without working minutes is a day off. */
export function getLoadLevel(bookedMin: number, workingMin: number): LoadLevel {
  if (workingMin === 0) return 'off';
  if (bookedMin * 100 < workingMin * MEDIUM_LOAD_MIN_PERCENT) return 'low';
  return bookedMin * 100 <= workingMin * MEDIUM_LOAD_MAX_PERCENT ? 'medium' : 'high';
}

export function calculateDayLoad(dayPlan: DayPlan): DayLoad {
  const bookedMin = sumRangeMinutes(dayPlan.bookedRanges);
  const workingMin = sumRangeMinutes(listWorkingRanges(dayPlan.workingHours));
  return {
    level: getLoadLevel(bookedMin, workingMin),
    percent: workingMin === 0 ? null : Math.round((bookedMin * 100) / workingMin),
  };
}

export function formatDayLoad(load: DayLoad): string {
  return load.percent === null ? 'Day off' : `${load.percent}% booked`;
}
