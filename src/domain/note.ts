import { z } from 'zod';

import { instantSchema, localDateTimeSchema } from './date-time';
import { reminderMinSchema } from './reminder-offset';
import { createLineSchema, idSchema, longTextSchema } from './text';

export const noteSchema = z.object({
  id: idSchema,
  title: createLineSchema(120).min(1, 'Enter a title'),
  body: longTextSchema,
  dueAt: localDateTimeSchema.nullable(),
  remind: z.boolean(),
  reminderMin: reminderMinSchema,
  done: z.boolean(),
  updatedAt: instantSchema,
});

export type Note = z.infer<typeof noteSchema>;
