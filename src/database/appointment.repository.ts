import { and, count, eq, gte, inArray, type SQL } from 'drizzle-orm';

import type { Appointment } from '@/domain/appointment';
import type { AppointmentDetails } from '@/domain/appointment-details';
import type { AppointmentInput } from '@/domain/appointment-draft';
import type { LocalDateTime } from '@/domain/date-time';

import type { Reader, Transaction } from './database';
import { createMaterialUseRow } from './derived-columns';
import { insertRows } from './insert-rows';
import { appointments, appointmentServices, materialUses } from './schema/appointments';

type AppointmentWithLines = Appointment & Pick<AppointmentDetails, 'services' | 'materials'>;

function createUpcomingCondition(clientId: string, now: LocalDateTime): SQL | undefined {
  return and(
    eq(appointments.clientId, clientId),
    eq(appointments.status, 'scheduled'),
    gte(appointments.start, now),
  );
}

async function insertLines(
  transaction: Transaction,
  records: Pick<AppointmentWithLines, 'id' | 'services' | 'materials'>[],
): Promise<void> {
  const serviceRows = records.flatMap((record) =>
    record.services.map((line, sortIndex) => ({ ...line, appointmentId: record.id, sortIndex })),
  );
  const materialRows = records.flatMap((record) =>
    record.materials.map((line) => createMaterialUseRow({ ...line, appointmentId: record.id })),
  );
  await insertRows(transaction, appointmentServices, serviceRows);
  await insertRows(transaction, materialUses, materialRows);
}

export async function hasAppointments(reader: Reader): Promise<boolean> {
  const rows = await reader.select({ id: appointments.id }).from(appointments).limit(1);
  return rows.length > 0;
}

export async function countUpcomingAppointments(
  reader: Reader,
  clientId: string,
  now: LocalDateTime,
): Promise<number> {
  const [row] = await reader
    .select({ appointmentCount: count() })
    .from(appointments)
    .where(createUpcomingCondition(clientId, now));
  return row?.appointmentCount ?? 0;
}

export async function insertAppointments(
  transaction: Transaction,
  records: AppointmentWithLines[],
): Promise<void> {
  await insertRows(transaction, appointments, records);
  await insertLines(transaction, records);
}

export async function updateAppointments(
  transaction: Transaction,
  appointmentIds: string[],
  changes: Partial<Appointment> & Pick<Appointment, 'updatedAt'>,
): Promise<void> {
  await transaction
    .update(appointments)
    .set(changes)
    .where(inArray(appointments.id, appointmentIds));
}

/** Replaces the editable fields of an appointment, with its service and material lines. */
export async function replaceAppointment(
  transaction: Transaction,
  appointmentId: string,
  input: AppointmentInput,
  updatedAt: string,
): Promise<void> {
  const { clientId, start, durationMin, price, reminderMin, comment } = input;
  await updateAppointments(transaction, [appointmentId], {
    clientId,
    start,
    durationMin,
    price,
    reminderMin,
    comment,
    updatedAt,
  });
  await transaction
    .delete(appointmentServices)
    .where(eq(appointmentServices.appointmentId, appointmentId));
  await transaction.delete(materialUses).where(eq(materialUses.appointmentId, appointmentId));
  await insertLines(transaction, [{ ...input, id: appointmentId }]);
}

export async function cancelUpcomingAppointments(
  transaction: Transaction,
  clientId: string,
  now: LocalDateTime,
  updatedAt: string,
): Promise<void> {
  await transaction
    .update(appointments)
    .set({ status: 'cancelled', updatedAt })
    .where(createUpcomingCondition(clientId, now));
}

/** The service and material lines are deleted by cascade. */
export async function deleteAppointments(
  transaction: Transaction,
  appointmentIds: string[],
): Promise<void> {
  await transaction.delete(appointments).where(inArray(appointments.id, appointmentIds));
}

export async function clearClientComments(
  transaction: Transaction,
  clientId: string,
): Promise<void> {
  await transaction
    .update(appointments)
    .set({ comment: '' })
    .where(eq(appointments.clientId, clientId));
}
