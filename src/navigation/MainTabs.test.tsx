import { screen } from '@testing-library/react-native';

import { seedAppointment } from '../../test/builders/appointments';
import { recordStatements } from '../../test/faults/database-inspection';
import { createDevice, renderApp } from '../../test/render-app';
import { openTab, pressButton } from '../../test/user-actions';

async function openAppointmentAfterFinance() {
  const device = await createDevice();
  await seedAppointment(device, { start: '2027-01-12T10:00', price: 5500 });
  await renderApp(device);
  await openTab('Finance');
  await openTab('Calendar');
  await pressButton(/^Sofia Marchetti, 10:00/);
  return device;
}

function countExpenseReads(statements: { statement: string }[]) {
  return statements.filter(({ statement }) => statement.includes('from "expenses"')).length;
}

describe('a hidden tab', () => {
  it('reads nothing after a write', async () => {
    const device = await openAppointmentAfterFinance();
    expect(countExpenseReads(device.sqlite.statements)).toBeGreaterThan(0);

    const statements = await recordStatements(device, () => pressButton('Complete'));

    expect(countExpenseReads(statements)).toBe(0);
  });

  it('shows the write when it is selected', async () => {
    await openAppointmentAfterFinance();
    await pressButton('Complete');
    await pressButton('Back');

    await openTab('Finance');

    expect(screen.getByLabelText('Income, £55')).toBeOnTheScreen();
  });

  it('reads nothing when it is selected without a write in between', async () => {
    const device = await openAppointmentAfterFinance();
    await pressButton('Back');

    expect(await recordStatements(device, () => openTab('Finance'))).toEqual([]);
  });
});
