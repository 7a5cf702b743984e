import { screen } from '@testing-library/react-native';

import { findAppointment } from '@/database/appointment-details.repository';
import { clients } from '@/database/schema/clients';
import { deleteClient } from '@/services/client.service';

import { seedAppointment } from '../../../../test/builders/appointments';
import { seedClient, seedClients } from '../../../../test/builders/clients';
import { createDevice, renderApp } from '../../../../test/render-app';
import { openTab, pressButton } from '../../../../test/user-actions';

async function openDeletedClients(activeClientCount = 0) {
  const device = await createDevice();
  const client = await seedClient(device, {
    name: 'Mei Tanaka',
    phone: '+447700900264',
    birthday: '--03-14',
    notes: 'Fringe',
    alert: 'PPD',
  });
  const appointment = await seedAppointment(device, {
    clientId: client.id,
    status: 'completed',
    price: 5500,
    comment: 'Formula 6N',
  });
  await deleteClient(device, client.id);
  await seedClients(device, activeClientCount);
  await renderApp(device);
  await openTab('More');
  await pressButton(/^Deleted clients/);
  return { reader: device.database.reader, appointment };
}

describe('DeletedClientsScreen', () => {
  it('restores a client with their history', async () => {
    await openDeletedClients();

    await pressButton('Restore Mei Tanaka');
    await pressButton('Back');
    await openTab('Clients');

    expect(
      await screen.findByRole('button', { name: /^Mei Tanaka.*last visit: Today/ }),
    ).toBeOnTheScreen();
  });

  it('opens the Paywall instead of restoring when the plan is full', async () => {
    await openDeletedClients(10);

    await pressButton('Restore Mei Tanaka');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it("erases every personal detail from the client's row", async () => {
    const { reader } = await openDeletedClients();

    await pressButton('Erase Mei Tanaka');
    await pressButton('Erase');

    expect(JSON.stringify(await reader.select().from(clients))).not.toMatch(
      /tanaka|900264|03-14|Fringe|PPD/i,
    );
  });

  it('erases the comments and keeps the amounts', async () => {
    const { reader, appointment } = await openDeletedClients();

    await pressButton('Erase Mei Tanaka');
    await pressButton('Erase');

    expect(await findAppointment(reader, appointment.id)).toMatchObject({
      comment: '',
      price: 5500,
      status: 'completed',
    });
  });
});
