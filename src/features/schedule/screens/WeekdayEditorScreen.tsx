import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Chip } from '@/components/Chip';
import { Columns } from '@/components/Columns';
import { FormScreen } from '@/components/FormScreen';
import { QueryScreen } from '@/components/QueryScreen';
import { Section } from '@/components/Section';
import { listWeekdays } from '@/domain/date';
import {
  extractWorkingHours,
  getTemplate,
  workingHoursSchema,
  type ScheduleTemplate,
} from '@/domain/schedule';
import { toggleItem } from '@/domain/selection';
import { useEditor } from '@/hooks/use-editor';
import { useEnvironment } from '@/hooks/use-environment';
import { useScheduleTemplates } from '@/hooks/use-schedule-templates';
import { saveWeeklyHours } from '@/services/schedule.service';
import type { RootScreenProps } from '@/types/navigation';

import { WorkingHoursFields } from '../components/WorkingHoursFields';

const weeklyHoursFormSchema = z.object({ weekdays: z.array(z.int()), hours: workingHoursSchema });

function WeekdayEditor({ template }: { template: ScheduleTemplate }): ReactNode {
  const { locale, formatter } = useEnvironment();
  const form = useForm({
    resolver: zodResolver(weeklyHoursFormSchema),
    defaultValues: { weekdays: [template.weekday], hours: extractWorkingHours(template) },
  });
  const editor = useEditor({ form, save: saveWeeklyHours });
  const { field: hoursField } = useController({ control: form.control, name: 'hours' });
  const { field: weekdaysField } = useController({ control: form.control, name: 'weekdays' });
  const otherWeekdays = listWeekdays(locale.firstWeekday).filter(
    (weekday) => weekday !== template.weekday,
  );

  return (
    <FormScreen
      title={`Every ${formatter.formatWeekday(template.weekday, 'long')}`}
      saveLabel="Save hours"
      submission={editor}
    >
      <WorkingHoursFields hours={hoursField.value} onChange={hoursField.onChange} />
      <Section title="Copy to other days">
        <Columns minColumnWidth={88}>
          {otherWeekdays.map((weekday) => (
            <Chip
              key={weekday}
              label={formatter.formatWeekday(weekday, 'short')}
              accessibilityLabel={formatter.formatWeekday(weekday, 'long')}
              selectionRole="checkbox"
              isSelected={weekdaysField.value.includes(weekday)}
              onPress={() => weekdaysField.onChange(toggleItem(weekdaysField.value, weekday))}
            />
          ))}
        </Columns>
      </Section>
    </FormScreen>
  );
}

export function WeekdayEditorScreen({ route }: RootScreenProps<'WeekdayEditor'>): ReactNode {
  return (
    <QueryScreen query={useScheduleTemplates()}>
      {(templates) => <WeekdayEditor template={getTemplate(templates, route.params.weekday)} />}
    </QueryScreen>
  );
}
