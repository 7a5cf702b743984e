import { BOOKED_STATUSES } from '@/domain/appointment';
import { createDateRange, listDates } from '@/domain/date';
import { getDate } from '@/domain/date-time';
import { calculateDayLoad } from '@/domain/day-load';
import { createDayPlans, type DayPlan } from '@/domain/day-plan';
import { listWorkingRanges } from '@/domain/schedule';
import { doRangesOverlap, subtractRanges } from '@/domain/time-range';
import { userDataSchema } from '@/domain/user-data';

import { DATASET_NAMES, type Dataset } from './dataset';
import { generateDataset } from './generate-dataset';

const TODAY = '2027-01-12';

const datasetSchema = userDataSchema.omit({ messageTemplates: true });

function listDayPlans(dataset: Dataset, dates: string[]): DayPlan[] {
  const schedule = { templates: dataset.scheduleTemplates, overrides: dataset.scheduleOverrides };
  const spans = dataset.appointments
    .filter(({ status }) => BOOKED_STATUSES.includes(status))
    .map((appointment) => ({ ...appointment, clientName: '' }));
  return createDayPlans(dates, schedule, spans);
}

describe('generateDataset', () => {
  it.each(DATASET_NAMES)('generates only valid records for %s', (name) => {
    expect(datasetSchema.safeParse(generateDataset(name, TODAY, 1)).error).toBeUndefined();
  });

  it.each([
    ['typical', 300, 5000],
    ['large', 3000, 50_000],
  ] as const)('gives %s %i clients and %i appointments', (name, clientCount, appointmentCount) => {
    const { clients, appointments } = generateDataset(name, TODAY, 1);

    expect([clients.length, appointments.length]).toEqual([clientCount, appointmentCount]);
  });

  it('returns equal records for equal seeds', () => {
    expect(generateDataset('typical', TODAY, 7)).toEqual(generateDataset('typical', TODAY, 7));
  });

  it('returns other clients for another seed', () => {
    expect(generateDataset('typical', TODAY, 7).clients).not.toEqual(
      generateDataset('typical', TODAY, 8).clients,
    );
  });

  it('gives demo every appointment status', () => {
    const statuses = generateDataset('demo', TODAY, 1).appointments.map(({ status }) => status);

    expect(new Set(statuses)).toEqual(new Set(['scheduled', 'completed', 'cancelled', 'noShow']));
  });
});

describe.each(listDates(createDateRange(TODAY, 7)))('demo generated on %s', (today) => {
  const dataset = generateDataset('demo', today, 1);
  const weekLevels = listDayPlans(dataset, listDates(createDateRange(today, 7))).map(
    (dayPlan) => calculateDayLoad(dayPlan).level,
  );
  const bookedDayPlans = listDayPlans(
    dataset,
    [...new Set(dataset.appointments.map(({ start }) => getDate(start)))].sort(),
  );

  it('has a medium load today and a high load tomorrow', () => {
    expect(weekLevels.slice(0, 2)).toEqual(['medium', 'high']);
  });

  it('shows every load level within a week', () => {
    expect(new Set(weekLevels)).toEqual(new Set(['off', 'low', 'medium', 'high']));
  });

  it('books nothing outside working hours', () => {
    const outsideRanges = bookedDayPlans.flatMap(({ bookedRanges, workingHours }) =>
      subtractRanges(bookedRanges, listWorkingRanges(workingHours)),
    );

    expect(outsideRanges).toEqual([]);
  });

  it('books no overlapping appointments', () => {
    const overlappingRanges = bookedDayPlans.flatMap(({ bookedRanges }) =>
      bookedRanges.filter((range) =>
        bookedRanges.some((other) => other !== range && doRangesOverlap(range, other)),
      ),
    );

    expect(overlappingRanges).toEqual([]);
  });
});
