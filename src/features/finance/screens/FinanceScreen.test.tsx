import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { deleteClient } from '@/services/client.service';

import { seedAppointment } from '../../../../test/builders/appointments';
import { buildMaterialLine, seedMaterial } from '../../../../test/builders/catalog';
import { seedExpense } from '../../../../test/builders/expenses';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import { openTab, pickDateTime, pressButton, pressControl } from '../../../../test/user-actions';

async function openFinance(device?: TestContext) {
  await renderApp(device);
  await openTab('Finance');
}

/** Income of £50 on Tuesday 5 January and of £56 on Monday 11 January. */
async function openFinanceWithIncome() {
  const device = await createDevice();
  await seedAppointment(device, { start: '2027-01-05T10:00', price: 5000, status: 'completed' });
  await seedAppointment(device, { start: '2027-01-11T10:00', price: 5600, status: 'completed' });
  await openFinance(device);
  return device;
}

describe('FinanceScreen', () => {
  it('shows an empty state for a period without records', async () => {
    await openFinance();

    expect(await screen.findByText('No money in or out')).toBeOnTheScreen();
  });

  it('shows a loss when the expenses exceed the income', async () => {
    const device = await createDevice();
    await seedExpense(device);

    await openFinance(device);

    expect(await screen.findByLabelText('Loss, -£120')).toBeOnTheScreen();
  });

  it('compares the current week with the same days of the previous week', async () => {
    await openFinanceWithIncome();

    await pressControl('radio', 'Week');

    expect(screen.getByText('+12% on this time last week')).toBeOnTheScreen();
  });

  it('shows the previous period', async () => {
    await openFinanceWithIncome();
    await pressControl('radio', 'Week');

    await pressButton('Previous week');

    expect(screen.getByLabelText('Income, £50')).toBeOnTheScreen();
  });

  it('includes the last date of a custom range', async () => {
    const device = await openFinanceWithIncome();
    await pressControl('radio', 'Custom');

    await pickDateTime(device, /^To,/, '2027-01-05T12:00');

    expect(screen.getByLabelText('Income, £50')).toBeOnTheScreen();
  });

  it('summarizes the chart for screen readers', async () => {
    await openFinanceWithIncome();

    expect(
      screen.getByLabelText(
        'Chart by day, 1 Jan – 31 Jan. Income £106, expenses £0. Best day: Mon 11 Jan, £56',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the figures of the tapped day', async () => {
    await openFinanceWithIncome();
    await pressControl('radio', 'Week');
    await pressButton('Previous week');

    act(() => fireGestureHandler(getByGestureTestId('chart-segment-2027-01-04'), [{ x: 60 }]));

    expect(await screen.findByLabelText('Income £50, Expenses £0, Profit £50')).toBeOnTheScreen();
  });

  it('reaches another day with buttons', async () => {
    await openFinanceWithIncome();
    await pressButton(/^Best day/);

    await pressButton('Next day');

    expect(screen.getByText('Tue 12 Jan')).toBeOnTheScreen();
  });

  it('lists the completed appointment of a deleted client without the name', async () => {
    const device = await createDevice();
    const { clientId } = await seedAppointment(device, {
      start: '2027-01-05T10:00',
      status: 'completed',
    });
    await deleteClient(device, clientId);
    await openFinance(device);

    await pressButton('Completed visits, 1 visit, £55');

    expect(await screen.findByText('Deleted client')).toBeOnTheScreen();
  });

  it('lists each material with its total quantity', async () => {
    const device = await createDevice();
    const material = await seedMaterial(device, { unit: 'ml' });
    await seedAppointment(device, {
      status: 'completed',
      materials: [buildMaterialLine(material, 500)],
    });
    await seedAppointment(device, {
      status: 'completed',
      materials: [buildMaterialLine(material, 2000)],
    });
    await openFinance(device);

    await pressButton(/^Materials used.*£10$/);

    expect(await screen.findByText('2.5 ml · 2 visits')).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const device = await createDevice();
    device.sqlite.failMatchingStatement(/material_cost/);
    await openFinance(device);

    await pressButton('Retry');

    expect(await screen.findByLabelText('Profit, £0')).toBeOnTheScreen();
  });
});
