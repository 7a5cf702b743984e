import type { Appointment, AppointmentService, MaterialUse } from '@/domain/appointment';
import type { Material, Service, ServiceMaterial } from '@/domain/catalog';
import type { Client } from '@/domain/client';
import type { Expense } from '@/domain/expense';
import type { Mailing, MailingRecipient } from '@/domain/mailing';
import type { Note } from '@/domain/note';
import type { AppointmentSeries } from '@/domain/recurrence';
import type { ScheduleOverride, ScheduleTemplate } from '@/domain/schedule';
import type { Settings } from '@/domain/settings';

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

export interface Dataset {
  settings: Settings;
  services: Service[];
  materials: Material[];
  serviceMaterials: ServiceMaterial[];
  scheduleTemplates: ScheduleTemplate[];
  scheduleOverrides: ScheduleOverride[];
  clients: Client[];
  appointmentSeries: AppointmentSeries[];
  appointments: Appointment[];
  appointmentServices: AppointmentService[];
  materialUses: MaterialUse[];
  expenses: Expense[];
  notes: Note[];
  mailings: Mailing[];
  mailingRecipients: MailingRecipient[];
}
