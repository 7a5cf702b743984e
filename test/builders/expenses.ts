import type { ExpenseInput } from '@/domain/expense-form';
import { saveExpense } from '@/services/expense.service';
import type { ServiceContext } from '@/services/service-context';

/** Defaults to £120 of rent today. Resolves to the expense's id. */
export function seedExpense(
  context: ServiceContext,
  changes: Partial<ExpenseInput> = {},
): Promise<string> {
  return saveExpense(context, {
    date: '2027-01-12',
    amount: 12000,
    category: 'Rent',
    note: '',
    ...changes,
  });
}
