import { and, count, eq } from 'drizzle-orm';

import type { Client } from '@/domain/client';

import type { Reader, Transaction } from './database';
import { createClientRow } from './derived-columns';
import { insertRows } from './insert-rows';
import { clients } from './schema/clients';

/** Returns null for an unknown or a deleted client. */
export async function findClient(reader: Reader, clientId: string): Promise<Client | null> {
  const [client] = await reader
    .select()
    .from(clients)
    .where(and(eq(clients.id, clientId), eq(clients.deleted, false)));
  return client ?? null;
}

export function listClientsByPhone(reader: Reader, e164Phone: string): Promise<Client[]> {
  return reader
    .select()
    .from(clients)
    .where(and(eq(clients.phone, e164Phone), eq(clients.deleted, false)));
}

/** Deleted clients are not counted. */
export async function countClients(reader: Reader): Promise<number> {
  const [row] = await reader
    .select({ clientCount: count() })
    .from(clients)
    .where(eq(clients.deleted, false));
  return row?.clientCount ?? 0;
}

export function insertClients(transaction: Transaction, newClients: Client[]): Promise<void> {
  return insertRows(transaction, clients, newClients.map(createClientRow));
}

export async function updateClient(transaction: Transaction, client: Client): Promise<void> {
  const { id, ...columns } = createClientRow(client);
  await transaction.update(clients).set(columns).where(eq(clients.id, id));
}
