import fc from 'fast-check';

import { listExpenses } from '@/database/expense.repository';
import {
  listCompletedAppointments,
  listDayTotals,
  listMaterialTotals,
} from '@/database/finance.repository';
import { APPOINTMENT_STATUSES } from '@/domain/appointment';
import { addDays, createDateRange, getMonthRange, listDates } from '@/domain/date';
import { createDateTime } from '@/domain/date-time';
import { getDayTotals, sumTotals } from '@/domain/finance';
import { sumIntegers } from '@/domain/integer';

import { seedAppointment } from '../../test/builders/appointments';
import { buildMaterialLine, seedMaterial } from '../../test/builders/catalog';
import { seedClient } from '../../test/builders/clients';
import { seedExpense } from '../../test/builders/expenses';
import { createTestContext, type TestContext } from '../../test/test-context';
import { getFinanceReport } from './finance.service';

async function getMonthTotals(context: TestContext, date = '2027-01-12') {
  const report = await getFinanceReport(
    context.database.reader,
    { unit: 'month', range: getMonthRange(date) },
    date,
  );
  return report.totals;
}

describe('getFinanceReport', () => {
  it('rounds each material line half up before adding', async () => {
    const context = await createTestContext();
    const materialLines = [buildMaterialLine(await seedMaterial(context, { unitCost: 201 }), 500)];
    await seedAppointment(context, { status: 'completed', materials: materialLines });
    await seedAppointment(context, { status: 'completed', materials: materialLines });

    expect(await getMonthTotals(context)).toMatchObject({ expenses: 202 });
  });

  it.each(['scheduled', 'cancelled', 'noShow'] as const)(
    'counts neither the price nor the materials of a %s appointment',
    async (status) => {
      const context = await createTestContext();
      await seedAppointment(context, {
        status,
        materials: [buildMaterialLine(await seedMaterial(context), 1000)],
      });

      expect(await getMonthTotals(context)).toMatchObject({ income: 0, expenses: 0 });
    },
  );

  it('counts an evening appointment on 31 August in New York toward August', async () => {
    const context = await createTestContext();
    context.clock.setTimeZone('America/New_York');
    await seedAppointment(context, { start: '2027-08-31T21:00', status: 'completed' });

    expect(await getMonthTotals(context, '2027-08-01')).toMatchObject({ income: 5500 });
  });

  it('counts an overnight appointment toward its start date', async () => {
    const context = await createTestContext();
    await seedAppointment(context, {
      start: '2027-01-10T23:00',
      durationMin: 120,
      status: 'completed',
    });

    const days = await listDayTotals(context.database.reader, getMonthRange('2027-01-10'));

    expect(days).toMatchObject([{ date: '2027-01-10', income: 5500 }]);
  });
});

describe('for any records and range', () => {
  const allRows = { offset: 0, limit: 100 };
  const dateArbitrary = fc
    .integer({ min: 0, max: 20 })
    .map((dayOffset) => addDays('2026-12-22', dayOffset));
  const amountArbitrary = fc.integer({ min: 1, max: 999_999_999 });
  const bookingArbitrary = fc.record({
    date: dateArbitrary,
    minuteOfDay: fc.constantFrom(0, 600, 1439),
    status: fc.constantFrom('completed' as const, ...APPOINTMENT_STATUSES),
    price: amountArbitrary,
    lines: fc.array(
      fc.record({ quantity: fc.integer({ min: 1, max: 5000 }), unitCost: fc.nat(99_999) }),
      { maxLength: 3 },
    ),
  });

  it('gives the same sums in the totals, the chart and the lists', async () => {
    const property = fc.asyncProperty(
      fc.array(bookingArbitrary, { minLength: 3, maxLength: 15 }),
      fc.array(fc.record({ date: dateArbitrary, amount: amountArbitrary })),
      fc
        .tuple(dateArbitrary, fc.integer({ min: 1, max: 20 }))
        .map((values) => createDateRange(...values)),
      async (bookings, entries, range) => {
        const context = await createTestContext();
        const { reader } = context.database;
        const { id: clientId } = await seedClient(context);
        for (const { date, minuteOfDay, lines, ...fields } of bookings) {
          const materialLines = await Promise.all(
            lines.map(async ({ quantity, unitCost }) =>
              buildMaterialLine(await seedMaterial(context, { unitCost }), quantity),
            ),
          );
          await seedAppointment(context, {
            ...fields,
            clientId,
            start: createDateTime(date, minuteOfDay),
            materials: materialLines,
          });
        }
        for (const entry of entries) await seedExpense(context, entry);

        const dates = listDates(range);
        const completedBookings = bookings.filter(
          ({ date, status }) => status === 'completed' && dates.includes(date),
        );
        const expectedSums = {
          income: sumIntegers(completedBookings.map(({ price }) => price)),
          expenses: sumIntegers([
            ...completedBookings.flatMap(({ lines }) =>
              lines.map((line) => Math.round((line.quantity * line.unitCost) / 1000)),
            ),
            ...entries.filter(({ date }) => dates.includes(date)).map(({ amount }) => amount),
          ]),
        };

        const report = await getFinanceReport(reader, { unit: 'custom', range }, '2027-01-12');
        const appointmentRows = await listCompletedAppointments(reader, range, allRows);
        const materialRows = await listMaterialTotals(reader, range);
        const expenseRows = await listExpenses(reader, range, allRows);

        expect(report.totals).toMatchObject(expectedSums);
        expect(sumTotals(dates.map((date) => getDayTotals(report, date)))).toMatchObject(
          expectedSums,
        );
        expect({
          income: sumIntegers(appointmentRows.map(({ price }) => price)),
          expenses: sumIntegers([
            ...materialRows.map(({ cost }) => cost),
            ...expenseRows.map(({ amount }) => amount),
          ]),
        }).toEqual(expectedSums);
      },
    );

    await fc.assert(property, { seed: 4, numRuns: 40 });
  });
});
