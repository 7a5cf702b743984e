import type { LocalDate } from './date';
import {
  getWorkingHours,
  listWorkingRanges,
  type WorkingHours,
  type WorkSchedule,
} from './schedule';
import { subtractRanges, type TimeRange } from './time-range';
import { splitSpanByDate, type TimeSpan } from './time-span';

/** A scheduled or completed appointment, reduced to what load and conflict checks need. */
export interface BookedSpan extends TimeSpan {
  id: string;
  clientName: string;
}

/** The part of an appointment that falls on one date. */
interface BookedRange extends TimeRange {
  appointment: BookedSpan;
}

/** The working hours and the booked time of one date. */
export interface DayPlan {
  date: LocalDate;
  workingHours: WorkingHours;
  bookedRanges: BookedRange[];
}

export function createDayPlans(
  dates: LocalDate[],
  schedule: WorkSchedule,
  spans: BookedSpan[],
): DayPlan[] {
  const dayPlans = new Map<LocalDate, DayPlan>(
    dates.map((date) => [
      date,
      { date, workingHours: getWorkingHours(schedule, date), bookedRanges: [] },
    ]),
  );
  for (const appointment of spans) {
    for (const { date, ...range } of splitSpanByDate(appointment)) {
      dayPlans.get(date)?.bookedRanges.push({ ...range, appointment });
    }
  }
  return [...dayPlans.values()];
}

/** Returns the working time that no appointment occupies. */
export function listAvailableRanges(dayPlan: DayPlan): TimeRange[] {
  return subtractRanges(listWorkingRanges(dayPlan.workingHours), dayPlan.bookedRanges);
}
