import { deviceClock } from './clock.adapter';

const mockCalendar = { timeZone: 'Europe/Berlin' };

jest.mock('expo-localization', () => ({ getCalendars: () => [{ ...mockCalendar }] }));

it("follows a change of the device's time zone", () => {
  expect(deviceClock.getTimeZone()).toBe('Europe/Berlin');

  mockCalendar.timeZone = 'America/New_York';

  expect(deviceClock.getTimeZone()).toBe('America/New_York');
});
