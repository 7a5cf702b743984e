import { calculateAxisMaximum, formatProfitChange } from './finance';

describe('formatProfitChange', () => {
  it.each([
    [11200, 10000, '+12%'],
    [5000, 10000, '−50%'],
    [10000, 10000, 'No change'],
    [5000, 0, '+£50'],
    [-2000, -5000, '+£30'],
    [-2000, 5000, '−£70'],
    [100100, 100000, '+£1'],
    [50000, 100, '+£499'],
  ])('formats %d after %d as %s', (profit, previousProfit, expectedText) => {
    expect(formatProfitChange(profit, previousProfit, (amount) => `£${amount / 100}`)).toBe(
      expectedText,
    );
  });
});

describe('calculateAxisMaximum', () => {
  it.each([
    [0, 0, 1000],
    [45500, 12000, 50000],
    [4000, 20000, 20000],
    [999_999_999, 0, 1_000_000_000],
  ])('covers income %d and expenses %d with %d', (income, expenseAmount, expectedMaximum) => {
    expect(calculateAxisMaximum([{ income, expenses: expenseAmount }])).toBe(expectedMaximum);
  });
});
