import { screen } from '@testing-library/react-native';

import { listDayAppointments } from '@/database/appointment-details.repository';
import { listActiveClients } from '@/database/client.repository';

import { buildMaterialLine, seedMaterial, seedService } from '../builders/catalog';
import { seedClient } from '../builders/clients';
import { createDevice, renderApp } from '../render-app';
import { fillField, openTab, pressButton, pressControl } from '../user-actions';

const SAVE_ERROR = "Couldn't save. Nothing was changed. Please try again.";

async function failBookingAt(statementPattern: RegExp) {
  const device = await createDevice();
  await seedClient(device);
  await seedService(device, { materials: [buildMaterialLine(await seedMaterial(device), 1000)] });
  await renderApp(device);
  await pressButton('Book at 14:00');
  await pressButton(/^Sofia Marchetti/);
  await pressButton('Add service');
  await pressControl('checkbox', /^Cut/);
  await pressButton('Done');
  await fillField('Comment', 'Shorter fringe');
  device.sqlite.failMatchingStatement(statementPattern);
  await pressButton('Save appointment');
  return device;
}

async function failImportAt(statementPattern: RegExp) {
  const device = await renderApp();
  await openTab('More');
  await pressButton(/^Paste a list/);
  await fillField('Your list', 'Mei\nNoor\nZoe');
  await pressButton('Preview');
  await pressControl('checkbox', /^Noor/);
  device.sqlite.failMatchingStatement(statementPattern);
  await pressButton('Import 2 clients');
  return device;
}

describe('a booking that fails', () => {
  it.each([/^begin/, /^insert into "material_uses"/, /^commit/])(
    'at %p shows an error and keeps the form',
    async (statementPattern) => {
      await failBookingAt(statementPattern);

      expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
      expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Shorter fringe');
    },
  );

  it('schedules no reminder', async () => {
    const device = await failBookingAt(/^commit/);

    expect(device.notifier.listPending()).toEqual([]);
  });

  it('is saved once, with every field, on the next attempt', async () => {
    const device = await failBookingAt(/^commit/);

    await pressButton('Save appointment');

    expect(await listDayAppointments(device.database.reader, '2027-01-12')).toMatchObject([
      {
        client: { name: 'Sofia Marchetti' },
        start: '2027-01-12T14:00',
        services: [{ nameAtBooking: 'Cut' }],
        materials: [{ nameAtUse: 'Toner' }],
        comment: 'Shorter fringe',
      },
    ]);
  });
});

describe('an import that fails', () => {
  it.each([/^begin/, /^insert into "clients"/, /^commit/])(
    'at %p shows an error and keeps the selection',
    async (statementPattern) => {
      const device = await failImportAt(statementPattern);

      expect(device.toast.messages).toEqual([SAVE_ERROR]);
      expect(screen.getByRole('button', { name: 'Import 2 clients' })).toBeEnabled();
    },
  );

  it('adds the selected clients on the next attempt', async () => {
    const device = await failImportAt(/^commit/);

    await pressButton('Import 2 clients');

    expect(await listActiveClients(device.database.reader)).toMatchObject([
      { name: 'Mei' },
      { name: 'Zoe' },
    ]);
  });
});
