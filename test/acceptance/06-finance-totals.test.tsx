import { screen } from '@testing-library/react-native';

import { seedAppointment } from '../builders/appointments';
import { buildMaterialLine, seedMaterial } from '../builders/catalog';
import { createDevice, renderApp } from '../render-app';
import { fillField, openTab, pressButton, pressControl } from '../user-actions';

it('shows the income, expenses and profit of the month', async () => {
  const device = await createDevice();
  const material = await seedMaterial(device, { unitCost: 10000 });
  await seedAppointment(device, { price: 150000, materials: [buildMaterialLine(material, 2000)] });
  await renderApp(device);
  await pressButton(/Sofia Marchetti/);
  await pressButton('Complete');
  await pressButton('Back');

  await openTab('Finance');
  await pressButton('Add expense');
  await fillField('Amount', '300');
  await pressControl('radio', 'Rent');
  await pressButton('Save expense');

  expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  expect(await screen.findByLabelText('Income, £1,500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expenses, £500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit, £1,000')).toBeOnTheScreen();
});
