import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/Columns';
import { Pager } from '@/components/Pager';
import { DateField } from '@/components/PickerField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { countDaysBetween, getLastDate } from '@/domain/date';
import {
  changePeriodUnit,
  replaceFirstDate,
  replaceLastDate,
  shiftPeriod,
  type FinancePeriod,
  type PeriodUnit,
} from '@/domain/finance-period';
import { formatCount } from '@/domain/text';
import { useEnvironment } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

interface PeriodPickerProps {
  period: FinancePeriod;
  onChange: (period: FinancePeriod) => void;
}

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
] as const;

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const { today, locale, formatter } = useEnvironment();
  const { unit, range } = period;
  const titles: Record<PeriodUnit, string> = {
    week: formatter.formatDateRange(range),
    month: formatter.formatDate(range.startDate, 'monthYear'),
    custom: formatCount(countDaysBetween(range.startDate, range.endDate), 'day'),
  };

  return (
    <View style={styles.picker}>
      <SegmentedControl
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(nextUnit) =>
          onChange(changePeriodUnit(period, nextUnit, today, locale.firstWeekday))
        }
      />
      {unit === 'custom' && (
        <Columns>
          <DateField
            label="From"
            value={range.startDate}
            onChange={(date) => onChange({ unit, range: replaceFirstDate(range, date) })}
          />
          <DateField
            label="To"
            value={getLastDate(range)}
            onChange={(date) => onChange({ unit, range: replaceLastDate(range, date) })}
          />
        </Columns>
      )}
      <Pager
        title={titles[unit]}
        unitName={unit === 'custom' ? 'period' : unit}
        onShift={(direction) => onChange(shiftPeriod(period, direction))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md, paddingBottom: spacing.md },
});
