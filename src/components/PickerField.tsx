import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '@/domain/date';
import { useDateTimePicker } from '@/hooks/use-date-time-picker';
import { useFormatter } from '@/hooks/use-environment';

import { Field, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  isLabelHidden?: boolean;
  /** Null shows the label as a placeholder. */
  valueText: string | null;
  icon?: IconName;
  errorMessage?: string;
  onPress: () => void;
}

interface ValueFieldProps<Value> extends Pick<
  PickerFieldProps,
  'label' | 'isLabelHidden' | 'errorMessage'
> {
  value: Value;
  onChange: (value: Value) => void;
}

/** A field that shows a value and opens a picker for it. */
export function PickerField({
  label,
  isLabelHidden,
  valueText,
  icon,
  errorMessage,
  onPress,
}: PickerFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={isLabelHidden ? undefined : label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}, ${valueText ?? 'not set'}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, errorMessage !== undefined && fieldStyles.invalidBox]}
      >
        {icon && <Icon name={icon} size={18} color="accent" />}
        <Text color={valueText === null ? 'textMuted' : 'text'} style={styles.value}>
          {valueText ?? label}
        </Text>
      </Touchable>
    </Field>
  );
}

export function DateField({ value, onChange, ...props }: ValueFieldProps<LocalDate>): ReactNode {
  const { formatDate } = useFormatter();
  const { pickDate } = useDateTimePicker();

  async function changeDate(): Promise<void> {
    const date = await pickDate(props.label, value);
    if (date !== null) onChange(date);
  }

  return (
    <PickerField
      {...props}
      icon="calendar-outline"
      valueText={formatDate(value, 'shortWeekdayDayMonth')}
      onPress={changeDate}
    />
  );
}

/** `value` is a minute of the day. */
export function TimeField({ value, onChange, ...props }: ValueFieldProps<number>): ReactNode {
  const { formatTime } = useFormatter();
  const { pickTime } = useDateTimePicker();

  async function changeTime(): Promise<void> {
    const minuteOfDay = await pickTime(props.label, value);
    if (minuteOfDay !== null) onChange(minuteOfDay);
  }

  return (
    <PickerField
      {...props}
      icon="time-outline"
      valueText={formatTime(value)}
      onPress={changeTime}
    />
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
