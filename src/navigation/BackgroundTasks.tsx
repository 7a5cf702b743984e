import type { ReactNode } from 'react';

import { useEntitlementRefresh } from '@/hooks/use-subscription';

/** Runs the work that is independent of any screen. It renders nothing. */
export function BackgroundTasks(): ReactNode {
  useEntitlementRefresh();
  return null;
}
