import { useState, type ReactNode } from 'react';

import { useFormatter } from '@/hooks/use-environment';

import { Chip } from './Chip';
import { Columns } from './Columns';
import { Sheet } from './overlay/Sheet';
import { PickerField } from './PickerField';

interface MonthFieldProps {
  /** 1 for January through 12 for December, or null when no month is chosen. */
  value: number | null;
  onChange: (month: number) => void;
}

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function MonthField({ value, onChange }: MonthFieldProps): ReactNode {
  const { formatMonth } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMonth(month: number): void {
    setIsSheetOpen(false);
    onChange(month);
  }

  return (
    <>
      <PickerField
        label="Month"
        isLabelHidden
        valueText={value === null ? null : formatMonth(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Month" onClose={() => setIsSheetOpen(false)}>
          <Columns minColumnWidth={104}>
            {MONTHS.map((month) => (
              <Chip
                key={month}
                label={formatMonth(month)}
                isSelected={month === value}
                onPress={() => selectMonth(month)}
              />
            ))}
          </Columns>
        </Sheet>
      )}
    </>
  );
}
