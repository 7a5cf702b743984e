import { deviceClock } from './clock.adapter';

const mockCalendar = { timeZone: 'Europe/Berlin' };

jest.mock('expo-localization', () => ({ getCalendars: () => [{ ...mockCalendar }] }));

it("follows a change of the device's time zone", () => {
  expect(deviceClock.getTimeZone()).toBe('Europe/Berlin');

  mockCalendar.timeZone = 'America/New_York';

  expect(deviceClock.getTimeZone()).toBe('America/New_York');
});

it('returns a UTC offset for a zone name that the engine does not know', () => {
  mockCalendar.timeZone = 'Europe/Unknown';

  expect(deviceClock.getTimeZone()).toMatch(/^(Z|[+-]\d\d:\d\d)$/);
});
