import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MIN_DURATION_MIN } from '@/domain/catalog';
import { formatDuration } from '@/domain/formatter';
import { createIntegerFieldSchema } from '@/domain/integer';

import { Button } from './Button';
import { Chip } from './Chip';
import { Columns } from './Columns';
import { FormTextField } from './FormTextField';
import { FormSheet } from './overlay/FormSheet';
import { PickerField } from './PickerField';

interface DurationFieldProps {
  durationMin: number;
  maxDurationMin: number;
  isLabelHidden?: boolean;
  errorMessage?: string;
  onChange: (durationMin: number) => void;
}

const PRESET_DURATIONS_MIN = [15, 30, 45, 60, 75, 90, 120, 150, 180];

function DurationSheet({
  durationMin,
  maxDurationMin,
  onChange,
  onClose,
}: DurationFieldProps & { onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(
      z.object({ minutes: createIntegerFieldSchema(MIN_DURATION_MIN, maxDurationMin) }),
    ),
    defaultValues: { minutes: String(durationMin) },
  });

  function selectDuration(minutes: number): void {
    onChange(minutes);
    onClose();
  }

  return (
    <FormSheet
      title="Duration"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Done"
          onPress={form.handleSubmit(({ minutes }) => selectDuration(minutes))}
        />
      }
    >
      <Columns minColumnWidth={92}>
        {PRESET_DURATIONS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === durationMin}
            onPress={() => selectDuration(minutes)}
          />
        ))}
      </Columns>
      <FormTextField
        form={form}
        name="minutes"
        label="Minutes"
        keyboardType="number-pad"
        selectTextOnFocus
      />
    </FormSheet>
  );
}

export function DurationField(props: DurationFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Duration"
        isLabelHidden={props.isLabelHidden}
        icon="hourglass-outline"
        valueText={formatDuration(props.durationMin)}
        errorMessage={props.errorMessage}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DurationSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
