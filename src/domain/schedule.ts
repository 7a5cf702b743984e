import { z } from 'zod';

import { getWeekday, localDateSchema, type LocalDate } from './date';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './date-time';
import { roundDownToMultiple } from './integer';
import {
  containsRange,
  doRangesOverlap,
  getRangeMinutes,
  sortRanges,
  subtractRanges,
  type TimeRange,
} from './time-range';

const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

const workingHoursShape = {
  isWorkday: z.boolean(),
  startMin: minuteOfDaySchema,
  endMin: minuteOfDaySchema,
  breaks: z.array(z.object({ startMin: minuteOfDaySchema, endMin: minuteOfDaySchema })),
};

/** A day off keeps its hours, so that they return when it becomes a workday again. */
export interface WorkingHours extends TimeRange {
  isWorkday: boolean;
  breaks: TimeRange[];
}

function findBreakError(hours: WorkingHours, breakRange: TimeRange, index: number): string | null {
  if (breakRange.endMin <= breakRange.startMin) return 'The break must end after it starts';
  if (!containsRange(hours, breakRange)) return 'The break must be inside your working hours';
  const earlierBreaks = hours.breaks.slice(0, index);
  return earlierBreaks.some((other) => doRangesOverlap(other, breakRange))
    ? 'This break overlaps another one'
    : null;
}

function validateWorkingHours(hours: WorkingHours, context: z.RefinementCtx): void {
  if (hours.endMin <= hours.startMin) {
    context.addIssue({
      code: 'custom',
      path: ['endMin'],
      message: 'The end must be after the start',
    });
    return;
  }
  hours.breaks.forEach((breakRange, index) => {
    const message = findBreakError(hours, breakRange, index);
    if (message) context.addIssue({ code: 'custom', path: ['breaks', index, 'endMin'], message });
  });
}

export const workingHoursSchema = z.object(workingHoursShape).superRefine(validateWorkingHours);

export const scheduleTemplateSchema = workingHoursSchema.safeExtend({
  /** 0 for Sunday through 6 for Saturday. */
  weekday: z.int().min(0).max(6),
});

export const scheduleOverrideSchema = workingHoursSchema.safeExtend({ date: localDateSchema });

export type ScheduleTemplate = z.infer<typeof scheduleTemplateSchema>;
export type ScheduleOverride = z.infer<typeof scheduleOverrideSchema>;

export interface WorkSchedule {
  templates: ScheduleTemplate[];
  overrides: ScheduleOverride[];
}

/** Monday to Friday 09:00–18:00, with the weekend off. */
export function createDefaultTemplate(weekday: number): ScheduleTemplate {
  return {
    weekday,
    isWorkday: weekday >= 1 && weekday <= 5,
    startMin: 9 * MINUTES_PER_HOUR,
    endMin: 18 * MINUTES_PER_HOUR,
    breaks: [],
  };
}

export function getTemplate(templates: ScheduleTemplate[], weekday: number): ScheduleTemplate {
  return (
    templates.find((template) => template.weekday === weekday) ?? createDefaultTemplate(weekday)
  );
}

/** Copies the hours of a template or an override without its key. */
export function extractWorkingHours({
  isWorkday,
  startMin,
  endMin,
  breaks,
}: WorkingHours): WorkingHours {
  return { isWorkday, startMin, endMin, breaks: sortRanges(breaks) };
}

/** An override replaces the template for its date, breaks included. */
export function getWorkingHours(schedule: WorkSchedule, date: LocalDate): WorkingHours {
  const override = schedule.overrides.find((candidate) => candidate.date === date);
  return extractWorkingHours(override ?? getTemplate(schedule.templates, getWeekday(date)));
}

/** Returns the hours without the breaks. The result is empty for a day off. */
export function listWorkingRanges({
  isWorkday,
  startMin,
  endMin,
  breaks,
}: WorkingHours): TimeRange[] {
  return isWorkday ? subtractRanges([{ startMin, endMin }], breaks) : [];
}

/** Proposes a break of one hour near the middle of the longest working range. */
export function suggestBreak(hours: WorkingHours): TimeRange {
  const [longestRange = hours] = listWorkingRanges(hours).sort(
    (first, second) => getRangeMinutes(second) - getRangeMinutes(first),
  );
  const middleHourMin = roundDownToMultiple(
    (longestRange.startMin + longestRange.endMin) / 2,
    MINUTES_PER_HOUR,
  );
  const startMin = Math.max(longestRange.startMin, middleHourMin);
  return { startMin, endMin: Math.min(longestRange.endMin, startMin + MINUTES_PER_HOUR) };
}
