import { getLocalNow, getTimestamp } from '@/core/device/clock';
import { cancelUpcomingAppointments } from '@/database/appointment.repository';
import { findClient, insertClients, updateClient } from '@/database/client.repository';
import type { Reader } from '@/database/database';
import type { Client, ClientInput } from '@/domain/client';

import { runEdit, type ServiceContext } from './service-context';
import { assertClientCapacity } from './subscription.service';

async function requireClient(reader: Reader, clientId: string): Promise<Client> {
  const client = await findClient(reader, clientId);
  if (!client) throw new Error(`client id=${clientId} does not exist`);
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

/** Adds every client or, with `ClientLimitError`, none. */
export function addClients(context: ServiceContext, newClients: Client[]): Promise<void> {
  return runEdit(context, async (transaction) => {
    await assertClientCapacity(transaction, context.clock.getNow(), newClients.length);
    await insertClients(transaction, newClients);
  });
}

export async function createClient(context: ServiceContext, input: ClientInput): Promise<Client> {
  const client = buildNewClient(context, input);
  await addClients(context, [client]);
  return client;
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
