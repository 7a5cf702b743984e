import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { addMinutes, type LocalDateTime } from '@/domain/date-time';
import { useNow } from '@/hooks/use-now';

import { NotificationPermissionBanner } from './NotificationPermissionBanner';

interface ReminderWarningProps {
  /** The start of the appointment or the due time of the note. */
  dueAt: LocalDateTime;
  /** Null means no reminder. */
  reminderMin: number | null;
}

/** Says why a reminder cannot fire. A record in the past needs no reminder and gets no warning. */
export function ReminderWarning({ dueAt, reminderMin }: ReminderWarningProps): ReactNode {
  const now = useNow();
  if (reminderMin === null || dueAt <= now) return null;
  if (addMinutes(dueAt, -reminderMin) > now) return <NotificationPermissionBanner />;

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message="The time for this reminder has passed. Choose a shorter one to be reminded."
    />
  );
}
