import { create } from 'zustand';

import type { PickerRequest } from '@/core/device/date-time-picker';
import type { LocalDateTime } from '@/domain/date-time';

export interface OpenPicker extends PickerRequest {
  title: string;
  /** `value` is null when the picker is dismissed. */
  onClose: (value: LocalDateTime | null) => void;
}

export const usePickerStore = create<{ picker: OpenPicker | null }>(() => ({ picker: null }));

/** Presents the inline date and time picker in a sheet and resolves when the sheet closes. */
export function openPickerSheet(
  title: string,
  request: PickerRequest,
): Promise<LocalDateTime | null> {
  return new Promise((resolve) => {
    function closePicker(value: LocalDateTime | null): void {
      usePickerStore.setState({ picker: null });
      resolve(value);
    }
    usePickerStore.setState({ picker: { ...request, title, onClose: closePicker } });
  });
}
