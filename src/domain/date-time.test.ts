import {
  addMinutes,
  convertToInstant,
  convertToLocalDateTime,
  localDateTimeSchema,
} from './date-time';

describe('addMinutes', () => {
  it.each([
    ['2027-01-10T23:00', 120, '2027-01-11T01:00'],
    ['2027-01-11T00:15', -30, '2027-01-10T23:45'],
    ['2027-09-04T23:30', 60, '2027-09-05T00:30'],
  ])('moves %s by %i minutes to %s', (dateTime, minuteCount, expectedDateTime) => {
    expect(addMinutes(dateTime, minuteCount)).toBe(expectedDateTime);
  });
});

const CONVERSIONS = [
  ['2027-11-09T10:00', 'America/New_York', '2027-11-09T15:00:00.000Z'],
  ['2027-08-31T21:00', 'America/New_York', '2027-09-01T01:00:00.000Z'],
  ['2027-06-10T00:15', 'Asia/Kolkata', '2027-06-09T18:45:00.000Z'],
  ['2027-09-05T01:00', 'America/Santiago', '2027-09-05T04:00:00.000Z'],
];

describe('convertToInstant', () => {
  it.each(CONVERSIONS)('converts %s in %s to %s', (dateTime, timeZone, expectedInstant) => {
    expect(convertToInstant(dateTime, timeZone).toISOString()).toBe(expectedInstant);
  });
});

describe('convertToLocalDateTime', () => {
  it.each(CONVERSIONS)('returns %s in %s for %s', (expectedDateTime, timeZone, instant) => {
    expect(convertToLocalDateTime(new Date(instant), timeZone)).toBe(expectedDateTime);
  });
});

describe('localDateTimeSchema', () => {
  it.each(['2027-02-30T10:00', '2027-01-12T24:00', '2027-01-12T10:00Z', '2027-01-12T10:00:00'])(
    'rejects %s',
    (dateTime) => {
      expect(localDateTimeSchema.safeParse(dateTime).success).toBe(false);
    },
  );
});
