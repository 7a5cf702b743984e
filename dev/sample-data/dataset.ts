import type { Appointment, AppointmentService, MaterialUse } from '@/domain/appointment';
import type { Client } from '@/domain/client';
import type { AppointmentSeries } from '@/domain/recurrence';
import type { UserData } from '@/domain/user-data';

export const DATASET_NAMES = ['demo', 'typical', 'large'] as const;

export type DatasetName = (typeof DATASET_NAMES)[number];

/** An appointment with its child records. */
export interface AppointmentAggregate {
  appointment: Appointment;
  services: AppointmentService[];
  materialUses: MaterialUse[];
}

/** The records in which the data sets differ. */
export interface ClientHistory {
  clients: Client[];
  appointmentSeries: AppointmentSeries[];
  aggregates: AppointmentAggregate[];
}

/** The sample data uses the default message templates. */
export type Dataset = Omit<UserData, 'messageTemplates'>;
