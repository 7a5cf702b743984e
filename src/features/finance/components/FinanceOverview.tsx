import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CARD_PADDING, RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { FinanceReport } from '@/domain/finance';
import { formatCount } from '@/domain/text';
import { useOverdueCount } from '@/hooks/use-overdue-count';
import { spacing } from '@/theme/metrics';

import { AmountRow } from './AmountRow';
import { DayChart } from './chart/DayChart';
import { ProfitCard } from './ProfitCard';

/** The totals, the chart and the income: everything between the period and the list of expenses. */
export function FinanceOverview({ report }: { report: FinanceReport }): ReactNode {
  const navigation = useNavigation();
  const overdueCount = useOverdueCount();
  const {
    totals,
    period: { range },
  } = report;

  return (
    <View style={styles.overview}>
      <ProfitCard report={report} />
      {overdueCount > 0 && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={`${formatCount(overdueCount, 'past visit')} to close, not yet in income`}
          onPress={() => navigation.navigate('OverdueAppointments')}
        />
      )}
      {report.days.length > 0 && (
        <>
          <DayChart key={`${range.startDate}/${range.endDate}`} report={report} />
          <Section title="Income">
            <RowGroup>
              <AmountRow
                title="Completed visits"
                subtitle={formatCount(totals.completedCount, 'visit')}
                icon="wallet-outline"
                tone="success"
                amount={totals.income}
                onPress={() => navigation.navigate('CompletedAppointments', range)}
              />
            </RowGroup>
          </Section>
          <Text role="heading" variant="overline">
            Expenses
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: CARD_PADDING, paddingBottom: spacing.md },
});
