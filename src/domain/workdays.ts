import { listWeekdays } from './date';
import type { Formatter } from './formatter';
import { getTemplate, type ScheduleTemplate } from './schedule';
import { formatCount } from './text';

/** "Mon–Fri" for consecutive working days, and their count otherwise. */
export function formatWorkdays(
  templates: ScheduleTemplate[],
  firstWeekday: number,
  { formatWeekday }: Formatter,
): string {
  const weekdays = listWeekdays(firstWeekday);
  const workdays = weekdays.filter((weekday) => getTemplate(templates, weekday).isWorkday);
  const firstWorkday = workdays.at(0);
  const lastWorkday = workdays.at(-1);
  if (firstWorkday === undefined || lastWorkday === undefined) return 'No set days';

  const isConsecutive =
    weekdays.indexOf(lastWorkday) - weekdays.indexOf(firstWorkday) === workdays.length - 1;
  return isConsecutive && workdays.length > 1
    ? `${formatWeekday(firstWorkday, 'short')}–${formatWeekday(lastWorkday, 'short')}`
    : `${formatCount(workdays.length, 'day')} a week`;
}
