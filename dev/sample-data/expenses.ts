import { addDays, type LocalDate } from '@/domain/date';
import type { Expense } from '@/domain/expense';

const RECURRING_EXPENSES = [
  { category: 'Rent', note: 'Chair', amount: 12000, latestAgeDays: 6, intervalDays: 7 },
  {
    category: 'Supplies',
    note: 'Towels and gloves',
    amount: 1850,
    latestAgeDays: 1,
    intervalDays: 21,
  },
  {
    category: 'Marketing',
    note: 'Appointment cards',
    amount: 2400,
    latestAgeDays: 23,
    intervalDays: 90,
  },
  {
    category: 'Equipment',
    note: 'Clipper blades',
    amount: 4299,
    latestAgeDays: 38,
    intervalDays: 180,
  },
];

export function createExpenses(today: LocalDate, historyDayCount: number): Expense[] {
  const expenses: Expense[] = [];
  for (const { latestAgeDays, intervalDays, ...fields } of RECURRING_EXPENSES) {
    for (let ageDays = latestAgeDays; ageDays <= historyDayCount; ageDays += intervalDays) {
      expenses.push({
        ...fields,
        id: `expense-${expenses.length}`,
        date: addDays(today, -ageDays),
      });
    }
  }
  return expenses;
}
