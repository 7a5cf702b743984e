import type { LocalDate } from './date';
import type { FinancePeriod } from './finance-period';
import type { Formatter } from './formatter';
import { sumIntegers } from './integer';

/** Amounts are in hundredths. */
export interface FinanceTotals {
  income: number;
  /** Expense entries plus `materialCost`. */
  expenses: number;
  materialCost: number;
  completedCount: number;
}

export interface DayTotals extends FinanceTotals {
  date: LocalDate;
}

export interface FinanceReport {
  period: FinancePeriod;
  /** Only the dates that have a completed appointment or an expense, in ascending order. */
  days: DayTotals[];
  totals: FinanceTotals;
  /** The profit in `getComparisonRange`; null when nothing was recorded in it. */
  previousProfit: number | null;
}

const ZERO_TOTALS: FinanceTotals = {
  income: 0,
  expenses: 0,
  materialCost: 0,
  completedCount: 0,
};

/** Each has a half that is also a round number, for the chart's middle grid line. */
const AXIS_MULTIPLES = [1, 2, 3, 4, 5, 6, 8];
const MIN_AXIS_AMOUNT = 1000;

export function calculateProfit(totals: FinanceTotals): number {
  return totals.income - totals.expenses;
}

export function sumTotals(days: FinanceTotals[]): FinanceTotals {
  return {
    income: sumIntegers(days.map((day) => day.income)),
    expenses: sumIntegers(days.map((day) => day.expenses)),
    materialCost: sumIntegers(days.map((day) => day.materialCost)),
    completedCount: sumIntegers(days.map((day) => day.completedCount)),
  };
}

export function getDayTotals(report: FinanceReport, date: LocalDate): DayTotals {
  return report.days.find((day) => day.date === date) ?? { ...ZERO_TOTALS, date };
}

/** Returns the earliest day with the highest income, or undefined when `days` is empty. */
export function findBestDay(days: DayTotals[]): DayTotals | undefined {
  const maxIncome = Math.max(...days.map((day) => day.income));
  return days.find((day) => day.income === maxIncome);
}

/** Returns a round amount that is at least as large as each day's income and expenses. */
export function calculateAxisMaximum(days: Pick<FinanceTotals, 'income' | 'expenses'>[]): number {
  const maxAmount = Math.max(
    MIN_AXIS_AMOUNT,
    ...days.map((day) => Math.max(day.income, day.expenses)),
  );
  const magnitude = 10 ** (String(maxAmount).length - 1);
  return magnitude * (AXIS_MULTIPLES.find((multiple) => multiple * magnitude >= maxAmount) ?? 10);
}

/** "+12%". Gives the amount instead where a percentage would mislead or would round to 0. */
export function formatProfitChange(
  profit: number,
  previousProfit: number,
  formatMoney: Formatter['formatMoney'],
): string {
  const difference = Math.abs(profit - previousProfit);
  if (difference === 0) return 'No change';
  const percent =
    previousProfit > 0 && profit >= 0 ? Math.round((difference * 100) / previousProfit) : 0;
  const sizeText = percent > 0 && percent < 1000 ? `${percent}%` : formatMoney(difference);
  return `${profit > previousProfit ? '+' : '−'}${sizeText}`;
}
