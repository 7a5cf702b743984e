import type { AppointmentDetails } from './appointment-details';
import type { Recurrence } from './appointment-draft';
import { addDays, addMonths, countDaysBetween, countMonthsBetween, type LocalDate } from './date';
import { createDateTime, getDate, getMinuteOfDay, type LocalDateTime } from './date-time';
import { listOccurrenceDates, type AppointmentSeries } from './recurrence';

/** `following` is the appointment and the later scheduled appointments of its series. */
export type SeriesScope = 'single' | 'following';

export interface SeriesPosition {
  series: AppointmentSeries;
  /** The other appointments of the series that start at the same time or later, in order. */
  laterAppointments: AppointmentDetails[];
}

interface StartChange {
  previousStart: LocalDateTime;
  nextStart: LocalDateTime;
}

/** Lists the dates to book. The first date is always booked. */
export function listBookingDates(firstDate: LocalDate, recurrence: Recurrence | null): LocalDate[] {
  if (recurrence === null) return [firstDate];
  const laterDates = listOccurrenceDates(firstDate, recurrence.rule).slice(1);
  return [firstDate, ...laterDates.filter((date) => !recurrence.excludedDates.includes(date))];
}

/**
 * Returns the start of a later occurrence after an earlier one moved from `previousStart` to
 * `nextStart`. A date or a time of day that did not change is kept.
 */
function shiftOccurrenceStart(
  occurrenceStart: LocalDateTime,
  { previousStart, nextStart }: StartChange,
  unit: AppointmentSeries['unit'],
): LocalDateTime {
  const isTimeChanged = getMinuteOfDay(previousStart) !== getMinuteOfDay(nextStart);
  const minuteOfDay = getMinuteOfDay(isTimeChanged ? nextStart : occurrenceStart);
  const occurrenceDate = getDate(occurrenceStart);
  const previousDate = getDate(previousStart);
  const nextDate = getDate(nextStart);

  const date =
    unit === 'month' && nextDate !== previousDate
      ? addMonths(nextDate, countMonthsBetween(previousDate, occurrenceDate))
      : addDays(nextDate, countDaysBetween(previousDate, occurrenceDate));
  return createDateTime(date, minuteOfDay);
}

/** Lists the later appointments that the scope `following` affects. Finished ones never change. */
export function listFollowingAppointments(position: SeriesPosition | null): AppointmentDetails[] {
  return position?.laterAppointments.filter(({ status }) => status === 'scheduled') ?? [];
}

/** Returns the following appointments with the starts that they have after `startChange`. */
export function shiftFollowingAppointments(
  position: SeriesPosition | null,
  startChange: StartChange,
): AppointmentDetails[] {
  if (position === null) return [];
  return listFollowingAppointments(position).map((appointment) => ({
    ...appointment,
    start: shiftOccurrenceStart(appointment.start, startChange, position.series.unit),
  }));
}
