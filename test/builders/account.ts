import { readUserData } from '@/database/user-data.repository';
import { createSnapshot, parseSnapshot } from '@/domain/snapshot';
import type { UserData } from '@/domain/user-data';
import { signIn } from '@/services/account.service';

import { createFakeApiServer, type FakeApiServer } from '../fakes/fake-api-server';
import { createTestContext, type TestContext } from '../test-context';
import { seedClient } from './clients';

export const ACCOUNT_EMAIL = 'studio@example.com';

/** Puts `device` online with `server` and signs it in. */
export async function seedAccount(
  device: TestContext,
  server = createFakeApiServer(),
  email = ACCOUNT_EMAIL,
): Promise<FakeApiServer> {
  device.apiTransport.setHandler(server.handleRequest);
  await device.api.requestCode({ email });
  await signIn(device, { email, code: server.codes.get(email) });
  return server;
}

/** Stores the backup that another phone made yesterday at 18:05, with the client Mei Tanaka. */
export async function seedServerBackup(
  server: FakeApiServer,
  changes: object = {},
): Promise<string> {
  const otherDevice = await createTestContext();
  await seedClient({ ...otherDevice, generateId: () => 'other-client' }, { name: 'Mei Tanaka' });
  const snapshot = createSnapshot(await readDeviceData(otherDevice), '2027-01-11T18:05:00.000Z');
  const json = JSON.stringify({ ...snapshot, ...changes });
  server.snapshots.set(ACCOUNT_EMAIL, json);
  return json;
}

export function readDeviceData(device: TestContext): Promise<UserData> {
  return device.database.runTransaction(readUserData);
}

export async function listDeviceClientNames(device: TestContext): Promise<string[]> {
  return (await readDeviceData(device)).clients.map(({ name }) => name);
}

export function listServerClientNames(server: FakeApiServer, email = ACCOUNT_EMAIL): string[] {
  return parseSnapshot(JSON.parse(server.snapshots.get(email))).clients.map(({ name }) => name);
}

/** Creates a signed-in device with the client Sofia Marchetti, who is not backed up. */
export async function createSignedInDevice(): Promise<{
  device: TestContext;
  server: FakeApiServer;
}> {
  const device = await createTestContext();
  await seedClient(device);
  return { device, server: await seedAccount(device) };
}
