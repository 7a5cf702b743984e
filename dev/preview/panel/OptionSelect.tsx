import type { ReactNode } from 'react';

import {
  previewOptionsSchema,
  setPreviewOption,
  usePreviewOptions,
  type PreviewOptions,
} from '../preview-options.store';

interface OptionSelectProps {
  name: keyof PreviewOptions;
  label: string;
}

export function OptionSelect({ name, label }: OptionSelectProps): ReactNode {
  const selectedValue = usePreviewOptions((options) => options[name]);

  function selectValue(value: string): void {
    setPreviewOption(name, value);
    // On a phone these settings change outside the app, which reads them on return to the
    // foreground. react-native-web reports this event as an AppState change to `active`.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <label>
      {label}
      <select value={selectedValue} onChange={(event) => selectValue(event.target.value)}>
        {previewOptionsSchema.shape[name].unwrap().options.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
