import { listFollowingAppointments, type SeriesScope } from '@/domain/series';
import { formatCount } from '@/domain/text';
import { requestChoice } from '@/store/dialog.store';

import type { AppointmentRecord } from './hooks/use-appointment';

function hasFollowingAppointments({ appointment, seriesPosition }: AppointmentRecord): boolean {
  return appointment.status === 'scheduled' && listFollowingAppointments(seriesPosition).length > 0;
}

/** Asks which part of a series an action applies to. Resolves to null when the user dismisses it. */
export async function requestScope(
  record: AppointmentRecord,
  verb: 'Edit' | 'Cancel' | 'Delete',
): Promise<SeriesScope | null> {
  if (!hasFollowingAppointments(record)) return 'single';
  const isDestructive = verb !== 'Edit';
  const followingCount = listFollowingAppointments(record.seriesPosition).length;
  return requestChoice<SeriesScope>(
    {
      title: `${verb} a repeating visit`,
      message: `It is followed by ${formatCount(followingCount, 'scheduled visit')}. Finished visits never change.`,
      dismissLabel: 'Go back',
    },
    [
      { label: `${verb} this visit`, value: 'single', isDestructive },
      { label: `${verb} this and following`, value: 'following', isDestructive },
    ],
  );
}

export function requestDeletionScope(record: AppointmentRecord): Promise<SeriesScope | null> {
  if (hasFollowingAppointments(record)) return requestScope(record, 'Delete');
  return requestChoice<SeriesScope>(
    {
      title: 'Delete this visit?',
      message:
        "It will be removed from Calendar, Finance and the client's history. This can't be undone.",
      dismissLabel: 'Keep visit',
    },
    [{ label: 'Delete', value: 'single', isDestructive: true }],
  );
}
