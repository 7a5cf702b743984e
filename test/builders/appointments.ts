import { findAppointment } from '@/database/appointment-details.repository';
import type { AppointmentStatus } from '@/domain/appointment';
import type { AppointmentDetails } from '@/domain/appointment-details';
import type { BookingInput } from '@/domain/appointment-draft';
import { patchAppointments } from '@/services/appointment.service';
import { bookAppointment } from '@/services/booking.service';
import type { ServiceContext } from '@/services/service-context';

import { seedClient } from './clients';

/** Defaults to one hour at 14:00 today for £55, without services or a reminder. */
export function buildBookingInput(
  changes: Partial<BookingInput> & { clientId: string },
): BookingInput {
  return {
    start: '2027-01-12T14:00',
    durationMin: 60,
    price: 5500,
    reminderMin: null,
    comment: '',
    services: [],
    materials: [],
    recurrence: null,
    ...changes,
  };
}

/** Creates a client when `clientId` is omitted. Resolves to the first booked appointment. */
export async function seedAppointment(
  context: ServiceContext,
  { status, ...changes }: Partial<BookingInput> & { status?: AppointmentStatus } = {},
): Promise<AppointmentDetails> {
  const clientId = changes.clientId ?? (await seedClient(context)).id;
  const [appointmentId] = await bookAppointment(
    context,
    buildBookingInput({ ...changes, clientId }),
  );
  if (status) await patchAppointments(context, { appointmentIds: [appointmentId], status });
  return findAppointment(context.database.reader, appointmentId);
}
