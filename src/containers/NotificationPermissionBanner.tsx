import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useLinkOpener } from '@/hooks/use-link-opener';
import { useNotificationPermission } from '@/hooks/use-notification-permission';

/** Opens the system settings. It is shown only while notification permission is denied. */
export function NotificationPermissionBanner(): ReactNode {
  const { openSystemSettings } = useLinkOpener();
  const permission = useNotificationPermission();
  if (permission !== 'denied') return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off. Turn them on in your phone's settings to get reminders."
      onPress={openSystemSettings}
    />
  );
}
