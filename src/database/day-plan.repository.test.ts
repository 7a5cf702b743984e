import { listBookingConflicts } from '@/domain/booking-conflict';
import { getDate } from '@/domain/date-time';
import { createDefaultTemplate } from '@/domain/schedule';
import { sumRangeMinutes } from '@/domain/time-range';
import { saveWeeklyHours } from '@/services/schedule.service';

import { seedAppointment } from '../../test/builders/appointments';
import { createTestContext, type TestContext } from '../../test/test-context';
import { listDayPlans } from './day-plan.repository';

async function listConflictTypes(context: TestContext, start: string, excludedIds?: string[]) {
  const dayPlans = await listDayPlans(context.database.reader, [getDate(start)], excludedIds);
  return listBookingConflicts({ start, durationMin: 60 }, dayPlans).map(
    (conflict) => conflict.type,
  );
}

describe('listDayPlans', () => {
  it.each([
    ['scheduled', 60],
    ['completed', 60],
    ['cancelled', 0],
    ['noShow', 0],
  ])('counts a %s hour as %i booked minutes', async (status, expectedMinutes) => {
    const context = await createTestContext();
    await seedAppointment(context, { status });

    const [dayPlan] = await listDayPlans(context.database.reader, ['2027-01-12']);

    expect(sumRangeMinutes(dayPlan.bookedRanges)).toBe(expectedMinutes);
  });

  it('splits an overnight appointment between its two dates', async () => {
    const context = await createTestContext();
    await seedAppointment(context, { start: '2027-01-17T23:00', durationMin: 120 });

    const dayPlans = await listDayPlans(context.database.reader, ['2027-01-17', '2027-01-18']);

    expect(dayPlans.map((dayPlan) => sumRangeMinutes(dayPlan.bookedRanges))).toEqual([60, 60]);
  });
});

describe('listBookingConflicts', () => {
  it.each([
    ['2027-01-13T09:00', []],
    ['2027-01-13T11:00', []],
    ['2027-01-13T10:59', ['overlap']],
    ['2027-01-13T12:30', ['break']],
    ['2027-01-13T17:01', ['outsideHours']],
    ['2027-01-16T10:00', ['dayOff']],
  ])(
    'with an appointment at 10:00 and a break at 13:00, an hour from %s has %j',
    async (start, expectedTypes) => {
      const context = await createTestContext();
      await saveWeeklyHours(context, {
        weekdays: [3],
        hours: { ...createDefaultTemplate(3), breaks: [{ startMin: 780, endMin: 840 }] },
      });
      await seedAppointment(context, { start: '2027-01-13T10:00' });

      expect(await listConflictTypes(context, start)).toEqual(expectedTypes);
    },
  );

  it('finds an overlap with an appointment from the previous evening', async () => {
    const context = await createTestContext();
    await seedAppointment(context, { start: '2027-01-17T23:00', durationMin: 120 });

    expect(await listConflictTypes(context, '2027-01-18T00:30')).toContain('overlap');
  });

  it('ignores the appointment that is being edited', async () => {
    const context = await createTestContext();
    const { id, start } = await seedAppointment(context);

    expect(await listConflictTypes(context, start, [id])).toEqual([]);
  });
});
