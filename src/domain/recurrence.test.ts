import { listExtensionDates, listOccurrenceDates } from './recurrence';

describe('listOccurrenceDates', () => {
  it('repeats every N weeks for a count', () => {
    expect(
      listOccurrenceDates('2027-03-16', { unit: 'week', interval: 2, occurrenceCount: 3 }),
    ).toEqual(['2027-03-16', '2027-03-30', '2027-04-13']);
  });

  it('includes untilDate', () => {
    expect(
      listOccurrenceDates('2027-01-12', { unit: 'week', interval: 1, untilDate: '2027-01-19' }),
    ).toEqual(['2027-01-12', '2027-01-19']);
  });

  it('returns to the 31st after a shorter month', () => {
    expect(
      listOccurrenceDates('2027-01-31', { unit: 'month', interval: 1, occurrenceCount: 3 }),
    ).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  it.each([{ occurrenceCount: 500 }, { untilDate: '2099-01-01' }])(
    'stops at 104 dates for %j',
    (end) => {
      expect(listOccurrenceDates('2027-01-12', { unit: 'week', interval: 1, ...end })).toHaveLength(
        104,
      );
    },
  );
});

describe('listExtensionDates', () => {
  it('keeps the original day of the month', () => {
    expect(
      listExtensionDates({ firstDate: '2027-01-31', unit: 'month', interval: 1 }, '2027-02-28', 2),
    ).toEqual(['2027-03-31', '2027-04-30']);
  });

  it('does not repeat a last occurrence that was moved a day earlier', () => {
    expect(
      listExtensionDates({ firstDate: '2027-01-12', unit: 'week', interval: 1 }, '2027-01-18', 1),
    ).toEqual(['2027-01-26']);
  });
});
