import type { PickerRequest } from '@/core/device/date-time-picker';
import type { LocalDate } from '@/domain/date';
import { createDateTime, getDate, getMinuteOfDay, type LocalDateTime } from '@/domain/date-time';
import { openPickerSheet } from '@/store/picker.store';

import { useServiceContext } from './use-service-context';

/** Each function resolves to null when the user dismisses the picker. */
interface PickerActions {
  pickDate: (title: string, initialDate: LocalDate) => Promise<LocalDate | null>;
  pickTime: (title: string, initialMinuteOfDay: number) => Promise<number | null>;
}

/** A date without a clock change, so that every time of day exists on it. */
const TIME_PICKER_DATE = '2021-01-15';

export function useDateTimePicker(): PickerActions {
  const { dateTimePicker } = useServiceContext();

  function openPicker(title: string, request: PickerRequest): Promise<LocalDateTime | null> {
    return dateTimePicker.presentation === 'dialog'
      ? dateTimePicker.openDialog(request)
      : openPickerSheet(title, request);
  }

  return {
    async pickDate(title, initialDate) {
      const value = await openPicker(title, { mode: 'date', value: `${initialDate}T12:00` });
      return value === null ? null : getDate(value);
    },
    async pickTime(title, initialMinuteOfDay) {
      const value = await openPicker(title, {
        mode: 'time',
        value: createDateTime(TIME_PICKER_DATE, initialMinuteOfDay),
      });
      return value === null ? null : getMinuteOfDay(value);
    },
  };
}
