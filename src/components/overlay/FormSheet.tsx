import type { ReactNode } from 'react';

import { confirmDiscard } from '@/hooks/use-discard-guard';

import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet with fields. Closing it with changes asks first. */
export function FormSheet({ isDirty, onClose, ...props }: FormSheetProps): ReactNode {
  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return <Sheet {...props} onClose={requestClose} />;
}
