import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { FormScreen } from '@/components/FormScreen';
import { DateField } from '@/components/PickerField';
import { QueryScreen } from '@/components/QueryScreen';
import { getWorkSchedule } from '@/database/schedule.repository';
import { addDays, createDateRange, getLastDate, type LocalDate } from '@/domain/date';
import { getWorkingHours } from '@/domain/schedule';
import { overrideFormSchema, type OverridePeriod } from '@/domain/schedule-override';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEditor } from '@/hooks/use-editor';
import { useEnvironment } from '@/hooks/use-environment';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { removeOverridePeriod, saveOverridePeriod } from '@/services/schedule.service';
import { showUndoSnackbar } from '@/store/snackbar.store';
import type { RootScreenProps } from '@/types/navigation';

import { BookedAppointments } from '../components/BookedAppointments';
import { WorkingHoursFields } from '../components/WorkingHoursFields';

interface OverrideEditorProps {
  period: OverridePeriod;
  isStored: boolean;
}

function OverrideEditor({ period, isStored }: OverrideEditorProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(overrideFormSchema),
    mode: 'onChange',
    defaultValues: {
      firstDate: period.range.startDate,
      lastDate: getLastDate(period.range),
      hours: period.hours,
    },
  });
  const editor = useEditor({
    form,
    save: (context, input) =>
      saveOverridePeriod(context, input, isStored ? period.range : undefined),
  });
  const removal = useServiceMutation(removeOverridePeriod);
  const { mutate: restorePeriod } = useServiceMutation(saveOverridePeriod);
  const { field: firstDateField } = useController({ control: form.control, name: 'firstDate' });
  const { field: lastDateField, fieldState: lastDateState } = useController({
    control: form.control,
    name: 'lastDate',
  });
  const { field: hoursField } = useController({ control: form.control, name: 'hours' });

  function changeFirstDate(firstDate: LocalDate): void {
    const isLastDateMoved =
      firstDateField.value === lastDateField.value || firstDate > lastDateField.value;
    firstDateField.onChange(firstDate);
    lastDateField.onChange(isLastDateMoved ? firstDate : lastDateField.value);
  }

  function removePeriod(): void {
    removal.mutate(period.range, {
      onSuccess: () => {
        editor.closeEditor();
        showUndoSnackbar('Back to your weekly hours', () => restorePeriod(period));
      },
    });
  }

  return (
    <FormScreen title="Days off or custom hours" saveLabel="Save hours" submission={editor}>
      <Columns minColumnWidth={134}>
        <DateField label="First day" value={firstDateField.value} onChange={changeFirstDate} />
        <DateField
          label="Last day"
          value={lastDateField.value}
          errorMessage={lastDateState.error?.message}
          onChange={lastDateField.onChange}
        />
      </Columns>
      <WorkingHoursFields hours={hoursField.value} onChange={hoursField.onChange} />
      <BookedAppointments
        range={{ startDate: firstDateField.value, endDate: addDays(lastDateField.value, 1) }}
      />
      {isStored && (
        <Button
          label="Use my weekly hours"
          icon="arrow-undo-outline"
          variant="secondary"
          isBusy={removal.isPending}
          onPress={removePeriod}
        />
      )}
    </FormScreen>
  );
}

export function OverrideEditorScreen({ route }: RootScreenProps<'OverrideEditor'>): ReactNode {
  const { today } = useEnvironment();
  const range = route.params ?? createDateRange(today, 1);
  const scheduleQuery = useDatabaseQuery(['workSchedule', range], (reader) =>
    getWorkSchedule(reader, range),
  );

  return (
    <QueryScreen query={scheduleQuery}>
      {(schedule) => {
        const hours = getWorkingHours(schedule, range.startDate);
        return route.params ? (
          <OverrideEditor period={{ range, hours }} isStored={schedule.overrides.length > 0} />
        ) : (
          <OverrideEditor
            period={{ range, hours: { ...hours, isWorkday: false } }}
            isStored={false}
          />
        );
      }}
    </QueryScreen>
  );
}
