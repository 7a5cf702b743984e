import fc from 'fast-check';

import { listAvailableSlots } from './available-slots';
import { createDateTime } from './date-time';
import { createDayPlans } from './day-plan';

const DATES = ['2027-01-11', '2027-01-12', '2027-01-13'];

describe('listAvailableSlots', () => {
  it('starts at the end of an appointment and continues on the half hour', () => {
    const workingHours = { isWorkday: true, startMin: 540, endMin: 720, breaks: [] };
    const dayPlan = {
      date: '2027-01-13',
      workingHours,
      bookedRanges: [{ startMin: 540, endMin: 615 }],
    };

    expect(listAvailableSlots([dayPlan], 60, '2027-01-12T11:30')).toEqual([
      { date: '2027-01-13', startMins: [615, 630, 660] },
    ]);
  });

  it('never overlaps an appointment, a break, a day off or the past', () => {
    const minuteInThreeDays = fc.integer({ min: 0, max: 3 * 1440 - 1 });
    const duration = fc.integer({ min: 5, max: 300 });
    const hours = fc.record({
      isWorkday: fc.boolean(),
      startMin: fc.integer({ min: 0, max: 600 }),
      endMin: fc.integer({ min: 900, max: 1440 }),
      breaks: fc.array(
        fc.record({
          startMin: fc.integer({ min: 600, max: 749 }),
          endMin: fc.integer({ min: 750, max: 900 }),
        }),
        { maxLength: 1 },
      ),
    });
    const bookings = fc.array(fc.record({ offsetMin: minuteInThreeDays, durationMin: duration }));

    fc.assert(
      fc.property(
        fc.tuple(hours, hours, hours),
        bookings,
        duration,
        minuteInThreeDays,
        (dayHours, booked, durationMin, nowMin) => {
          const overrides = dayHours.map((override, index) => ({
            ...override,
            date: DATES[index],
          }));
          const spans = booked.map((booking) => ({
            ...booking,
            start: createDateTime(DATES[0], booking.offsetMin),
          }));

          const days = listAvailableSlots(
            createDayPlans(DATES, { templates: [], overrides }, spans),
            durationMin,
            createDateTime(DATES[0], nowMin),
          );

          const invalidStarts = days.flatMap(({ date, startMins }) => {
            const day = dayHours[DATES.indexOf(date)];
            return startMins.filter((startMin) => {
              const endMin = startMin + durationMin;
              const offsetMin = DATES.indexOf(date) * 1440 + startMin;
              return (
                !day.isWorkday ||
                offsetMin < nowMin ||
                startMin < day.startMin ||
                endMin > day.endMin ||
                day.breaks.some((range) => startMin < range.endMin && range.startMin < endMin) ||
                booked.some(
                  (other) =>
                    offsetMin < other.offsetMin + other.durationMin &&
                    other.offsetMin < offsetMin + durationMin,
                )
              );
            });
          });
          expect(invalidStarts).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
