import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useServiceContext } from '@/hooks/use-service-context';

/** Opens the system settings. It is shown only while notification permission is denied. */
export function NotificationPermissionBanner(): ReactNode {
  const { linkOpener, toast } = useServiceContext();
  const permission = useNotificationPermission();
  if (permission !== 'denied') return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off. Turn them on in your phone's settings to get reminders."
      onPress={() =>
        linkOpener.openSystemSettings().catch(() => toast.show("Couldn't open the settings"))
      }
    />
  );
}
