import { screen } from '@testing-library/react-native';

import { seedAppointment } from '../../../../test/builders/appointments';
import { seedClient } from '../../../../test/builders/clients';
import { createDevice, renderApp, restartApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { fillField, openTab, pressButton, pressControl } from '../../../../test/user-actions';

async function openClients(device: TestContext) {
  await renderApp(device);
  await openTab('Clients');
}

async function seedClientSeenOn(device: TestContext, name: string, date: string) {
  const client = await seedClient(device, { name });
  await seedAppointment(device, {
    clientId: client.id,
    start: `${date}T10:00`,
    status: 'completed',
  });
  return client;
}

describe('ClientsScreen', () => {
  it('says when a search matches no one', async () => {
    const device = await createDevice();
    await seedClient(device);
    await openClients(device);

    await fillField('Search name or phone', 'zz');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('shows the last completed appointment, not a later no-show', async () => {
    const device = await createDevice();
    const client = await seedClientSeenOn(device, 'Amara', '2027-01-04');
    await seedAppointment(device, {
      clientId: client.id,
      start: '2027-01-08T10:00',
      status: 'noShow',
    });

    await openClients(device);

    expect(
      await screen.findByRole('button', { name: /^Amara.*last visit: 4 Jan$/ }),
    ).toBeOnTheScreen();
  });

  it('sorts by the last appointment', async () => {
    const device = await createDevice();
    await seedClientSeenOn(device, 'Amara', '2027-01-04');
    await seedClientSeenOn(device, 'Zoe', '2027-01-08');
    await openClients(device);

    await pressButton('Sort by last visit');
    await restartApp(device);
    await openTab('Clients');

    const [firstRow] = await screen.findAllByRole('button', { name: /last visit:/ });
    expect(firstRow).toHaveAccessibleName(/^Zoe/);
  });

  it('lists as due back only a client past their interval with nothing booked', async () => {
    const device = await createDevice();
    await seedClientSeenOn(device, 'Overdue', '2026-11-01');
    await seedClientSeenOn(device, 'Recent', '2027-01-04');
    await seedClient(device, { name: 'New' });
    const bookedClient = await seedClientSeenOn(device, 'Booked', '2026-11-01');
    await seedAppointment(device, { clientId: bookedClient.id, start: '2027-02-01T10:00' });
    await openClients(device);

    await pressControl('radio', 'Due back · 1');

    expect(await screen.findByRole('button', { name: /^Book / })).toHaveAccessibleName(
      'Book Overdue',
    );
  });

  it('lists the birthdays of the next 30 days', async () => {
    const device = await createDevice();
    await seedClient(device, { name: 'Yesterday', birthday: '--01-11' });
    await seedClient(device, { name: 'Day 30', birthday: '1990-02-11' });
    await seedClient(device, { name: 'Day 31', birthday: '--02-12' });
    await openClients(device);

    await pressControl('radio', 'Birthdays · 1');

    expect(await screen.findByRole('button', { name: /^Book / })).toHaveAccessibleName(
      'Book Day 30',
    );
  });
});
