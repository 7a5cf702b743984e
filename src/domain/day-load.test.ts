import { calculateDayLoad, getLoadLevel } from './day-load';

describe('getLoadLevel', () => {
  it.each([
    [0, 480, 'low'],
    [191, 480, 'low'],
    [192, 480, 'medium'],
    [384, 480, 'medium'],
    [385, 480, 'high'],
    [600, 480, 'high'],
    [60, 0, 'off'],
  ])('maps %i of %i minutes to %s', (bookedMin, workingMin, expectedLevel) => {
    expect(getLoadLevel(bookedMin, workingMin)).toBe(expectedLevel);
  });
});

describe('calculateDayLoad', () => {
  const workingHours = { isWorkday: true, startMin: 600, endMin: 960, breaks: [] };

  it('leaves breaks out of the working minutes', () => {
    const dayPlan = {
      workingHours: { ...workingHours, breaks: [{ startMin: 690, endMin: 810 }] },
      bookedRanges: [{ startMin: 600, endMin: 660 }],
    };

    expect(calculateDayLoad(dayPlan).percent).toBe(25);
  });

  it('adds the minutes of overlapping appointments', () => {
    const bookedRanges = [
      { startMin: 600, endMin: 960 },
      { startMin: 600, endMin: 780 },
    ];

    expect(calculateDayLoad({ workingHours, bookedRanges }).percent).toBe(150);
  });

  it('treats a workday that is one long break as a day off', () => {
    const dayPlan = {
      workingHours: { ...workingHours, breaks: [{ startMin: 600, endMin: 960 }] },
      bookedRanges: [],
    };

    expect(calculateDayLoad(dayPlan).level).toBe('off');
  });
});
