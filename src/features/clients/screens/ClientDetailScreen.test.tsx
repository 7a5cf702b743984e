import { screen } from '@testing-library/react-native';

import { seedAppointment } from '../../../../test/builders/appointments';
import { seedClient } from '../../../../test/builders/clients';
import { createDevice, renderApp } from '../../../../test/render-app';
import { openTab, pressButton } from '../../../../test/user-actions';

async function openClientWithHistory() {
  const device = await createDevice();
  const { id: clientId } = await seedClient(device, {
    phone: '+442079460123',
    alert: 'PPD allergy',
  });
  await seedAppointment(device, { clientId, start: '2027-01-05T09:00', status: 'noShow' });
  await seedAppointment(device, { clientId, start: '2027-01-12T09:00', status: 'completed' });
  await seedAppointment(device, { clientId, start: '2027-01-12T14:00' });
  await renderApp(device);
  await openTab('Clients');
  await pressButton(/^Sofia Marchetti/);
}

async function deleteOpenClient() {
  await pressButton('Delete client');
  await pressButton('Delete');
}

describe('ClientDetailScreen', () => {
  it('counts only completed appointments in the total', async () => {
    await openClientWithHistory();

    expect(await screen.findByLabelText('Total spent: £55')).toBeOnTheScreen();
  });

  it('counts no-shows', async () => {
    await openClientWithHistory();

    expect(await screen.findByLabelText('No-shows: 1')).toBeOnTheScreen();
  });

  it('says how many upcoming appointments a deletion cancels', async () => {
    await openClientWithHistory();

    await pressButton('Delete client');

    expect(screen.getByText(/^1 upcoming visit will be cancelled/)).toBeOnTheScreen();
  });

  it("cancels a deleted client's upcoming appointments", async () => {
    await openClientWithHistory();

    await deleteOpenClient();
    await openTab('Calendar');

    expect(
      await screen.findByRole('button', { name: 'Deleted client, Today, 14:00, Cancelled' }),
    ).toBeOnTheScreen();
  });

  it("keeps a deleted client's completed appointments without their name or alert", async () => {
    await openClientWithHistory();

    await deleteOpenClient();
    await openTab('Calendar');

    expect(
      await screen.findByRole('button', {
        name: 'Deleted client, 09:00–10:00, Visit, £55, Completed',
      }),
    ).toBeOnTheScreen();
  });
});
