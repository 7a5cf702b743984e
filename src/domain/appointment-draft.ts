import { z } from 'zod';

import { appointmentSchema, materialUseSchema, MAX_APPOINTMENT_DURATION_MIN } from './appointment';
import type { AppointmentDetails, ServiceLine } from './appointment-details';
import { DEFAULT_DURATION_MIN } from './catalog';
import type { ServiceDetails } from './catalog-form';
import type { LocalDate } from './date';
import { sumIntegers } from './integer';
import { addMaterialLines, subtractMaterialLines } from './material-lines';
import { amountSchema } from './money';
import type { RecurrenceRule } from './recurrence';

/** The fields of an appointment that the user edits. */
export type AppointmentInput = Pick<
  AppointmentDetails,
  | 'clientId'
  | 'start'
  | 'durationMin'
  | 'price'
  | 'reminderMin'
  | 'comment'
  | 'services'
  | 'materials'
>;

export interface Recurrence {
  rule: RecurrenceRule;
  /** Occurrences that the user dropped. */
  excludedDates: LocalDate[];
}

export interface BookingInput extends AppointmentInput {
  recurrence: Recurrence | null;
}

/** The state of the appointment editor. */
export interface AppointmentDraft extends Omit<BookingInput, 'durationMin' | 'price'> {
  /** Null follows the sum of the services. */
  customDurationMin: number | null;
  /** Null follows the sum of the services. */
  customPrice: number | null;
}

export type DraftLines = Pick<AppointmentDraft, 'services' | 'materials'>;

/** An appointment without services has the default duration. */
export function sumServiceDurations(serviceLines: ServiceLine[]): number {
  return serviceLines.length === 0
    ? DEFAULT_DURATION_MIN
    : sumIntegers(serviceLines.map((line) => line.durationAtBooking));
}

export function sumServicePrices(serviceLines: ServiceLine[]): number {
  return sumIntegers(serviceLines.map((line) => line.priceAtBooking));
}

export function convertDraftToInput({
  customDurationMin,
  customPrice,
  ...draft
}: AppointmentDraft): BookingInput {
  return {
    ...draft,
    durationMin: customDurationMin ?? sumServiceDurations(draft.services),
    price: customPrice ?? sumServicePrices(draft.services),
  };
}

/** A stored duration or price that differs from the sum of the services was typed by the user. */
export function convertInputToDraft({
  clientId,
  start,
  durationMin,
  price,
  reminderMin,
  comment,
  services,
  materials,
}: AppointmentInput): AppointmentDraft {
  return {
    clientId,
    start,
    reminderMin,
    comment,
    services,
    materials,
    recurrence: null,
    customDurationMin: durationMin === sumServiceDurations(services) ? null : durationMin,
    customPrice: price === sumServicePrices(services) ? null : price,
  };
}

export const appointmentDraftSchema: z.ZodType<BookingInput, AppointmentDraft> = appointmentSchema
  .pick({ start: true, reminderMin: true, comment: true })
  .extend({
    clientId: z.string().min(1, 'Choose a client'),
    services: z.custom<ServiceLine[]>(),
    materials: z.array(materialUseSchema.omit({ appointmentId: true })),
    customDurationMin: appointmentSchema.shape.durationMin.nullable(),
    customPrice: amountSchema.nullable(),
    recurrence: z.custom<Recurrence | null>(),
  })
  .transform(convertDraftToInput)
  // The sums of valid services can exceed the limits of an appointment.
  .refine((input) => input.durationMin <= MAX_APPOINTMENT_DURATION_MIN, {
    path: ['customDurationMin'],
    message: 'A visit can last 24 hours at most',
  })
  .refine((input) => amountSchema.safeParse(input.price).success, {
    path: ['customPrice'],
    message: 'The total is too large',
  });

/** Copies the service's current name, price and duration, and adds its default materials. */
export function addService(
  lines: DraftLines,
  service: Omit<ServiceDetails, 'archived'>,
): DraftLines {
  const serviceLine = {
    serviceId: service.id,
    nameAtBooking: service.name,
    priceAtBooking: service.price,
    durationAtBooking: service.durationMin,
    color: service.color,
  };
  return {
    services: [...lines.services, serviceLine],
    materials: addMaterialLines(lines.materials, service.materials),
  };
}

export function removeService(lines: DraftLines, service: ServiceDetails): DraftLines {
  return {
    services: lines.services.filter((line) => line.serviceId !== service.id),
    materials: subtractMaterialLines(lines.materials, service.materials),
  };
}

/** Creates the lines for `serviceIds` at today's prices. Archived services are skipped. */
export function createDraftLines(
  serviceIds: string[],
  catalogServices: ServiceDetails[],
): DraftLines {
  return serviceIds
    .flatMap((serviceId) =>
      catalogServices.filter((service) => service.id === serviceId && !service.archived),
    )
    .reduce(addService, { services: [], materials: [] });
}
