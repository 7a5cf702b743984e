import { addDays, getMonthRange, getWeekRange, listDates } from './date';

describe('addDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    // In Santiago the clocks change at midnight on these two dates.
    ['2027-09-04', 1, '2027-09-05'],
    ['2027-04-03', 1, '2027-04-04'],
  ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('listDates', () => {
  it('lists each date once across a clock change', () => {
    expect(listDates({ startDate: '2027-09-04', endDate: '2027-09-07' })).toEqual([
      '2027-09-04',
      '2027-09-05',
      '2027-09-06',
    ]);
  });
});

describe('getWeekRange', () => {
  it.each([
    [1, '2027-01-04', '2027-01-11'],
    [0, '2027-01-10', '2027-01-17'],
    [6, '2027-01-09', '2027-01-16'],
  ])(
    'returns the week of Sunday 10 January when the first weekday is %i',
    (firstWeekday, startDate, endDate) => {
      expect(getWeekRange('2027-01-10', firstWeekday)).toEqual({ startDate, endDate });
    },
  );
});

describe('getMonthRange', () => {
  it('ends on the first day of the next month', () => {
    expect(getMonthRange('2027-12-31')).toEqual({ startDate: '2027-12-01', endDate: '2028-01-01' });
  });
});
