import { findAppointment } from '@/database/appointment-details.repository';
import { countClients, findClient } from '@/database/client.repository';
import { EMPTY_CLIENT_INPUT } from '@/domain/client';
import { ClientLimitError } from '@/domain/entitlement';

import { seedAppointment } from '../../test/builders/appointments';
import { seedClient, seedClients, seedEntitlement } from '../../test/builders/clients';
import { createTestContext } from '../../test/test-context';
import { deleteClient, editClient, restoreClient } from './client.service';

describe('createClient', () => {
  it('rejects the 11th client on the free tier', async () => {
    const context = await createTestContext();
    await seedClients(context, 10);

    await expect(seedClient(context)).rejects.toThrow(ClientLimitError);
  });

  it('admits one of two concurrent clients when 9 exist', async () => {
    const context = await createTestContext();
    await seedClients(context, 9);

    await Promise.allSettled([seedClient(context), seedClient(context)]);

    expect(await countClients(context.database.reader)).toBe(10);
  });

  it('does not count a deleted client toward the limit', async () => {
    const context = await createTestContext();
    const [firstClient] = await seedClients(context, 10);
    await deleteClient(context, firstClient.id);

    await expect(seedClient(context)).resolves.toMatchObject({ name: 'Sofia Marchetti' });
  });

  it('rejects a new client once the subscription has expired', async () => {
    const context = await createTestContext();
    await seedEntitlement(context, { active: true, expiresAt: '2027-02-01T00:00:00.000Z' });
    await seedClients(context, 11);
    context.clock.setNow('2027-02-01T00:00:00.000Z');

    await expect(seedClient(context)).rejects.toThrow(ClientLimitError);
  });
});

describe('deleteClient', () => {
  it.each([
    ['2027-01-12T11:29', 'scheduled'],
    ['2027-01-12T11:30', 'cancelled'],
  ])('at 11:30 leaves an appointment at %s as %s', async (start, expectedStatus) => {
    const context = await createTestContext();
    const { id, clientId } = await seedAppointment(context, { start });

    await deleteClient(context, clientId);

    expect(await findAppointment(context.database.reader, id)).toMatchObject({
      status: expectedStatus,
    });
  });

  it("hides the client's number on their appointments", async () => {
    const context = await createTestContext();
    const client = await seedClient(context, { phone: '+447700900264' });
    const { id } = await seedAppointment(context, { clientId: client.id });

    await deleteClient(context, client.id);

    expect(await findAppointment(context.database.reader, id)).toMatchObject({
      client: { phone: null },
    });
  });
});

describe('restoreClient', () => {
  it('rejects when the free tier is full', async () => {
    const context = await createTestContext();
    const { id } = await seedClient(context);
    await deleteClient(context, id);
    await seedClients(context, 10);

    await expect(restoreClient(context, id)).rejects.toThrow(ClientLimitError);
  });
});

describe('editClient', () => {
  it('edits a client above the limit after the subscription has lapsed', async () => {
    const context = await createTestContext();
    await seedEntitlement(context, { active: true, expiresAt: null });
    const [client] = await seedClients(context, 11);
    await seedEntitlement(context, { active: false, expiresAt: null });

    await editClient(context, client.id, { ...EMPTY_CLIENT_INPUT, name: 'Renamed' });

    expect(await findClient(context.database.reader, client.id)).toMatchObject({ name: 'Renamed' });
  });
});
