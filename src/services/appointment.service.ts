import { getTimestamp } from '@/core/device/clock';
import { findAppointment } from '@/database/appointment-details.repository';
import {
  deleteAppointments,
  replaceAppointment,
  updateAppointments,
} from '@/database/appointment.repository';
import type { Reader } from '@/database/database';
import { findSeriesPosition, updateSeriesFirstDate } from '@/database/series.repository';
import type { Appointment, AppointmentStatus } from '@/domain/appointment';
import type { AppointmentDetails } from '@/domain/appointment-details';
import type { AppointmentInput } from '@/domain/appointment-draft';
import { getDate } from '@/domain/date-time';
import {
  applyEditedFields,
  listFollowingAppointments,
  shiftFollowingAppointments,
  type SeriesScope,
} from '@/domain/series';

import { runEdit, type ServiceContext } from './service-context';

export interface AppointmentTarget {
  appointmentId: string;
  scope: SeriesScope;
}

async function requireAppointment(
  reader: Reader,
  appointmentId: string,
): Promise<AppointmentDetails> {
  const appointment = await findAppointment(reader, appointmentId);
  if (!appointment) throw new Error(`appointment id=${appointmentId} does not exist`);
  return appointment;
}

async function listTargetIds(
  reader: Reader,
  { appointmentId, scope }: AppointmentTarget,
): Promise<string[]> {
  if (scope === 'single') return [appointmentId];
  const position = await findSeriesPosition(
    reader,
    await requireAppointment(reader, appointmentId),
  );
  return [appointmentId, ...listFollowingAppointments(position).map(({ id }) => id)];
}

/** With the scope `following`, the later appointments keep their own comments. */
export function editAppointment(
  context: ServiceContext,
  { appointmentId, scope }: AppointmentTarget,
  input: AppointmentInput,
): Promise<void> {
  return runEdit(context, async (transaction) => {
    const appointment = await requireAppointment(transaction, appointmentId);
    const position =
      scope === 'following' ? await findSeriesPosition(transaction, appointment) : null;
    const followingAppointments = shiftFollowingAppointments(position, {
      previousStart: appointment.start,
      nextStart: input.start,
    });
    const updatedAt = getTimestamp(context.clock);

    await replaceAppointment(transaction, appointmentId, input, updatedAt);
    for (const following of followingAppointments) {
      await replaceAppointment(
        transaction,
        following.id,
        applyEditedFields(following, appointment, input),
        updatedAt,
      );
    }
    for (const { id, clientId } of [appointment, ...followingAppointments]) {
      // A reminder message that went to the previous client does not count for the new one.
      if (clientId !== input.clientId)
        await updateAppointments(transaction, [id], { remindedStart: null, updatedAt });
    }
    // An extension of the series continues from the new date.
    if (position && getDate(input.start) !== getDate(appointment.start)) {
      await updateSeriesFirstDate(transaction, position.series.id, getDate(input.start));
    }
  });
}

/** Resolves to the ids of the changed appointments, which `patchAppointments` takes for Undo. */
export function changeAppointmentStatus(
  context: ServiceContext,
  { status, ...target }: AppointmentTarget & { status: AppointmentStatus },
): Promise<string[]> {
  return runEdit(context, async (transaction) => {
    const appointmentIds = await listTargetIds(transaction, target);
    await updateAppointments(transaction, appointmentIds, {
      status,
      updatedAt: getTimestamp(context.clock),
    });
    return appointmentIds;
  });
}

/** Sets the same fields on each of `appointmentIds`. */
export function patchAppointments(
  context: ServiceContext,
  {
    appointmentIds,
    ...changes
  }: { appointmentIds: string[] } & Partial<Pick<Appointment, 'status' | 'start' | 'comment'>>,
): Promise<void> {
  return runEdit(context, (transaction) =>
    updateAppointments(transaction, appointmentIds, {
      ...changes,
      updatedAt: getTimestamp(context.clock),
    }),
  );
}

export function rescheduleAppointment(
  context: ServiceContext,
  { id, start }: Pick<Appointment, 'id' | 'start'>,
): Promise<void> {
  return patchAppointments(context, { appointmentIds: [id], start });
}

export function deleteAppointment(
  context: ServiceContext,
  target: AppointmentTarget,
): Promise<void> {
  return runEdit(context, async (transaction) =>
    deleteAppointments(transaction, await listTargetIds(transaction, target)),
  );
}
