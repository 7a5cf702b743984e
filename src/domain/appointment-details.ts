import {
  BOOKED_STATUSES,
  type Appointment,
  type AppointmentService,
  type MaterialUse,
} from './appointment';
import type { CategoryColor } from './catalog';
import type { Client } from './client';
import { sumIntegers } from './integer';
import { calculateLineCost } from './quantity';

/** A service as it was when it was booked, with the service's current color. */
export interface ServiceLine extends Omit<AppointmentService, 'appointmentId' | 'sortIndex'> {
  color: CategoryColor;
}

/** A material as it was when it was added to an appointment. */
export type MaterialLine = Omit<MaterialUse, 'appointmentId'>;

/** A deleted client has the name `DELETED_CLIENT_NAME` and no phone or alert. */
export type AppointmentClient = Pick<
  Client,
  'id' | 'name' | 'phone' | 'alert' | 'channel' | 'deleted'
>;

export interface AppointmentDetails extends Appointment {
  client: AppointmentClient;
  services: ServiceLine[];
  materials: MaterialLine[];
}

export function isBooked(appointment: Pick<Appointment, 'status'>): boolean {
  return BOOKED_STATUSES.includes(appointment.status);
}

/** "Balayage, Gloss", or "Visit" for an appointment without services. */
export function formatServiceNames(serviceLines: Pick<ServiceLine, 'nameAtBooking'>[]): string {
  return serviceLines.map((line) => line.nameAtBooking).join(', ') || 'Visit';
}

export function sumMaterialCosts(materialLines: MaterialLine[]): number {
  return sumIntegers(materialLines.map((line) => calculateLineCost(line.quantity, line.costAtUse)));
}
