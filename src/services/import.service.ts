import type { CountryCode } from 'libphonenumber-js';

import type { ContactsAccess } from '@/core/device/contacts';
import {
  deleteUnreferencedClients,
  insertClients,
  listActiveClients,
} from '@/database/client.repository';
import { classifyEntries, createImportEntry, type ImportEntry } from '@/domain/client-import';
import { sortByName } from '@/domain/text';

import { buildNewClient } from './client.service';
import { runEdit, type ServiceContext } from './service-context';
import { assertClientCapacity } from './subscription.service';

export interface ContactEntries {
  access: ContactsAccess;
  entries: ImportEntry[];
}

/** Asks for access, then reads the contacts that have a name, in name order. */
export async function readContactEntries(
  context: ServiceContext,
  country: CountryCode,
): Promise<ContactEntries> {
  const access = await context.contacts.requestAccess();
  const deviceContacts = access === 'denied' ? [] : await context.contacts.listContacts();
  const entries = sortByName(deviceContacts.filter(({ name }) => name !== '')).map((contact) =>
    createImportEntry({ ...contact, notes: '' }, country),
  );
  return { access, entries };
}

/** Adds the entries that are not duplicates, all or none. Resolves to the ids of those added. */
export function importClients(context: ServiceContext, entries: ImportEntry[]): Promise<string[]> {
  return runEdit(context, async (transaction) => {
    const rows = classifyEntries(entries, await listActiveClients(transaction));
    const newClients = rows
      .filter(({ status }) => status === 'new')
      .map(({ input }) => buildNewClient(context, input));
    await assertClientCapacity(transaction, context.clock.getNow(), newClients.length);
    await insertClients(transaction, newClients);
    return newClients.map(({ id }) => id);
  });
}

/** A client who was booked or messaged since the import is kept. */
export function undoImport(context: ServiceContext, clientIds: string[]): Promise<void> {
  return runEdit(context, (transaction) => deleteUnreferencedClients(transaction, clientIds));
}
