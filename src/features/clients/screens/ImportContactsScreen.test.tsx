import { screen } from '@testing-library/react-native';

import type { ContactsAccess } from '@/core/device/contacts';
import { listActiveClients } from '@/database/client.repository';

import { createDevice, renderApp } from '../../../../test/render-app';
import {
  changeAppState,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/user-actions';

async function openContactImport(access: ContactsAccess) {
  const device = await createDevice();
  device.contacts.setAccess(access);
  device.contacts.setContacts([
    { name: 'Mei Tanaka', phones: ['07700 900264'], birthday: '--03-14' },
    { name: 'Plumber', phones: ['07700 900999'], birthday: null },
  ]);
  await renderApp(device);
  await openTab('Clients');
  await pressButton('Import from contacts');
  return device;
}

describe('ImportContactsScreen', () => {
  it('preselects nothing', async () => {
    await openContactImport('granted');

    expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  it('shows the free limit before any selection', async () => {
    await openContactImport('granted');

    expect(await screen.findByText('The free plan has room for 10 more clients')).toBeOnTheScreen();
  });

  it('imports a contact that is found by search and ticked', async () => {
    const device = await openContactImport('granted');

    await fillField('Search this list', 'mei');
    await pressControl('checkbox', /./);
    await pressButton('Import 1 client');

    expect(await listActiveClients(device.database.reader)).toMatchObject([
      { name: 'Mei Tanaka', phone: '+447700900264', birthday: '--03-14' },
    ]);
  });

  it('explains limited access', async () => {
    await openContactImport('limited');

    expect(await screen.findByText(/Only the contacts you shared/)).toBeOnTheScreen();
  });

  it('lists the contacts once denied access is granted in the system settings', async () => {
    const device = await openContactImport('denied');

    await pressButton('Open Settings');
    device.contacts.setAccess('granted');
    await changeAppState('active');

    expect(await screen.findByText('Mei Tanaka')).toBeOnTheScreen();
  });
});
