import { calculateMedianIntervalDays, isRebookingDue } from './rebooking';

describe('calculateMedianIntervalDays', () => {
  it.each([
    [[], null],
    [[5], null],
    [[5, 5], null],
    [[0, 42], 42],
    [[200, 0, 28, 56], 28],
    [[0, 10, 30], 15],
    [[0, 0, 7, 7, 14], 7],
  ])('for day numbers %j is %p', (dayNumbers, expectedDays) => {
    expect(calculateMedianIntervalDays(dayNumbers)).toBe(expectedDays);
  });
});

describe('isRebookingDue', () => {
  it.each([
    [14, '2027-01-15', false],
    [14, '2027-01-16', true],
    [null, '2027-01-29', false],
    [null, '2027-01-30', true],
  ])('after 1 January with interval %p, on %s, is %p', (intervalDays, today, expectedResult) => {
    expect(isRebookingDue('2027-01-01', intervalDays, today)).toBe(expectedResult);
  });
});
