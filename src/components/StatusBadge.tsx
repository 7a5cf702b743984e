import type { ReactNode } from 'react';

import { STATUS_LABELS, type AppointmentStatus } from '@/domain/appointment';
import type { ToneName } from '@/theme/colors';

import { Badge } from './Badge';

const STATUS_TONES: Record<AppointmentStatus, ToneName> = {
  scheduled: 'accent',
  completed: 'success',
  cancelled: 'slate',
  noShow: 'warning',
};

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
