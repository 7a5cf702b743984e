import { screen } from '@testing-library/react-native';

import { listScheduledAppointments } from '@/database/appointment-details.repository';
import { createDraftLines } from '@/domain/appointment-draft';
import { createDateRange, getMonthRange } from '@/domain/date';
import { createDefaultTemplate } from '@/domain/schedule';
import { saveOverridePeriod } from '@/services/schedule.service';

import { seedAppointment } from '../../../../test/builders/appointments';
import { buildMaterialLine, seedMaterial, seedService } from '../../../../test/builders/catalog';
import { seedClient, seedClients } from '../../../../test/builders/clients';
import { createDevice, renderApp } from '../../../../test/render-app';
import { fillField, pressButton, pressControl } from '../../../../test/user-actions';

async function renderAppWithRegularClient() {
  const device = await createDevice();
  const material = await seedMaterial(device, { name: 'Toner', unitCost: 400 });
  const cut = await seedService(device, { name: 'Cut', durationMin: 60, price: 5500 });
  await seedService(device, {
    name: 'Gloss',
    durationMin: 30,
    price: 3000,
    materials: [buildMaterialLine(material, 1000)],
  });
  await seedAppointment(device, {
    ...createDraftLines([cut.id], [cut]),
    start: '2027-01-12T10:00',
    status: 'completed',
  });
  return renderApp(device);
}

async function openEditorAt(time: string) {
  const device = await renderAppWithRegularClient();
  await pressButton(`Book at ${time}`);
  await pressButton(/^Sofia Marchetti/);
  return device;
}

async function addGloss() {
  await pressButton('Add service');
  await pressControl('checkbox', /^Gloss/);
  await pressButton('Done');
}

async function typePrice(priceText: string) {
  await pressButton(/^Price/);
  await fillField('Price', priceText);
  await pressButton('Done');
}

describe('NewAppointmentScreen', () => {
  it("books a recent client's last services in 4 taps", async () => {
    await renderAppWithRegularClient();

    await pressControl('radio', /^Thursday/);
    await pressButton('Book at 15:30');
    await pressButton(/^Sofia Marchetti/);
    await pressButton('Save appointment');

    expect(
      await screen.findByRole('button', {
        name: 'Sofia Marchetti, 15:30–16:30, Cut, £55, Scheduled',
      }),
    ).toBeOnTheScreen();
  });

  it('books a new client and a new service without leaving the editor', async () => {
    await renderApp();
    await pressButton('Book at 14:00');

    await fillField('Search name or phone', 'Mei Tanaka');
    await pressButton('New client');
    await pressButton('Save client');
    await pressButton('Add service');
    await pressButton('New service');
    await fillField('Name', 'Manicure');
    await fillField('Price', '12,50');
    await pressButton('Save service');
    await pressButton('Done');
    await pressButton('Save appointment');

    expect(
      await screen.findByRole('button', { name: /^Mei Tanaka, 14:00–15:00, Manicure, £12.50/ }),
    ).toBeOnTheScreen();
  });

  it('names the appointment that it overlaps', async () => {
    await openEditorAt('09:30');

    expect(await screen.findByText('Overlaps Sofia Marchetti, 10:00–11:00')).toBeOnTheScreen();
  });

  it('saves despite an overlap', async () => {
    await openEditorAt('09:30');

    await pressButton('Save appointment');

    expect(await screen.findByRole('button', { name: /09:30–10:30/ })).toBeOnTheScreen();
  });

  it('offers the confirmation after the booking is saved', async () => {
    const device = await createDevice();
    await seedClient(device, { name: 'Mei Tanaka', phone: '+447700900264' });
    await renderApp(device);
    await pressButton('Book at 14:00');
    await pressButton(/^Mei Tanaka/);
    await pressButton('Save appointment');

    await pressButton('Send confirmation');

    expect(device.smsComposer.messages).toMatchObject([
      { text: expect.stringContaining('booked for Tuesday 12 January at 14:00') },
    ]);
  });

  it('requires a client', async () => {
    await renderApp();
    await pressButton('Book at 14:00');
    await pressButton('Close');

    await pressButton('Save appointment');

    expect(await screen.findByRole('alert', { name: 'Choose a client' })).toBeOnTheScreen();
  });

  it('keeps a typed price when the services change', async () => {
    await openEditorAt('14:00');
    await typePrice('40');

    await addGloss();

    expect(screen.getByRole('button', { name: 'Price, £40' })).toBeOnTheScreen();
  });

  it('returns a typed price to the sum of the services', async () => {
    await openEditorAt('14:00');
    await typePrice('40');

    await pressButton(/^Price/);
    await pressButton(/^Use the services' total/);

    expect(screen.getByRole('button', { name: 'Price, £55' })).toBeOnTheScreen();
  });

  it("prefills a service's default materials", async () => {
    await openEditorAt('14:00');

    await addGloss();

    expect(screen.getByRole('button', { name: 'Materials, 1 item · £4' })).toBeOnTheScreen();
  });

  it('takes a typed quantity of a material', async () => {
    await openEditorAt('14:00');

    await pressButton(/^Materials/);
    await fillField('Quantity of Toner', '2,5');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Materials, 1 item · £10' })).toBeOnTheScreen();
  });

  it('keeps typed materials when the client is picked afterwards', async () => {
    await renderAppWithRegularClient();
    await pressButton('Book at 14:00');
    await pressButton('Close');
    await pressButton(/^Materials/);
    await fillField('Quantity of Toner', '1');
    await pressButton('Done');

    await pressButton('Choose a client');
    await pressButton(/^Sofia Marchetti/);

    expect(screen.getByRole('button', { name: 'Materials, 1 item · £4' })).toBeOnTheScreen();
  });

  it('keeps the draft while the Paywall is open', async () => {
    const device = await createDevice();
    await seedClients(device, 10);
    await renderApp(device);
    await pressButton('Book at 14:00');
    await fillField('Search name or phone', 'Mei Tanaka');

    await pressButton('New client');
    await pressButton('Subscribe');
    await pressButton('Continue');
    await pressButton('New client');
    await pressButton('Save client');
    await pressButton('Save appointment');

    expect(
      await screen.findByRole('button', { name: /^Mei Tanaka, 14:00–15:00/ }),
    ).toBeOnTheScreen();
  });

  it('leaves out a conflicting date of a series that the user drops', async () => {
    const device = await openEditorAt('14:00');
    await saveOverridePeriod(device, {
      range: createDateRange('2027-01-19', 1),
      hours: createDefaultTemplate(0),
    });

    await pressButton(/^Repeat/);
    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Tue 19 Jan, Falls on a day off');
    await pressButton('Done');
    await pressButton('Save 7 visits');

    const booked = await listScheduledAppointments(
      device.database.reader,
      getMonthRange('2027-01-01'),
    );
    expect(booked.map(({ start }) => start)).toEqual(['2027-01-12T14:00', '2027-01-26T14:00']);
  });
});
