import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '@/core/device/notifier';

import { useServiceContext } from './use-service-context';

export const PERMISSION_QUERY_KEY = 'notificationPermission';

/** Undefined until it is read. `refreshAppData` reads it again. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useServiceContext();
  return useQuery({ queryKey: [PERMISSION_QUERY_KEY], queryFn: () => notifier.getPermission() })
    .data;
}
