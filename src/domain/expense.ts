import { z } from 'zod';

import { localDateSchema } from './date';
import { amountSchema } from './money';
import { createLineSchema, idSchema, longTextSchema } from './text';

export const expenseSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  amount: amountSchema.positive('Enter more than 0'),
  category: createLineSchema(40).min(1, 'Choose or enter a category'),
  note: longTextSchema,
});

export type Expense = z.infer<typeof expenseSchema>;
