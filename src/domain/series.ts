import type { AppointmentDetails } from './appointment-details';
import type { AppointmentInput, Recurrence } from './appointment-draft';
import type { LocalDate } from './date';
import { createDateTime, getDate, getMinuteOfDay, type LocalDateTime } from './date-time';
import {
  getNearestOccurrenceIndex,
  getOccurrenceDate,
  listOccurrenceDates,
  type AppointmentSeries,
} from './recurrence';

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

/** Lists the later appointments that the scope `following` affects. Finished ones never change. */
export function listFollowingAppointments(position: SeriesPosition | null): AppointmentDetails[] {
  return position?.laterAppointments.filter(({ status }) => status === 'scheduled') ?? [];
}

/**
 * Returns the following appointments with the starts that they have after `startChange`. A date or
 * a time of day that did not change is kept. A new date restarts the recurrence, with the same gaps.
 */
export function shiftFollowingAppointments(
  position: SeriesPosition | null,
  { previousStart, nextStart }: StartChange,
): AppointmentDetails[] {
  if (position === null) return [];
  const { series } = position;
  const isDateChanged = getDate(previousStart) !== getDate(nextStart);
  const isTimeChanged = getMinuteOfDay(previousStart) !== getMinuteOfDay(nextStart);
  const editedIndex = getNearestOccurrenceIndex(series, getDate(previousStart));
  let indexOffset = 0;

  return listFollowingAppointments(position).map((appointment) => {
    const date = getDate(appointment.start);
    indexOffset = Math.max(indexOffset + 1, getNearestOccurrenceIndex(series, date) - editedIndex);
    const start = createDateTime(
      isDateChanged ? getOccurrenceDate(getDate(nextStart), series, indexOffset) : date,
      getMinuteOfDay(isTimeChanged ? nextStart : appointment.start),
    );
    return { ...appointment, start };
  });
}

/** Applies to `occurrence` only the fields that differ between `previous` and `edited`. */
export function applyEditedFields(
  occurrence: AppointmentInput,
  previous: AppointmentInput,
  edited: AppointmentInput,
): AppointmentInput {
  function selectValue<Key extends keyof AppointmentInput>(key: Key): AppointmentInput[Key] {
    return JSON.stringify(previous[key]) === JSON.stringify(edited[key])
      ? occurrence[key]
      : edited[key];
  }

  // A duration and a price belong to the services that they were set for.
  const hasEditedServices = selectValue('services') !== occurrence.services;
  return {
    start: occurrence.start,
    comment: occurrence.comment,
    clientId: selectValue('clientId'),
    reminderMin: selectValue('reminderMin'),
    services: selectValue('services'),
    materials: selectValue('materials'),
    durationMin: hasEditedServices ? edited.durationMin : selectValue('durationMin'),
    price: hasEditedServices ? edited.price : selectValue('price'),
  };
}
