import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { calculateProfit, formatProfitChange, type FinanceReport } from '@/domain/finance';
import { isPeriodInProgress } from '@/domain/finance-period';
import { useEnvironment, useFormatter } from '@/hooks/use-environment';
import { usePreferencesStore } from '@/store/preferences.store';
import { PROFIT_CARD_COLORS } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

/** A longer amount does not fit a 320 dp screen in the display type. */
const MAX_DISPLAY_LENGTH = 11;

function Figure({ label, valueText }: { label: string; valueText: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}, ${valueText}`} style={styles.figure}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Text variant="heading" style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

function ChangeBadge({
  report: { period, totals, previousProfit },
}: {
  report: FinanceReport;
}): ReactNode {
  const { today, formatter } = useEnvironment();
  if (previousProfit === null || period.range.startDate > today) return null;

  const profit = calculateProfit(totals);
  const { solid, tint } = PROFIT_CARD_COLORS[profit < previousProfit ? 'negative' : 'positive'];
  const unitName = period.unit === 'custom' ? 'period' : period.unit;
  const comparisonText = isPeriodInProgress(period, today)
    ? `this time last ${unitName}`
    : `previous ${unitName}`;
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Text variant="badge" style={{ color: solid }}>
        {formatProfitChange(profit, previousProfit, formatter.formatMoney)} on {comparisonText}
      </Text>
    </View>
  );
}

export function ProfitCard({ report }: { report: FinanceReport }): ReactNode {
  const { formatMoney } = useFormatter();
  const accentName = usePreferencesStore((state) => state.accentName);
  const { totals } = report;
  const profit = calculateProfit(totals);
  const profitLabel = profit < 0 ? 'Loss' : 'Profit';
  const profitText = formatMoney(profit);

  return (
    <LinearGradient
      colors={[PROFIT_CARD_COLORS.gradientStart, PROFIT_CARD_COLORS.gradientEnd[accentName]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.row}>
        <View accessible role="group" aria-label={`${profitLabel}, ${profitText}`}>
          <Text variant="overline" style={styles.label}>
            {profitLabel}
          </Text>
          <Text
            variant={profitText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
            style={profit < 0 ? styles.loss : styles.value}
          >
            {profitText}
          </Text>
        </View>
        <ChangeBadge report={report} />
      </View>
      <View style={styles.divider} />
      <View style={styles.row}>
        <Figure label="Income" valueText={formatMoney(totals.income)} />
        <Figure label="Expenses" valueText={formatMoney(totals.expenses)} />
        <Figure label="Visits" valueText={String(totals.completedCount)} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.sheet },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  divider: { height: 1, backgroundColor: PROFIT_CARD_COLORS.divider },
  figure: { flexGrow: 1, gap: spacing.xxs },
  label: { color: PROFIT_CARD_COLORS.textMuted },
  value: { color: PROFIT_CARD_COLORS.text },
  loss: { color: PROFIT_CARD_COLORS.negative.solid },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
