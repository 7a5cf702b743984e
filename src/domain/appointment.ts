import { z } from 'zod';

import { materialSchema, MIN_DURATION_MIN, serviceSchema } from './catalog';
import { instantSchema, localDateTimeSchema, MINUTES_PER_DAY } from './date-time';
import { amountSchema } from './money';
import { quantitySchema } from './quantity';
import { reminderMinSchema } from './reminder-offset';
import { idSchema, longTextSchema } from './text';

export const APPOINTMENT_STATUSES = ['scheduled', 'completed', 'cancelled', 'noShow'] as const;

export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const STATUS_LABELS: Record<AppointmentStatus, string> = {
  scheduled: 'Scheduled',
  completed: 'Completed',
  cancelled: 'Cancelled',
  noShow: 'No-show',
};

/** The statuses that occupy time in the calendar. */
export const BOOKED_STATUSES: AppointmentStatus[] = ['scheduled', 'completed'];

/** An appointment ends on the day after its start at the latest, so queries look back one day. */
export const MAX_APPOINTMENT_DURATION_MIN = MINUTES_PER_DAY;

export const appointmentSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  start: localDateTimeSchema,
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_APPOINTMENT_DURATION_MIN),
  status: z.enum(APPOINTMENT_STATUSES),
  price: amountSchema,
  reminderMin: reminderMinSchema.nullable(),
  comment: longTextSchema,
  seriesId: idSchema.nullable(),
  /** The `start` for which the client's reminder message was handled. A move makes them differ. */
  remindedStart: localDateTimeSchema.nullable(),
  updatedAt: instantSchema,
});

export const appointmentServiceSchema = z.object({
  appointmentId: idSchema,
  serviceId: idSchema,
  sortIndex: z.int().min(0),
  nameAtBooking: serviceSchema.shape.name,
  priceAtBooking: serviceSchema.shape.price,
  durationAtBooking: serviceSchema.shape.durationMin,
});

export const materialUseSchema = z.object({
  appointmentId: idSchema,
  materialId: idSchema,
  nameAtUse: materialSchema.shape.name,
  unitAtUse: materialSchema.shape.unit,
  quantity: quantitySchema,
  /** The cost of one unit. */
  costAtUse: materialSchema.shape.unitCost,
});

export type Appointment = z.infer<typeof appointmentSchema>;
export type AppointmentService = z.infer<typeof appointmentServiceSchema>;
export type MaterialUse = z.infer<typeof materialUseSchema>;
