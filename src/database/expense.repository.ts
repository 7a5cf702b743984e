import { and, desc, eq, gte, lt, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/domain/date';
import type { Expense } from '@/domain/expense';

import type { Reader, Transaction } from './database';
import type { Page } from './page';
import { expenses } from './schema/expenses';

const RECENT_EXPENSE_COUNT = 200;

export function createExpenseDateCondition(range: DateRange): SQL | undefined {
  return and(gte(expenses.date, range.startDate), lt(expenses.date, range.endDate));
}

export async function findExpense(reader: Reader, expenseId: string): Promise<Expense | null> {
  const [expense] = await reader.select().from(expenses).where(eq(expenses.id, expenseId));
  return expense ?? null;
}

export function listExpenses(reader: Reader, range: DateRange, page: Page): Promise<Expense[]> {
  return reader
    .select()
    .from(expenses)
    .where(createExpenseDateCondition(range))
    .orderBy(desc(expenses.date), expenses.category, expenses.id)
    .limit(page.limit)
    .offset(page.offset);
}

/** Lists the category of each of the latest expenses, newest first, with duplicates. */
export async function listRecentCategories(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select({ category: expenses.category })
    .from(expenses)
    .orderBy(desc(expenses.date))
    .limit(RECENT_EXPENSE_COUNT);
  return rows.map((row) => row.category);
}

export async function upsertExpense(transaction: Transaction, expense: Expense): Promise<void> {
  await transaction
    .insert(expenses)
    .values(expense)
    .onConflictDoUpdate({ target: expenses.id, set: expense });
}

export async function deleteExpenseRow(transaction: Transaction, expenseId: string): Promise<void> {
  await transaction.delete(expenses).where(eq(expenses.id, expenseId));
}
