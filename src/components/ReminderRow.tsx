import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/date-time';
import {
  customReminderSchema,
  formatReminderOffset,
  splitReminderOffset,
} from '@/domain/reminder-offset';
import type { ToneName } from '@/theme/colors';

import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { FormTextField } from './FormTextField';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { FormSheet } from './overlay/FormSheet';
import { SegmentedControl } from './SegmentedControl';

interface ReminderRowProps {
  title: string;
  /** Null means no reminder. */
  reminderMin: number | null;
  tone?: ToneName;
  onChange: (reminderMin: number | null) => void;
}

const PRESET_OFFSETS_MIN = [null, 0, 5, 15, 30, 60, 120, MINUTES_PER_DAY];

const UNIT_OPTIONS = [
  { value: 1, label: 'Minutes' },
  { value: MINUTES_PER_HOUR, label: 'Hours' },
  { value: MINUTES_PER_DAY, label: 'Days' },
];

function ReminderSheet({
  title,
  reminderMin,
  onChange,
  onClose,
}: ReminderRowProps & { onClose: () => void }): ReactNode {
  const [isCustom, setIsCustom] = useState(!PRESET_OFFSETS_MIN.includes(reminderMin));
  const { unitCount, unitMin } = splitReminderOffset(reminderMin ?? MINUTES_PER_HOUR);
  const form = useForm({
    resolver: zodResolver(customReminderSchema),
    defaultValues: { unitCount: String(unitCount), unitMin },
  });
  const { field: unitField } = useController({ control: form.control, name: 'unitMin' });

  function selectOffset(offsetMin: number | null): void {
    onChange(offsetMin);
    onClose();
  }

  return (
    <FormSheet
      title={title}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        isCustom && (
          <Button
            label="Done"
            onPress={form.handleSubmit((offset) => selectOffset(offset.unitCount * offset.unitMin))}
          />
        )
      }
    >
      <ChipGroup>
        {PRESET_OFFSETS_MIN.map((offsetMin) => (
          <Chip
            key={String(offsetMin)}
            label={formatReminderOffset(offsetMin)}
            isSelected={!isCustom && offsetMin === reminderMin}
            onPress={() => selectOffset(offsetMin)}
          />
        ))}
        <Chip label="Custom" isSelected={isCustom} onPress={() => setIsCustom(true)} />
      </ChipGroup>
      {isCustom && (
        <>
          <FormTextField
            form={form}
            name="unitCount"
            label="How long before"
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <SegmentedControl
            options={UNIT_OPTIONS}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        </>
      )}
    </FormSheet>
  );
}

/** A row that shows a reminder offset and opens a sheet with presets and a custom value. */
export function ReminderRow(props: ReminderRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        value={formatReminderOffset(props.reminderMin)}
        leading={<IconTile icon="notifications-outline" tone={props.tone} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReminderSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
