import { z } from 'zod';

import { appointmentSchema, appointmentServiceSchema, materialUseSchema } from './appointment';
import { materialSchema, serviceMaterialSchema, serviceSchema } from './catalog';
import { clientSchema } from './client';
import { expenseSchema } from './expense';
import { mailingRecipientSchema, mailingSchema, messageTemplateSchema } from './mailing';
import { noteSchema } from './note';
import { appointmentSeriesSchema } from './recurrence';
import { scheduleOverrideSchema, scheduleTemplateSchema } from './schedule';
import { settingsSchema } from './settings';
import { formatCount } from './text';

/** Everything that a backup holds. Each key is named after its table. */
export const userDataSchema = z.object({
  settings: settingsSchema,
  services: z.array(serviceSchema),
  materials: z.array(materialSchema),
  serviceMaterials: z.array(serviceMaterialSchema),
  scheduleTemplates: z.array(scheduleTemplateSchema),
  scheduleOverrides: z.array(scheduleOverrideSchema),
  clients: z.array(clientSchema),
  appointmentSeries: z.array(appointmentSeriesSchema),
  appointments: z.array(appointmentSchema),
  appointmentServices: z.array(appointmentServiceSchema),
  materialUses: z.array(materialUseSchema),
  expenses: z.array(expenseSchema),
  notes: z.array(noteSchema),
  mailings: z.array(mailingSchema),
  mailingRecipients: z.array(mailingRecipientSchema),
  messageTemplates: z.array(messageTemplateSchema),
});

export type UserData = z.infer<typeof userDataSchema>;

/** The counts by which the user compares two sets of data. Deleted clients are not counted. */
export interface RecordCounts {
  clientCount: number;
  appointmentCount: number;
  noteCount: number;
  expenseCount: number;
}

export function countRecords(data: UserData): RecordCounts {
  return {
    clientCount: data.clients.filter((client) => !client.deleted).length,
    appointmentCount: data.appointments.length,
    noteCount: data.notes.length,
    expenseCount: data.expenses.length,
  };
}

/** "9 clients, 240 visits and 1 note". */
export function formatRecordCounts({
  clientCount,
  appointmentCount,
  noteCount,
}: RecordCounts): string {
  return `${formatCount(clientCount, 'client')}, ${formatCount(appointmentCount, 'visit')} and ${formatCount(noteCount, 'note')}`;
}
