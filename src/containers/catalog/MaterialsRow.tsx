import { useState, type ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { sumMaterialCosts, type MaterialLine } from '@/domain/appointment-details';
import { formatCount } from '@/domain/text';
import { useFormatter } from '@/hooks/use-environment';

import { MaterialLinesSheet } from './MaterialLinesSheet';

interface MaterialsRowProps {
  lines: MaterialLine[];
  onChange: (lines: MaterialLine[]) => void;
}

/** A row that summarizes material lines and opens a sheet to edit them. */
export function MaterialsRow({ lines, onChange }: MaterialsRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary =
    lines.length === 0
      ? 'None'
      : `${formatCount(lines.length, 'item')} · ${formatMoney(sumMaterialCosts(lines))}`;
  return (
    <>
      <ListRow
        title="Materials"
        value={summary}
        leading={<IconTile icon="flask-outline" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MaterialLinesSheet
          lines={lines}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
