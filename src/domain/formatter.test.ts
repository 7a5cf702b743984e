import { createFormatter } from './formatter';

function createTestFormatter({ languageTag = 'en-GB', currency = 'GBP', uses24HourClock = true }) {
  return createFormatter(
    { languageTag, uses24HourClock },
    { currency, phoneCountry: 'GB' },
    '2027-01-12',
  );
}

describe('formatMoney', () => {
  it.each([
    ['en-GB', 'GBP', 16000, '£160'],
    ['en-GB', 'GBP', -960, '-£9.60'],
    ['en-GB', 'JPY', 450000, '¥4,500'],
    ['it-IT', 'EUR', 1250, '12,50\u00A0€'],
  ])('in %s formats %s %i as %s', (languageTag, currency, amount, expectedText) => {
    expect(createTestFormatter({ languageTag, currency }).formatMoney(amount)).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it.each([
    [true, 540, '09:00'],
    [true, 1440, '00:00'],
    [false, 0, '12:00 AM'],
    [false, 720, '12:00 PM'],
    [false, 810, '1:30 PM'],
  ])(
    'with uses24HourClock=%p formats minute %i as %s',
    (uses24HourClock, minuteOfDay, expectedText) => {
      expect(createTestFormatter({ uses24HourClock }).formatTime(minuteOfDay)).toBe(expectedText);
    },
  );
});

describe('formatRelativeDate', () => {
  it.each([
    ['en-GB', '2027-01-13', 'Tomorrow'],
    ['en-GB', '2027-03-01', '1 Mar'],
    ['en-US', '2027-03-01', 'Mar 1'],
    ['en-GB', '2026-12-01', '1 Dec 2026'],
  ])('in %s formats %s as %s', (languageTag, date, expectedText) => {
    expect(createTestFormatter({ languageTag }).formatRelativeDate(date, 'shortDayMonth')).toBe(
      expectedText,
    );
  });
});
