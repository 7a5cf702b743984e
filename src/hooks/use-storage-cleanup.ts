import { useCallback, useEffect } from 'react';

import { discardOrphanedToken } from '@/services/account.service';
import { purgeRecoveryCopies } from '@/services/recovery-copy.service';

import { useEnvironment } from './use-environment';
import { useForegroundEffect } from './use-foreground-effect';
import { useServiceContext } from './use-service-context';

/** Deletes expired recovery copies and a previous install's token: at start, daily and on foreground. */
export function useStorageCleanup(): void {
  const context = useServiceContext();
  const { today } = useEnvironment();
  // Neither is used while it waits for deletion, so a failure is left to the next run.
  const cleanStorage = useCallback(
    () => void Promise.allSettled([purgeRecoveryCopies(context), discardOrphanedToken(context)]),
    [context],
  );
  useEffect(cleanStorage, [cleanStorage, today]);
  useForegroundEffect(cleanStorage);
}
