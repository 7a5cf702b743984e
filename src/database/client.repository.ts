import { and, count, desc, eq, inArray, notExists } from 'drizzle-orm';

import type { Client } from '@/domain/client';

import type { Reader, Transaction } from './database';
import { createClientRow } from './derived-columns';
import { insertRows } from './insert-rows';
import { appointments } from './schema/appointments';
import { clients } from './schema/clients';
import { mailingRecipients } from './schema/mailings';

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

/** Lists every client that is not deleted, in name order. */
export function listActiveClients(reader: Reader): Promise<Client[]> {
  return reader
    .select()
    .from(clients)
    .where(eq(clients.deleted, false))
    .orderBy(clients.searchName);
}

/** Lists the deleted clients that can still be restored, last deleted first. */
export function listDeletedClients(reader: Reader): Promise<Client[]> {
  return reader
    .select()
    .from(clients)
    .where(and(eq(clients.deleted, true), eq(clients.erased, false)))
    .orderBy(desc(clients.updatedAt));
}

/** Permanently deletes those of `clientIds` that no appointment or mailing refers to. */
export async function deleteUnreferencedClients(
  transaction: Transaction,
  clientIds: string[],
): Promise<void> {
  await transaction
    .delete(clients)
    .where(
      and(
        inArray(clients.id, clientIds),
        notExists(
          transaction.select().from(appointments).where(eq(appointments.clientId, clients.id)),
        ),
        notExists(
          transaction
            .select()
            .from(mailingRecipients)
            .where(eq(mailingRecipients.clientId, clients.id)),
        ),
      ),
    );
}
