import { fireEvent, screen } from '@testing-library/react-native';

import { countClients } from '@/database/client.repository';

import { seedClient } from '../../../../test/builders/clients';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import {
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/user-actions';

async function openNewClientEditor(device?: TestContext) {
  const context = await renderApp(device);
  await openTab('Clients');
  await pressButton('New client');
  return context;
}

describe('ClientEditorScreen', () => {
  it('shows a saved client in the list', async () => {
    await openNewClientEditor();

    await fillField('Name', '  Inés   García ');
    await fillField('Phone', '020 7946 0123');
    await pressButton('Save client');

    expect(
      await screen.findByRole('button', { name: /^Inés García, 020 7946 0123/ }),
    ).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await openNewClientEditor();

    await pressButton('Save client');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('shows the parsed phone number', async () => {
    await openNewClientEditor();

    await fillField('Phone', '020 7946 0123');

    expect(screen.getByText('Saved as +442079460123')).toBeOnTheScreen();
  });

  it('warns about a number that another client has', async () => {
    const device = await createDevice();
    await seedClient(device, { name: 'Mei Tanaka', phone: '+442079460123' });
    await openNewClientEditor(device);

    await fillField('Phone', '020 7946 0123');

    expect(await screen.findByText('Mei Tanaka also has this number')).toBeOnTheScreen();
  });

  it('saves a birthday without a year', async () => {
    await openNewClientEditor();

    await fillField('Name', 'Mei Tanaka');
    await fillField('Day', '29');
    await pressButton(/^Month/);
    await pressControl('radio', 'February');
    await pressButton('Save client');
    await pressButton(/^Mei Tanaka/);

    expect(await screen.findByText('Birthday 29 February')).toBeOnTheScreen();
  });

  it('creates one client on a double tap', async () => {
    const device = await openNewClientEditor();
    await fillField('Name', 'Mei Tanaka');

    const saveButton = screen.getByRole('button', { name: 'Save client' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await countClients(device.database.reader)).toBe(1);
  });

  it('keeps the form when the user declines to discard it', async () => {
    await openNewClientEditor();
    await fillField('Name', 'Mei');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mei');
  });

  it('leaves without saving when the user discards the form', async () => {
    await openNewClientEditor();
    await fillField('Name', 'Mei');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });
});
