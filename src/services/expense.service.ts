import { deleteExpenseRow, upsertExpense } from '@/database/expense.repository';
import type { ExpenseInput } from '@/domain/expense-form';

import { runEdit, type ServiceContext } from './service-context';

/** Creates the expense when `expenseId` is undefined or deleted. Resolves to the expense's id. */
export async function saveExpense(
  context: ServiceContext,
  input: ExpenseInput,
  expenseId = context.generateId(),
): Promise<string> {
  await runEdit(context, (transaction) => upsertExpense(transaction, { ...input, id: expenseId }));
  return expenseId;
}

export function deleteExpense(context: ServiceContext, expenseId: string): Promise<void> {
  return runEdit(context, (transaction) => deleteExpenseRow(transaction, expenseId));
}
