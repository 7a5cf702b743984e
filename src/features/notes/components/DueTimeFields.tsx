import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { RowGroup } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { DateField, TimeField } from '@/components/PickerField';
import { ReminderRow } from '@/components/ReminderRow';
import { Section } from '@/components/Section';
import { Switch } from '@/components/Switch';
import { ReminderWarning } from '@/containers/ReminderWarning';
import { createDateTime, getDate, getMinuteOfDay, replaceDate } from '@/domain/date-time';
import { suggestDueTime, type NoteInput } from '@/domain/note-form';
import { useNow } from '@/hooks/use-now';

/** The optional due date and time of a note, with its reminder. */
export function DueTimeFields({ control }: { control: Control<NoteInput> }): ReactNode {
  const now = useNow();
  const isDone = useWatch({ control, name: 'done' });
  const { field: dueField } = useController({ control, name: 'dueAt' });
  const { field: remindField } = useController({ control, name: 'remind' });
  const { field: offsetField } = useController({ control, name: 'reminderMin' });
  const dueAt = dueField.value;

  function changeOffset(reminderMin: number | null): void {
    if (reminderMin === null) remindField.onChange(false);
    else offsetField.onChange(reminderMin);
  }

  return (
    <Section title="When">
      <RowGroup>
        <ListRow
          title="Date and time"
          leading={<IconTile icon="calendar-outline" />}
          trailing={
            <Switch
              label="Date and time"
              isOn={dueAt !== null}
              onChange={(isOn) => dueField.onChange(isOn ? suggestDueTime(now) : null)}
            />
          }
        />
      </RowGroup>
      {dueAt !== null && (
        <>
          <Columns>
            <DateField
              label="Date"
              isLabelHidden
              value={getDate(dueAt)}
              onChange={(date) => dueField.onChange(replaceDate(dueAt, date))}
            />
            <TimeField
              label="Time"
              isLabelHidden
              value={getMinuteOfDay(dueAt)}
              onChange={(minuteOfDay) =>
                dueField.onChange(createDateTime(getDate(dueAt), minuteOfDay))
              }
            />
          </Columns>
          <RowGroup>
            <ListRow
              title="Remind me"
              leading={<IconTile icon="alarm-outline" tone="orange" />}
              trailing={
                <Switch
                  label="Remind me"
                  isOn={remindField.value}
                  onChange={remindField.onChange}
                />
              }
            />
            {remindField.value && (
              <ReminderRow
                title="Reminder"
                tone="orange"
                reminderMin={offsetField.value}
                onChange={changeOffset}
              />
            )}
          </RowGroup>
          {remindField.value && !isDone && (
            <ReminderWarning dueAt={dueAt} reminderMin={offsetField.value} />
          )}
        </>
      )}
    </Section>
  );
}
