import type { Reader } from '@/database/database';
import { listDayTotals } from '@/database/finance.repository';
import type { LocalDate } from '@/domain/date';
import { calculateProfit, sumTotals, type FinanceReport } from '@/domain/finance';
import { getComparisonRange, type FinancePeriod } from '@/domain/finance-period';

export async function getFinanceReport(
  reader: Reader,
  period: FinancePeriod,
  today: LocalDate,
): Promise<FinanceReport> {
  const days = await listDayTotals(reader, period.range);
  const previousDays = await listDayTotals(reader, getComparisonRange(period, today));
  return {
    period,
    days,
    totals: sumTotals(days),
    previousProfit: previousDays.length === 0 ? null : calculateProfit(sumTotals(previousDays)),
  };
}
