import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { TabScreen } from '@/components/TabScreen';
import { listExpenses } from '@/database/expense.repository';
import { getMonthRange } from '@/domain/date';
import type { Expense } from '@/domain/expense';
import type { FinanceReport } from '@/domain/finance';
import { clampDate, type FinancePeriod } from '@/domain/finance-period';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';
import { getFinanceReport } from '@/services/finance.service';

import { AmountRow } from '../components/AmountRow';
import { ExpenseRow } from '../components/ExpenseRow';
import { FinanceOverview } from '../components/FinanceOverview';
import { PeriodPicker } from '../components/PeriodPicker';

/** The first row of the list of expenses, which sums the materials of the completed appointments. */
const MATERIALS_ITEM = 'materials';

export function FinanceScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = useEnvironment();
  const { contentPadding } = useTabBarLayout();
  const isNarrowScreen = useIsNarrowScreen();
  // Null follows the current month, also when the date changes while the app is open.
  const [selectedPeriod, setSelectedPeriod] = useState<FinancePeriod | null>(null);
  const period: FinancePeriod = selectedPeriod ?? { unit: 'month', range: getMonthRange(today) };
  const { range } = period;

  const reportQuery = useDatabaseQuery(['financeReport', period, today], (reader) =>
    getFinanceReport(reader, period, today),
  );
  const expensesQuery = usePagedDatabaseQuery(['expenses', range], (reader, page) =>
    listExpenses(reader, range, page),
  );

  function addExpense(): void {
    navigation.navigate('ExpenseEditor', { date: clampDate(today, range) });
  }

  function renderReport(report: FinanceReport, loadedExpenses: Expense[]): ReactNode {
    return (
      <CardList<Expense | typeof MATERIALS_ITEM>
        items={report.days.length === 0 ? [] : [MATERIALS_ITEM, ...loadedExpenses]}
        getKey={(item) => (item === MATERIALS_ITEM ? item : item.id)}
        renderRow={(item) =>
          item === MATERIALS_ITEM ? (
            <AmountRow
              title="Materials used"
              subtitle="On completed visits"
              icon="flask-outline"
              tone="violet"
              amount={report.totals.materialCost}
              onPress={() => navigation.navigate('MaterialTotals', range)}
            />
          ) : (
            <ExpenseRow expense={item} />
          )
        }
        header={
          <>
            <PeriodPicker period={period} onChange={setSelectedPeriod} />
            <FinanceOverview report={report} />
          </>
        }
        emptyState={
          <EmptyState
            icon="stats-chart-outline"
            title="No money in or out"
            hint="Complete a visit or add an expense on these dates, and it appears here."
          />
        }
        bottomPadding={contentPadding}
        onEndReached={expensesQuery.loadNextPage}
      />
    );
  }

  return (
    <TabScreen
      overline="Money in and out"
      title="Finance"
      actions={
        isNarrowScreen ? (
          <IconButton label="Add expense" icon="add" variant="inverse" onPress={addExpense} />
        ) : (
          <Button
            label="Add expense"
            icon="add"
            variant="inverse"
            size="compact"
            onPress={addExpense}
          />
        )
      }
    >
      <QueryView query={reportQuery}>
        {(report) => (
          <QueryView query={expensesQuery}>
            {(loadedExpenses) => renderReport(report, loadedExpenses)}
          </QueryView>
        )}
      </QueryView>
    </TabScreen>
  );
}
