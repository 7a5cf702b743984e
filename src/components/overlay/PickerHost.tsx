import { useState, type ComponentType, type ReactNode } from 'react';

import type { InlinePickerProps } from '@/core/device/date-time-picker';
import { useServiceContext } from '@/hooks/use-service-context';
import { usePickerStore, type OpenPicker } from '@/store/picker.store';
import { useTheme } from '@/theme/theme';

import { Button } from '../Button';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  picker: OpenPicker;
  InlinePicker: ComponentType<InlinePickerProps>;
}

function PickerSheet({ picker, InlinePicker }: PickerSheetProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  const [value, setValue] = useState(picker.value);
  return (
    <Sheet
      title={picker.title}
      onClose={() => picker.onClose(null)}
      footer={<Button label="Done" onPress={() => picker.onClose(value)} />}
    >
      <InlinePicker
        mode={picker.mode}
        value={value}
        colorScheme={colorScheme}
        accentColor={colors.accent}
        onChange={setValue}
      />
    </Sheet>
  );
}

/** Shows the inline date and time picker that `openPickerSheet` opened. */
export function PickerHost(): ReactNode {
  const { dateTimePicker } = useServiceContext();
  const picker = usePickerStore((state) => state.picker);
  if (!picker || dateTimePicker.presentation !== 'inline') return null;
  return <PickerSheet picker={picker} InlinePicker={dateTimePicker.InlinePicker} />;
}
