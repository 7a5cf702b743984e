import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddRow } from '@/components/AddRow';
import { RowGroup } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { TimeField } from '@/components/PickerField';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MINUTES_PER_DAY } from '@/domain/date-time';
import { suggestBreak, workingHoursSchema, type WorkingHours } from '@/domain/schedule';
import type { TimeRange } from '@/domain/time-range';
import { spacing } from '@/theme/metrics';

interface WorkingHoursFieldsProps {
  hours: WorkingHours;
  onChange: (hours: WorkingHours) => void;
}

interface TimeRangeFieldsProps {
  /** Prefix of the two accessibility labels. */
  name: string;
  range: TimeRange;
  errorMessage: string | undefined;
  onChange: (range: TimeRange) => void;
  onRemove?: () => void;
}

const WORKDAY_OPTIONS = [
  { value: true, label: 'Working' },
  { value: false, label: 'Day off' },
];

function TimeRangeFields({
  name,
  range: { startMin, endMin },
  errorMessage,
  onChange,
  onRemove,
}: TimeRangeFieldsProps): ReactNode {
  return (
    <Field errorMessage={errorMessage}>
      <View style={styles.row}>
        <View style={styles.times}>
          <Columns minColumnWidth={100}>
            <TimeField
              label={`${name} start`}
              isLabelHidden
              value={startMin}
              onChange={(minute) => onChange({ startMin: minute, endMin })}
            />
            {/* An end of 00:00 means the end of the day. */}
            <TimeField
              label={`${name} end`}
              isLabelHidden
              value={endMin}
              onChange={(minute) =>
                onChange({ startMin, endMin: minute === 0 ? MINUTES_PER_DAY : minute })
              }
            />
          </Columns>
        </View>
        {onRemove && (
          <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={onRemove} />
        )}
      </View>
    </Field>
  );
}

export function WorkingHoursFields({ hours, onChange }: WorkingHoursFieldsProps): ReactNode {
  const issues = workingHoursSchema.safeParse(hours).error?.issues ?? [];

  function findErrorMessage(path: string): string | undefined {
    return issues.find((issue) => issue.path.join('.') === path)?.message;
  }

  function setBreaks(breaks: TimeRange[]): void {
    onChange({ ...hours, breaks });
  }

  return (
    <>
      <SegmentedControl
        options={WORKDAY_OPTIONS}
        value={hours.isWorkday}
        onChange={(isWorkday) => onChange({ ...hours, isWorkday })}
      />
      {(hours.isWorkday || issues.length > 0) && (
        <>
          <Section title="Hours">
            <TimeRangeFields
              name="Work"
              range={hours}
              errorMessage={findErrorMessage('endMin')}
              onChange={(range) => onChange({ ...hours, ...range })}
            />
          </Section>
          <Section title="Breaks">
            {hours.breaks.map((breakRange, index) => (
              <TimeRangeFields
                key={index}
                name={`Break ${index + 1}`}
                range={breakRange}
                errorMessage={findErrorMessage(`breaks.${index}.endMin`)}
                onChange={(range) =>
                  setBreaks(hours.breaks.map((other) => (other === breakRange ? range : other)))
                }
                onRemove={() => setBreaks(hours.breaks.filter((other) => other !== breakRange))}
              />
            ))}
            <RowGroup>
              <AddRow
                label="Add a break"
                onPress={() => setBreaks([...hours.breaks, suggestBreak(hours)])}
              />
            </RowGroup>
          </Section>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  times: { flex: 1 },
});
