import { getLocalNow, getTimestamp } from '@/core/device/clock';
import { cancelUpcomingAppointments, clearClientComments } from '@/database/appointment.repository';
import {
  findClient,
  insertClients,
  listDeletedClients,
  updateClient,
} from '@/database/client.repository';
import type { Reader } from '@/database/database';
import type { Client, ClientInput } from '@/domain/client';
import { createErasedClient } from '@/domain/client-erasure';

import { eraseClientFromRecoveryCopies } from './recovery-copy.service';
import { runEdit, type ServiceContext } from './service-context';
import { assertClientCapacity } from './subscription.service';

async function requireClient(reader: Reader, clientId: string): Promise<Client> {
  const client = await findClient(reader, clientId);
  if (!client) throw new Error(`client id=${clientId} does not exist`);
  return client;
}

async function requireDeletedClient(reader: Reader, clientId: string): Promise<Client> {
  const client = (await listDeletedClients(reader)).find(({ id }) => id === clientId);
  if (!client) throw new Error(`deleted client id=${clientId} does not exist`);
  return client;
}

export function buildNewClient(context: ServiceContext, input: ClientInput): Client {
  const timestamp = getTimestamp(context.clock);
  return {
    ...input,
    id: context.generateId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
    erased: false,
  };
}

/** Rejects with `ClientLimitError` when `remainingCount` is 0. */
export function createClient(context: ServiceContext, input: ClientInput): Promise<Client> {
  return runEdit(context, async (transaction) => {
    const client = buildNewClient(context, input);
    await assertClientCapacity(transaction, context.clock.getNow(), 1);
    await insertClients(transaction, [client]);
    return client;
  });
}

export function editClient(
  context: ServiceContext,
  clientId: string,
  input: ClientInput,
): Promise<Client> {
  return runEdit(context, async (transaction) => {
    const client = {
      ...(await requireClient(transaction, clientId)),
      ...input,
      updatedAt: getTimestamp(context.clock),
    };
    await updateClient(transaction, client);
    return client;
  });
}

/** Soft-deletes the client and cancels their upcoming appointments. Their history is kept. */
export function deleteClient(context: ServiceContext, clientId: string): Promise<void> {
  return runEdit(context, async (transaction) => {
    const client = await requireClient(transaction, clientId);
    const updatedAt = getTimestamp(context.clock);
    await updateClient(transaction, { ...client, deleted: true, updatedAt });
    await cancelUpcomingAppointments(transaction, clientId, getLocalNow(context.clock), updatedAt);
  });
}

/** Rejects with `ClientLimitError` when `remainingCount` is 0. Cancelled appointments stay cancelled. */
export function restoreClient(context: ServiceContext, clientId: string): Promise<void> {
  return runEdit(context, async (transaction) => {
    const client = await requireDeletedClient(transaction, clientId);
    await assertClientCapacity(transaction, context.clock.getNow(), 1);
    await updateClient(transaction, {
      ...client,
      deleted: false,
      updatedAt: getTimestamp(context.clock),
    });
  });
}

/** Permanently removes a deleted client's personal details and comments. The amounts are kept. */
export function eraseClient(context: ServiceContext, clientId: string): Promise<void> {
  return runEdit(context, async (transaction) => {
    const client = await requireDeletedClient(transaction, clientId);
    await updateClient(transaction, createErasedClient(client, getTimestamp(context.clock)));
    await clearClientComments(transaction, clientId);
    await eraseClientFromRecoveryCopies(transaction, context.clock, client);
  });
}
