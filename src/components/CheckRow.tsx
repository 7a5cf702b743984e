import type { ReactNode } from 'react';

import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends Omit<ListRowProps, 'trailing' | 'role'> {
  /** `checkbox` for a multiple choice and `radio` for a single choice. */
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

export function CheckRow({ role, isChecked, ...props }: CheckRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} isRound={role === 'radio'} />}
    />
  );
}
