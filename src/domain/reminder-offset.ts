import { z } from 'zod';

import { MINUTES_PER_DAY } from './date-time';

export const MAX_REMINDER_MIN = 30 * MINUTES_PER_DAY;

/** Minutes between a reminder and the start of its appointment or the due time of its note. */
export const reminderMinSchema = z.int().min(0).max(MAX_REMINDER_MIN);
