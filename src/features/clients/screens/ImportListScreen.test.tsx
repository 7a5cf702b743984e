import { screen } from '@testing-library/react-native';

import { countClients } from '@/database/client.repository';

import { seedClients } from '../../../../test/builders/clients';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { fillField, openTab, pressButton } from '../../../../test/user-actions';

async function pasteList(listText: string, existingDevice?: TestContext) {
  const device = await renderApp(existingDevice);
  await openTab('More');
  await pressButton(/^Paste a list/);
  await fillField('Your list', listText);
  return device;
}

describe('ImportListScreen', () => {
  it('marks each row as new, duplicate or unreadable', async () => {
    await pasteList('Mei 07700 900264\nMei T 07700900264\nZoe 12345');

    await pressButton('Preview');

    expect(await screen.findByText('1 new · 1 duplicate · 1 unreadable')).toBeOnTheScreen();
  });

  it('undoes an import', async () => {
    const device = await pasteList('Mei 07700 900264\nZoe');
    await pressButton('Preview');
    await pressButton('Import 2 clients');

    await pressButton('Undo');

    expect(await countClients(device.database.reader)).toBe(0);
  });

  it('refuses an oversized list as soon as it is pasted', async () => {
    await pasteList('Mei\n'.repeat(5001));

    expect(screen.getByText(/over 5,000 lines/)).toBeOnTheScreen();
  });

  it('keeps the selection while the Paywall is open', async () => {
    const device = await createDevice();
    await seedClients(device, 9);
    await pasteList('Mei\nZoe', device);
    await pressButton('Preview');

    await pressButton('Import 2 clients');
    await pressButton('Subscribe');
    await pressButton('Continue');
    await pressButton('Import 2 clients');

    expect(await countClients(device.database.reader)).toBe(11);
  });
});
