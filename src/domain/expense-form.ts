import { z } from 'zod';

import type { DecimalSeparator } from './decimal';
import { expenseSchema, type Expense } from './expense';
import { createAmountFieldSchema } from './money';
import { normalizeSearchText } from './search';

export type ExpenseInput = Omit<Expense, 'id'>;

export interface ExpenseFormValues extends Omit<ExpenseInput, 'amount'> {
  amount: string;
}

const SUGGESTED_CATEGORIES = [
  'Supplies',
  'Rent',
  'Equipment',
  'Travel',
  'Marketing',
  'Training',
  'Insurance',
];
const MAX_CUSTOM_CATEGORY_COUNT = 6;

/** Returns the spelling of `category` in `knownCategories`, ignoring case and accents. */
function resolveCategory(category: string, knownCategories: string[]): string {
  const searchText = normalizeSearchText(category);
  return knownCategories.find((known) => normalizeSearchText(known) === searchText) ?? category;
}

/** Lists the suggested categories, then the user's own from `recentCategories`. */
export function listCategoryOptions(recentCategories: string[]): string[] {
  const categories = new Set([...SUGGESTED_CATEGORIES, ...recentCategories]);
  return [...categories].slice(0, SUGGESTED_CATEGORIES.length + MAX_CUSTOM_CATEGORY_COUNT);
}

export function createExpenseFormSchema(
  decimalSeparator: DecimalSeparator,
  knownCategories: string[],
): z.ZodType<ExpenseInput, ExpenseFormValues> {
  const { amount, category } = expenseSchema.shape;
  return expenseSchema.pick({ date: true, note: true }).extend({
    amount: createAmountFieldSchema(decimalSeparator).pipe(amount),
    category: category.transform((name) => resolveCategory(name, knownCategories)),
  });
}
