import { getWorkingHours, workingHoursSchema } from './schedule';

const hours = { isWorkday: true, startMin: 540, endMin: 1080, breaks: [] };

describe('workingHoursSchema', () => {
  it.each([
    [{ endMin: 540 }, 'The end must be after the start'],
    [{ breaks: [{ startMin: 780, endMin: 720 }] }, 'The break must end after it starts'],
    [{ breaks: [{ startMin: 1050, endMin: 1110 }] }, 'The break must be inside your working hours'],
    [
      {
        breaks: [
          { startMin: 720, endMin: 780 },
          { startMin: 750, endMin: 810 },
        ],
      },
      'This break overlaps another one',
    ],
  ])('rejects %j', (changes, expectedMessage) => {
    expect(() => workingHoursSchema.parse({ ...hours, ...changes })).toThrow(expectedMessage);
  });
});

describe('getWorkingHours', () => {
  it.each([
    ['2027-01-11', true],
    ['2027-01-15', true],
    ['2027-01-16', false],
    ['2027-01-17', false],
  ])('on first run gives %s isWorkday=%p with 09:00–18:00', (date, isWorkday) => {
    expect(getWorkingHours({ templates: [], overrides: [] }, date)).toEqual({
      ...hours,
      isWorkday,
    });
  });

  it("replaces the template's breaks with those of an override", () => {
    const templates = [{ ...hours, weekday: 2, breaks: [{ startMin: 720, endMin: 780 }] }];
    const overrides = [{ ...hours, date: '2027-01-12' }];

    expect(getWorkingHours({ templates, overrides }, '2027-01-12').breaks).toEqual([]);
  });
});
