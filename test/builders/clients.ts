import { EMPTY_CLIENT_INPUT, type Client, type ClientInput } from '@/domain/client';
import type { StoreEntitlement } from '@/domain/entitlement';
import { createClient } from '@/services/client.service';
import type { ServiceContext } from '@/services/service-context';
import { refreshEntitlement } from '@/services/subscription.service';

import type { TestContext } from '../test-context';

export function seedClient(
  context: ServiceContext,
  input: Partial<ClientInput> = {},
): Promise<Client> {
  return createClient(context, { ...EMPTY_CLIENT_INPUT, name: 'Sofia Marchetti', ...input });
}

/** Adds "Client 1", "Client 2" and so on. */
export async function seedClients(context: ServiceContext, clientCount: number): Promise<Client[]> {
  const seededClients = [];
  for (let number = 1; number <= clientCount; number += 1) {
    seededClients.push(await seedClient(context, { name: `Client ${number}` }));
  }
  return seededClients;
}

export function seedEntitlement(
  context: TestContext,
  entitlement: StoreEntitlement,
): Promise<void> {
  context.billing.setEntitlement(entitlement);
  return refreshEntitlement(context);
}
