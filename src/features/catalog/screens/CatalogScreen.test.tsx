import { screen } from '@testing-library/react-native';

import { listServices } from '@/database/catalog.repository';
import { changeArchived } from '@/services/catalog.service';

import { seedService } from '../../../../test/builders/catalog';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { fillField, openTab, pressButton, pressControl } from '../../../../test/user-actions';

async function openCatalog(device?: TestContext) {
  await renderApp(device);
  await openTab('More');
  await pressButton(/^Services & Materials/);
}

describe('CatalogScreen', () => {
  it('adds a material', async () => {
    await openCatalog();
    await pressControl('radio', 'Materials');

    await pressButton('Add material');
    await fillField('Name', 'Toner');
    await fillField('Unit', 'ml');
    await fillField('Cost per unit', '0,14');
    await pressButton('Save material');

    expect(await screen.findByRole('button', { name: 'Toner, £0.14 per ml' })).toBeOnTheScreen();
  });

  it('names the cause of an invalid price', async () => {
    await openCatalog();
    await pressButton('Add service');

    await fillField('Price', '-5');
    await pressButton('Save service');

    expect(screen.getByText("The amount can't be negative")).toBeOnTheScreen();
  });

  it('hides an archived service from the booking picker', async () => {
    const device = await createDevice();
    await seedService(device, { name: 'Cut' });
    await seedService(device, { name: 'Perm' });
    await openCatalog(device);

    await pressButton(/^Perm/);
    await pressButton('Archive');
    await pressButton('Back');
    await openTab('Calendar');
    await pressButton('Book at 14:00');
    await pressButton('Close');
    await pressButton('Add service');

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/^Cut/);
  });

  it('unarchives a service', async () => {
    const device = await createDevice();
    const { id } = await seedService(device, { name: 'Perm' });
    await changeArchived(device, { kind: 'service', id, archived: true });
    await openCatalog(device);

    await pressButton(/^Perm/);
    await pressButton('Unarchive');

    expect(await listServices(device.database.reader)).toMatchObject([{ archived: false }]);
  });
});
