import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipScrollView } from '@/components/Chip';
import { DurationField } from '@/components/DurationField';
import { Field } from '@/components/Field';
import { PickerField, TimeField } from '@/components/PickerField';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { MonthSheet } from '@/containers/calendar/MonthSheet';
import { SlotChip } from '@/containers/calendar/SlotList';
import { MAX_APPOINTMENT_DURATION_MIN } from '@/domain/appointment';
import { sumServiceDurations } from '@/domain/appointment-draft';
import { describeConflict } from '@/domain/booking-conflict';
import { createDateRange } from '@/domain/date';
import { createDateTime, getDate, getMinuteOfDay, replaceDate } from '@/domain/date-time';
import { formatDuration } from '@/domain/formatter';
import { useAvailableSlots, useConflictingSpans } from '@/hooks/use-day-plans';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

import type { AppointmentForm } from '../../hooks/use-appointment-form';

interface TimeSectionProps extends AppointmentForm {
  /** The appointments that are being edited, which do not conflict with themselves. */
  editedIds: string[];
}

export function TimeSection({
  form,
  draft,
  input,
  updateDraft,
  editedIds,
}: TimeSectionProps): ReactNode {
  const formatter = useFormatter();
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const { errors } = useFormState({ control: form.control });
  const date = getDate(draft.start);
  const summedDurationMin = sumServiceDurations(draft.services);
  const [conflictingSpan] = useConflictingSpans([input], editedIds);
  const [availableDay] =
    useAvailableSlots(createDateRange(date, 1), input.durationMin, editedIds).data ?? [];

  return (
    <Section title="When">
      <Field errorMessage={errors.customDurationMin?.message}>
        <View style={styles.fields}>
          <View style={styles.field}>
            <PickerField
              label="Date"
              isLabelHidden
              icon="calendar-outline"
              valueText={formatter.formatDate(date, 'shortWeekdayDayMonth')}
              onPress={() => setIsMonthSheetOpen(true)}
            />
          </View>
          <View style={styles.field}>
            <TimeField
              label="Start time"
              isLabelHidden
              value={getMinuteOfDay(draft.start)}
              onChange={(startMin) => updateDraft({ start: createDateTime(date, startMin) })}
            />
          </View>
          <View style={styles.field}>
            <DurationField
              isLabelHidden
              durationMin={input.durationMin}
              maxDurationMin={MAX_APPOINTMENT_DURATION_MIN}
              onChange={(customDurationMin) => updateDraft({ customDurationMin })}
            />
          </View>
        </View>
      </Field>
      {draft.services.length > 0 && input.durationMin !== summedDurationMin && (
        <Button
          label={`Use the services' length, ${formatDuration(summedDurationMin)}`}
          icon="arrow-undo-outline"
          variant="link"
          size="compact"
          onPress={() => updateDraft({ customDurationMin: null })}
        />
      )}
      {conflictingSpan?.conflicts.map((conflict, index) => (
        <Banner key={index} tone="warning" message={describeConflict(conflict, formatter)} />
      ))}
      {availableDay && (
        <ChipScrollView>
          <Text variant="caption">Free</Text>
          {availableDay.startMins.map((startMin) => (
            <SlotChip
              key={startMin}
              date={availableDay.date}
              startMin={startMin}
              onSelect={(start) => updateDraft({ start })}
            />
          ))}
        </ChipScrollView>
      )}
      {isMonthSheetOpen && (
        <MonthSheet
          selectedDate={date}
          onSelect={(nextDate) => updateDraft({ start: replaceDate(draft.start, nextDate) })}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, maxWidth: '100%' },
});
