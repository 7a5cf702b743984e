import { z } from 'zod';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './date-time';
import { formatDuration } from './formatter';
import { createIntegerFieldSchema } from './integer';
import { formatCount } from './text';

export const MAX_REMINDER_MIN = 30 * MINUTES_PER_DAY;

/** Minutes between a reminder and the start of its appointment or the due time of its note. */
export const reminderMinSchema = z.int().min(0).max(MAX_REMINDER_MIN);

/** An offset typed as `unitCount` units of `unitMin` minutes each. */
export const customReminderSchema = z
  .object({ unitCount: createIntegerFieldSchema(0, MAX_REMINDER_MIN), unitMin: z.int() })
  .refine(({ unitCount, unitMin }) => unitCount * unitMin <= MAX_REMINDER_MIN, {
    path: ['unitCount'],
    message: 'Choose 30 days or less',
  });

/** Expresses `reminderMin` in the largest of days, hours and minutes that divides it. */
export function splitReminderOffset(reminderMin: number): z.output<typeof customReminderSchema> {
  const unitMin =
    [MINUTES_PER_DAY, MINUTES_PER_HOUR].find(
      (unit) => reminderMin >= unit && reminderMin % unit === 0,
    ) ?? 1;
  return { unitCount: reminderMin / unitMin, unitMin };
}

export function formatReminderOffset(reminderMin: number | null): string {
  if (reminderMin === null) return 'None';
  if (reminderMin === 0) return 'On time';
  const { unitCount, unitMin } = splitReminderOffset(reminderMin);
  return `${unitMin === MINUTES_PER_DAY ? formatCount(unitCount, 'day') : formatDuration(reminderMin)} before`;
}
