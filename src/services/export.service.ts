import { getLocalNow } from '@/core/device/clock';
import { listActiveClients } from '@/database/client.repository';
import type { Reader } from '@/database/database';
import { listAllAppointments, listAllExpenses } from '@/database/export.repository';
import { getSettings } from '@/database/settings.repository';
import { STATUS_LABELS } from '@/domain/appointment';
import { formatServiceNames, sumMaterialCosts } from '@/domain/appointment-details';
import { CHANNEL_NAMES } from '@/domain/client';
import { createCsv } from '@/domain/csv';
import { formatIsoTime, getDate, getMinuteOfDay } from '@/domain/date-time';
import type { DecimalSeparator } from '@/domain/decimal';
import { formatAmountInput } from '@/domain/money';

import type { ServiceContext } from './service-context';

export type ExportKind = 'clients' | 'appointments' | 'expenses';

/** Each reader returns a heading row and then one row for each record. */
type TableReader = (reader: Reader, decimalSeparator: DecimalSeparator) => Promise<string[][]>;

async function readClientTable(reader: Reader): Promise<string[][]> {
  const records = await listActiveClients(reader);
  return [
    ['Name', 'Phone', 'Birthday', 'Alert', 'Notes', 'Messages', 'Mailings'],
    ...records.map((client) => [
      client.name,
      client.phone ?? '',
      client.birthday ?? '',
      client.alert,
      client.notes,
      CHANNEL_NAMES[client.channel],
      client.mailingOptOut ? 'No' : 'Yes',
    ]),
  ];
}

async function readAppointmentTable(
  reader: Reader,
  decimalSeparator: DecimalSeparator,
): Promise<string[][]> {
  const { currency } = await getSettings(reader);
  const records = await listAllAppointments(reader);
  return [
    [
      'Date',
      'Time',
      'Minutes',
      'Client',
      'Services',
      'Status',
      `Price (${currency})`,
      `Materials (${currency})`,
      'Comment',
    ],
    ...records.map((appointment) => [
      getDate(appointment.start),
      formatIsoTime(getMinuteOfDay(appointment.start)),
      String(appointment.durationMin),
      appointment.client.name,
      formatServiceNames(appointment.services),
      STATUS_LABELS[appointment.status],
      formatAmountInput(appointment.price, decimalSeparator),
      formatAmountInput(sumMaterialCosts(appointment.materials), decimalSeparator),
      appointment.comment,
    ]),
  ];
}

async function readExpenseTable(
  reader: Reader,
  decimalSeparator: DecimalSeparator,
): Promise<string[][]> {
  const { currency } = await getSettings(reader);
  const records = await listAllExpenses(reader);
  return [
    ['Date', 'Category', `Amount (${currency})`, 'Note'],
    ...records.map((expense) => [
      expense.date,
      expense.category,
      formatAmountInput(expense.amount, decimalSeparator),
      expense.note,
    ]),
  ];
}

const EXPORTS: Record<ExportKind, { fileName: string; readTable: TableReader }> = {
  clients: { fileName: 'clients', readTable: readClientTable },
  appointments: { fileName: 'visits', readTable: readAppointmentTable },
  expenses: { fileName: 'expenses', readTable: readExpenseTable },
};

/** Opens the share sheet with one CSV file. */
export async function exportCsv(context: ServiceContext, kind: ExportKind): Promise<void> {
  const { fileName, readTable } = EXPORTS[kind];
  const { decimalSeparator } = context.getLocale();
  await context.fileSharer.shareTextFile({
    name: `regulars-${fileName}-${getDate(getLocalNow(context.clock))}.csv`,
    mimeType: 'text/csv',
    content: createCsv(
      await readTable(context.database.reader, decimalSeparator),
      decimalSeparator,
    ),
  });
}
