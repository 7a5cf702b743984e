import { getMonthRange } from './date';
import {
  changePeriodUnit,
  getComparisonRange,
  replaceFirstDate,
  replaceLastDate,
  shiftPeriod,
} from './finance-period';

describe('shiftPeriod', () => {
  it.each([
    ['month', '2027-01-01', '2027-02-01', 1, '2027-02-01', '2027-03-01'],
    ['week', '2027-01-04', '2027-01-11', -1, '2026-12-28', '2027-01-04'],
    ['custom', '2027-01-05', '2027-01-15', 1, '2027-01-15', '2027-01-25'],
  ] as const)(
    'moves the %s from %s to %s by %d',
    (unit, startDate, endDate, direction, expectedStart, expectedEnd) => {
      expect(shiftPeriod({ unit, range: { startDate, endDate } }, direction).range).toEqual({
        startDate: expectedStart,
        endDate: expectedEnd,
      });
    },
  );
});

describe('changePeriodUnit', () => {
  it.each([
    ['2027-01-01', 1, '2027-01-11'],
    ['2027-01-01', 0, '2027-01-10'],
    ['2026-11-01', 1, '2026-11-30'],
  ])(
    'from the month of %s with first weekday %d selects the week of %s',
    (date, firstWeekday, expectedStart) => {
      const period = changePeriodUnit(
        { unit: 'month', range: getMonthRange(date) },
        'week',
        '2027-01-12',
        firstWeekday,
      );

      expect(period.range.startDate).toBe(expectedStart);
    },
  );
});

describe('getComparisonRange', () => {
  it.each([
    ['the elapsed days for a month in progress', '2027-03-12', '2027-02-13'],
    ['no more than a shorter previous month', '2027-03-30', '2027-03-01'],
    ['the whole previous month for a past month', '2027-04-02', '2027-03-01'],
  ])('returns %s', (_, today, expectedEnd) => {
    expect(
      getComparisonRange({ unit: 'month', range: getMonthRange('2027-03-01') }, today),
    ).toEqual({ startDate: '2027-02-01', endDate: expectedEnd });
  });
});

describe('a custom range', () => {
  const range = { startDate: '2027-01-10', endDate: '2027-01-20' };

  it('becomes one day when its first date moves past its end', () => {
    expect(replaceFirstDate(range, '2027-01-20')).toEqual({
      startDate: '2027-01-20',
      endDate: '2027-01-21',
    });
  });

  it('becomes one day when its last date moves before its start', () => {
    expect(replaceLastDate(range, '2027-01-09')).toEqual({
      startDate: '2027-01-09',
      endDate: '2027-01-10',
    });
  });
});
