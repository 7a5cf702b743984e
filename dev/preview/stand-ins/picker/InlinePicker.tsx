import type { CSSProperties, ReactNode } from 'react';

import type { InlinePickerProps } from '@/core/device/date-time-picker';
import { createDateTime, getDate, getMinuteOfDay } from '@/domain/date-time';

import { DateGrid } from './DateGrid';
import { TimeWheels } from './TimeWheels';
import './InlinePicker.css';

/** Resembles the iOS picker: a month grid for a date and wheels for a time. */
export function InlinePicker({
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: InlinePickerProps): ReactNode {
  const date = getDate(value);
  const minuteOfDay = getMinuteOfDay(value);

  return (
    <div
      className="preview-controls inline-picker"
      data-color-scheme={colorScheme}
      style={{ '--accent': accentColor } as CSSProperties}
    >
      {mode === 'date' ? (
        <DateGrid
          selectedDate={date}
          onSelect={(nextDate) => onChange(createDateTime(nextDate, minuteOfDay))}
        />
      ) : (
        <TimeWheels
          minuteOfDay={minuteOfDay}
          onSelect={(nextMinuteOfDay) => onChange(createDateTime(date, nextMinuteOfDay))}
        />
      )}
    </div>
  );
}
