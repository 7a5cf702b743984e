import { createFakeDependencies } from '../../test/fakes/fake-dependencies';
import { listWeekdays } from './date';
import { createFormatter } from './formatter';
import { getTemplate } from './schedule';
import { createDefaultSettings } from './settings';
import { formatWorkdays } from './workdays';

const locale = createFakeDependencies().getLocale();
const formatter = createFormatter(locale, createDefaultSettings(locale), '2027-01-12');

it.each([
  [[2, 3, 4, 5, 6], 'Tue–Sat'],
  [[5, 6, 0], 'Fri–Sun'],
  [[1, 3, 5], '3 days a week'],
  [[6], '1 day a week'],
  [[], 'No set days'],
])('formats the working weekdays %j as %s', (workdays: number[], expectedText) => {
  const templates = listWeekdays(0).map((weekday) => ({
    ...getTemplate([], weekday),
    isWorkday: workdays.includes(weekday),
  }));

  expect(formatWorkdays(templates, 1, formatter)).toBe(expectedText);
});
