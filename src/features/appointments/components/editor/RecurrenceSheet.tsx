import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Columns } from '@/components/Columns';
import { Sheet } from '@/components/overlay/Sheet';
import { DateField } from '@/components/PickerField';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import type { Recurrence } from '@/domain/appointment-draft';
import type { LocalDate } from '@/domain/date';
import { getDate } from '@/domain/date-time';
import {
  DEFAULT_OCCURRENCE_COUNT,
  formatFrequency,
  listOccurrenceDates,
  MAX_OCCURRENCE_COUNT,
  MAX_RECURRENCE_INTERVAL,
  type RecurrenceRule,
} from '@/domain/recurrence';
import { listBookingDates } from '@/domain/series';
import { formatCount } from '@/domain/text';
import type { TimeSpan } from '@/domain/time-span';
import { useFormatter } from '@/hooks/use-environment';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { OccurrenceConflicts } from '../OccurrenceConflicts';

interface RecurrenceSheetProps {
  span: TimeSpan;
  recurrence: Recurrence | null;
  onChange: (recurrence: Recurrence | null) => void;
  onClose: () => void;
}

interface RecurrenceEndFieldsProps {
  firstDate: LocalDate;
  rule: RecurrenceRule;
  onChange: (rule: RecurrenceRule) => void;
}

const UNIT_OPTIONS = [
  { value: null, label: 'Never' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
] as const;

const END_OPTIONS = [
  { value: 'count', label: 'Number of visits' },
  { value: 'date', label: 'Until a date' },
] as const;

const MIN_OCCURRENCE_COUNT = 2;
const PRESET_OCCURRENCE_COUNTS = [4, 8, 12, 26, 52];

function RecurrenceEndFields({ firstDate, rule, onChange }: RecurrenceEndFieldsProps): ReactNode {
  const { formatDate } = useFormatter();
  const frequency = { unit: rule.unit, interval: rule.interval };
  const dates = listBookingDates(firstDate, { rule, excludedDates: [] });
  const lastDate = dates.at(-1) ?? firstDate;
  const limitText =
    dates.length === MAX_OCCURRENCE_COUNT
      ? ' That is the most at once; you can extend it later.'
      : '';

  function changeEndType(endType: 'count' | 'date'): void {
    onChange(
      endType === 'date'
        ? { ...frequency, untilDate: lastDate }
        : { ...frequency, occurrenceCount: Math.max(MIN_OCCURRENCE_COUNT, dates.length) },
    );
  }

  return (
    <Section title="Ends">
      <SegmentedControl
        options={END_OPTIONS}
        value={'untilDate' in rule ? 'date' : 'count'}
        onChange={changeEndType}
      />
      {'untilDate' in rule ? (
        <DateField
          label="Until"
          isLabelHidden
          value={rule.untilDate}
          onChange={(untilDate) => onChange({ ...frequency, untilDate })}
        />
      ) : (
        <Stepper
          label="visits"
          value={rule.occurrenceCount}
          valueText={formatCount(rule.occurrenceCount, 'visit')}
          minValue={MIN_OCCURRENCE_COUNT}
          maxValue={MAX_OCCURRENCE_COUNT}
          onChange={(occurrenceCount) => onChange({ ...frequency, occurrenceCount })}
        />
      )}
      {'occurrenceCount' in rule && (
        <Columns minColumnWidth={MIN_TARGET_SIZE}>
          {PRESET_OCCURRENCE_COUNTS.map((occurrenceCount) => (
            <Chip
              key={occurrenceCount}
              label={String(occurrenceCount)}
              accessibilityLabel={formatCount(occurrenceCount, 'visit')}
              isSelected={occurrenceCount === rule.occurrenceCount}
              onPress={() => onChange({ ...frequency, occurrenceCount })}
            />
          ))}
        </Columns>
      )}
      <Text variant="caption">
        {formatCount(dates.length, 'visit')}, the last on{' '}
        {formatDate(lastDate, 'shortWeekdayDayMonth')}.{limitText}
      </Text>
    </Section>
  );
}

export function RecurrenceSheet({
  span,
  recurrence,
  onChange,
  onClose,
}: RecurrenceSheetProps): ReactNode {
  const firstDate = getDate(span.start);

  function changeUnit(unit: RecurrenceRule['unit'] | null): void {
    const end = recurrence?.rule ?? { occurrenceCount: DEFAULT_OCCURRENCE_COUNT };
    onChange(unit && { rule: { ...end, unit, interval: 1 }, excludedDates: [] });
  }

  return (
    <Sheet
      title="Repeat"
      isFullHeight={recurrence !== null}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SegmentedControl
        options={UNIT_OPTIONS}
        value={recurrence?.rule.unit ?? null}
        onChange={changeUnit}
      />
      {recurrence?.rule.unit === 'week' && (
        <Stepper
          label="weeks between visits"
          value={recurrence.rule.interval}
          valueText={formatFrequency(recurrence.rule)}
          minValue={1}
          maxValue={MAX_RECURRENCE_INTERVAL}
          onChange={(interval) =>
            onChange({ ...recurrence, rule: { ...recurrence.rule, interval } })
          }
        />
      )}
      {recurrence && (
        <>
          <RecurrenceEndFields
            firstDate={firstDate}
            rule={recurrence.rule}
            onChange={(rule) => onChange({ ...recurrence, rule })}
          />
          <OccurrenceConflicts
            span={span}
            dates={listOccurrenceDates(firstDate, recurrence.rule).slice(1)}
            excludedDates={recurrence.excludedDates}
            onChange={(excludedDates) => onChange({ ...recurrence, excludedDates })}
          />
        </>
      )}
    </Sheet>
  );
}
