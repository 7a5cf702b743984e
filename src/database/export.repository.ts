import type { AppointmentDetails } from '@/domain/appointment-details';
import type { Expense } from '@/domain/expense';

import { selectAppointmentDetails } from './appointment-details.repository';
import type { Reader } from './database';
import { expenses } from './schema/expenses';

export function listAllAppointments(reader: Reader): Promise<AppointmentDetails[]> {
  return selectAppointmentDetails(reader, { condition: undefined, sortOrder: 'oldestFirst' });
}

export function listAllExpenses(reader: Reader): Promise<Expense[]> {
  return reader.select().from(expenses).orderBy(expenses.date);
}
