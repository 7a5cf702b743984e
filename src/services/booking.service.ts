import { getTimestamp } from '@/core/device/clock';
import { findLatestAppointment } from '@/database/appointment-details.repository';
import { insertAppointments } from '@/database/appointment.repository';
import { listServices } from '@/database/catalog.repository';
import type { Reader } from '@/database/database';
import { listDayPlans } from '@/database/day-plan.repository';
import { insertSeries } from '@/database/series.repository';
import { getSettings } from '@/database/settings.repository';
import type { Appointment } from '@/domain/appointment';
import type { AppointmentDetails } from '@/domain/appointment-details';
import {
  convertDraftToInput,
  convertInputToDraft,
  createDraftLines,
  sumServiceDurations,
  type AppointmentDraft,
  type AppointmentInput,
  type BookingInput,
} from '@/domain/appointment-draft';
import { listAvailableSlots, SLOT_STEP_MIN } from '@/domain/available-slots';
import { createDateRange, listDates, type LocalDate } from '@/domain/date';
import {
  createDateTime,
  getDate,
  getMinuteOfDay,
  replaceDate,
  type LocalDateTime,
} from '@/domain/date-time';
import { roundUpToMultiple } from '@/domain/integer';
import { listBookingDates } from '@/domain/series';
import type { RootStackParamList } from '@/types/navigation';

import { runEdit, type ServiceContext } from './service-context';

/** How many days are searched for the default start of a new appointment. */
const DEFAULT_START_SEARCH_DAYS = 14;

type DraftOptions = RootStackParamList['NewAppointment'];

function buildOccurrences(
  context: ServiceContext,
  input: AppointmentInput,
  dates: LocalDate[],
  seriesId: string | null,
): (Appointment & AppointmentInput)[] {
  return dates.map((date) => ({
    ...input,
    id: context.generateId(),
    start: replaceDate(input.start, date),
    status: 'scheduled',
    seriesId,
    remindedStart: null,
    updatedAt: getTimestamp(context.clock),
  }));
}

/** Books one appointment or a series. Resolves to the ids in date order. */
export function bookAppointment(
  context: ServiceContext,
  { recurrence, ...input }: BookingInput,
): Promise<string[]> {
  return runEdit(context, async (transaction) => {
    const firstDate = getDate(input.start);
    const series = recurrence && {
      id: context.generateId(),
      firstDate,
      unit: recurrence.rule.unit,
      interval: recurrence.rule.interval,
    };
    if (series) await insertSeries(transaction, series);
    const occurrences = buildOccurrences(
      context,
      input,
      listBookingDates(firstDate, recurrence),
      series?.id ?? null,
    );
    await insertAppointments(transaction, occurrences);
    return occurrences.map(({ id }) => id);
  });
}

/** Adds a copy of `appointment`, without its comment, to its series on each of `dates`. */
export function extendSeries(
  context: ServiceContext,
  { appointment, dates }: { appointment: AppointmentDetails; dates: LocalDate[] },
): Promise<void> {
  const input = convertDraftToInput({ ...convertInputToDraft(appointment), comment: '' });
  return runEdit(context, (transaction) =>
    insertAppointments(transaction, buildOccurrences(context, input, dates, appointment.seriesId)),
  );
}

/** Lists the services of the client's last completed appointment or, without one, last booking. */
export async function listLastServiceIds(reader: Reader, clientId: string): Promise<string[]> {
  const appointment =
    (await findLatestAppointment(reader, { clientId, status: 'completed' })) ??
    (await findLatestAppointment(reader, { clientId, status: 'scheduled' }));
  return appointment?.services.map((line) => line.serviceId) ?? [];
}

/** Returns the first available slot on `date` or, without a date, in the coming days. */
async function findDefaultStart(
  reader: Reader,
  date: LocalDate | undefined,
  durationMin: number,
  now: LocalDateTime,
): Promise<LocalDateTime> {
  const today = getDate(now);
  const dates =
    date === undefined ? listDates(createDateRange(today, DEFAULT_START_SEARCH_DAYS)) : [date];
  const dayPlans = await listDayPlans(reader, dates);
  const [firstDay] = listAvailableSlots(dayPlans, durationMin, now);
  if (firstDay) return createDateTime(firstDay.date, Math.min(...firstDay.startMins));

  const [dayPlan] = dayPlans;
  if (dayPlan && dayPlan.date !== today)
    return createDateTime(dayPlan.date, dayPlan.workingHours.startMin);
  return createDateTime(today, roundUpToMultiple(getMinuteOfDay(now), SLOT_STEP_MIN));
}

/** Creates the initial state of the editor for a new appointment. */
export async function createNewDraft(
  reader: Reader,
  options: DraftOptions,
  now: LocalDateTime,
): Promise<AppointmentDraft> {
  const serviceIds =
    options.serviceIds ??
    (options.clientId === undefined ? [] : await listLastServiceIds(reader, options.clientId));
  const lines = createDraftLines(serviceIds, await listServices(reader));
  return {
    ...lines,
    clientId: options.clientId ?? '',
    start:
      options.start ??
      (await findDefaultStart(reader, options.date, sumServiceDurations(lines.services), now)),
    customDurationMin: null,
    customPrice: null,
    reminderMin: (await getSettings(reader)).defaultReminderMin,
    comment: '',
    recurrence: null,
  };
}
