import { getNextBirthdayDate } from './birthday';

describe('getNextBirthdayDate', () => {
  it.each([
    ['1990-03-14', '2027-01-12', '2027-03-14'],
    ['--01-12', '2027-01-12', '2027-01-12'],
    ['--01-05', '2027-12-20', '2028-01-05'],
    ['--02-29', '2027-01-12', '2027-02-28'],
    ['--02-29', '2027-03-01', '2028-02-29'],
  ])('for %s on %s is %s', (birthday, today, expectedDate) => {
    expect(getNextBirthdayDate(birthday, today)).toBe(expectedDate);
  });
});
