import type { ComponentType } from 'react';

import type { LocalDateTime } from '@/domain/date-time';

export interface PickerRequest {
  /** The part of `value` that the user edits. The other part of the result is unspecified. */
  mode: 'date' | 'time';
  value: LocalDateTime;
}

export interface InlinePickerProps extends PickerRequest {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: LocalDateTime) => void;
}

/** Android opens a system dialog; iOS provides a view, which the app presents in a sheet. */
export type DateTimePicker =
  | {
      presentation: 'dialog';
      /** Resolves to null when the user dismisses the dialog. */
      openDialog(request: PickerRequest): Promise<LocalDateTime | null>;
    }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };
