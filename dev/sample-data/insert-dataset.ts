import type { Transaction } from '@/database/database';
import { createClientRow, createMaterialUseRow } from '@/database/derived-columns';
import { insertRows } from '@/database/insert-rows';
import {
  appointments,
  appointmentSeries,
  appointmentServices,
  materialUses,
} from '@/database/schema/appointments';
import { materials, serviceMaterials, services } from '@/database/schema/catalog';
import { clients } from '@/database/schema/clients';
import { expenses } from '@/database/schema/expenses';
import { mailingRecipients, mailings } from '@/database/schema/mailings';
import { notes } from '@/database/schema/notes';
import { scheduleOverrides, scheduleTemplates } from '@/database/schema/schedule';
import { updateSettings } from '@/database/settings.repository';

import type { Dataset } from './dataset';

/** Requires a migrated database without user data. */
export async function insertDataset(transaction: Transaction, dataset: Dataset): Promise<void> {
  await updateSettings(transaction, dataset.settings);
  await insertRows(transaction, services, dataset.services);
  await insertRows(transaction, materials, dataset.materials);
  await insertRows(transaction, serviceMaterials, dataset.serviceMaterials);
  await insertRows(transaction, scheduleTemplates, dataset.scheduleTemplates);
  await insertRows(transaction, scheduleOverrides, dataset.scheduleOverrides);
  await insertRows(transaction, clients, dataset.clients.map(createClientRow));
  await insertRows(transaction, appointmentSeries, dataset.appointmentSeries);
  await insertRows(transaction, appointments, dataset.appointments);
  await insertRows(transaction, appointmentServices, dataset.appointmentServices);
  await insertRows(transaction, materialUses, dataset.materialUses.map(createMaterialUseRow));
  await insertRows(transaction, expenses, dataset.expenses);
  await insertRows(transaction, notes, dataset.notes);
  await insertRows(transaction, mailings, dataset.mailings);
  await insertRows(transaction, mailingRecipients, dataset.mailingRecipients);
}
