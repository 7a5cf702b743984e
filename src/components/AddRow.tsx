import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface AddRowProps {
  label: string;
  onPress: () => void;
}

/** The last row of a `RowGroup`, which adds an item to it. */
export function AddRow({ label, onPress }: AddRowProps): ReactNode {
  return (
    <ListRow
      title={label}
      titleColor="accent"
      leading={<Icon name="add" size={18} color="accent" />}
      trailing={null}
      onPress={onPress}
    />
  );
}
