import {
  addDays,
  createDateRange,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  listWeekdays,
  type LocalDate,
} from '@/domain/date';
import type { WorkingHours, WorkSchedule } from '@/domain/schedule';

export const WORKDAYS_PER_WEEK = 6;

const SUNDAY = 0;
const TUESDAY = 2;
const THURSDAY = 4;
const SATURDAY = 6;

const REGULAR_HOURS: WorkingHours = {
  isWorkday: true,
  startMin: 9 * 60,
  endMin: 18 * 60,
  breaks: [{ startMin: 13 * 60, endMin: 14 * 60 }],
};

/** Today and tomorrow are always workdays, so on a weekend the day off is not Sunday. */
function getWeekdayOff(today: LocalDate): number {
  return [SATURDAY, SUNDAY].includes(getWeekday(today)) ? TUESDAY : SUNDAY;
}

/** Counts from `today` and skips the weekly day off. `workdayOffset` may be negative. */
export function getWorkdayDate(today: LocalDate, workdayOffset: number): LocalDate {
  const weekOffset = Math.floor(workdayOffset / WORKDAYS_PER_WEEK);
  const workdayIndex = workdayOffset - weekOffset * WORKDAYS_PER_WEEK;
  const dayOffIndex = listWeekdays(getWeekday(today)).indexOf(getWeekdayOff(today));
  const dayIndex = workdayIndex < dayOffIndex ? workdayIndex : workdayIndex + 1;
  return addDays(today, weekOffset * DAYS_PER_WEEK + dayIndex);
}

/** Six workdays with a late Thursday, a short day next week and a week off next month. */
export function createSchedule(today: LocalDate): WorkSchedule {
  const holidayDates = listDates(createDateRange(addDays(today, 27), DAYS_PER_WEEK));
  return {
    templates: listWeekdays(SUNDAY).map((weekday) => ({
      ...REGULAR_HOURS,
      weekday,
      isWorkday: weekday !== getWeekdayOff(today),
      endMin: weekday === THURSDAY ? 19 * 60 : REGULAR_HOURS.endMin,
    })),
    overrides: [
      { ...REGULAR_HOURS, date: getWorkdayDate(today, 10), endMin: 13 * 60, breaks: [] },
      ...holidayDates.map((date) => ({ ...REGULAR_HOURS, date, isWorkday: false })),
    ],
  };
}
