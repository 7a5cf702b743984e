import { count, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { userDataSchema, type RecordCounts, type UserData } from '@/domain/user-data';

import { countClients } from './client.repository';
import type { Reader, Transaction } from './database';
import { createClientRow, createMaterialUseRow } from './derived-columns';
import { insertRows } from './insert-rows';
import {
  appointments,
  appointmentSeries,
  appointmentServices,
  materialUses,
} from './schema/appointments';
import { materials, serviceMaterials, services } from './schema/catalog';
import { clients } from './schema/clients';
import { expenses } from './schema/expenses';
import { mailingRecipients, mailings, messageTemplates } from './schema/mailings';
import { notes } from './schema/notes';
import { scheduleOverrides, scheduleTemplates } from './schema/schedule';
import { getSettings, updateSettings } from './settings.repository';

type RecordKey = Exclude<keyof UserData, 'settings'>;

/** A table follows the tables that it refers to. */
const RECORD_TABLES = {
  services,
  materials,
  serviceMaterials,
  scheduleTemplates,
  scheduleOverrides,
  clients,
  appointmentSeries,
  appointments,
  appointmentServices,
  materialUses,
  expenses,
  notes,
  mailings,
  mailingRecipients,
  messageTemplates,
} satisfies Record<RecordKey, SQLiteTable>;

const RECORD_KEYS = Object.keys(RECORD_TABLES) as RecordKey[];

/** Selects the columns that the record's schema names, in insertion order. */
function listRecords(reader: Reader, key: RecordKey): Promise<unknown[]> {
  const table: SQLiteTable = RECORD_TABLES[key];
  const recordShape = userDataSchema.shape[key].element.shape;
  const columns = Object.entries(getTableColumns(table)).filter(([name]) => name in recordShape);
  return reader
    .select(Object.fromEntries(columns))
    .from(table)
    .orderBy(sql`rowid`);
}

/** Takes a transaction, so that no write falls between the reads of two tables. */
export async function readUserData(transaction: Transaction): Promise<UserData> {
  const data: Record<string, unknown> = { settings: await getSettings(transaction) };
  for (const key of RECORD_KEYS) data[key] = await listRecords(transaction, key);
  return data as UserData;
}

/** Rejects for a duplicate key or a reference to a missing record. */
export async function replaceUserData(transaction: Transaction, data: UserData): Promise<void> {
  const rows = {
    ...data,
    clients: data.clients.map(createClientRow),
    materialUses: data.materialUses.map(createMaterialUseRow),
  };
  for (const key of [...RECORD_KEYS].reverse()) await transaction.delete(RECORD_TABLES[key]);
  for (const key of RECORD_KEYS) await insertRows(transaction, RECORD_TABLES[key], rows[key]);
  await updateSettings(transaction, data.settings);
}

async function countRows(reader: Reader, table: SQLiteTable): Promise<number> {
  const [row] = await reader.select({ rowCount: count() }).from(table);
  return row?.rowCount ?? 0;
}

/** Settings are not records. */
export async function hasRecords(reader: Reader): Promise<boolean> {
  for (const table of Object.values(RECORD_TABLES)) {
    if ((await countRows(reader, table)) > 0) return true;
  }
  return false;
}

export async function getRecordCounts(reader: Reader): Promise<RecordCounts> {
  return {
    clientCount: await countClients(reader),
    appointmentCount: await countRows(reader, appointments),
    noteCount: await countRows(reader, notes),
    expenseCount: await countRows(reader, expenses),
  };
}
