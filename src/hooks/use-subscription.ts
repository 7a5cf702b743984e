import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getSubscription,
  refreshEntitlement,
  type Subscription,
} from '@/services/subscription.service';

import { useDatabaseQuery } from './use-database-query';
import { useForegroundEffect } from './use-foreground-effect';
import { useServiceContext } from './use-service-context';
import { useServiceMutation } from './use-service-mutation';

export function useSubscription(): UseQueryResult<Subscription> {
  const { clock } = useServiceContext();
  return useDatabaseQuery(['subscription'], (reader) => getSubscription(reader, clock.getNow()));
}

/**
 * Returns a function that calls `onAllowed` when `addedCount` more clients fit the plan and opens
 * the Paywall otherwise, so that the user does not fill in a form that cannot be saved.
 */
export function useClientLimitGuard(): (onAllowed: () => void, addedCount?: number) => void {
  const navigation = useNavigation();
  const remainingCount = useSubscription().data?.remainingCount ?? Infinity;
  return (onAllowed, addedCount = 1) =>
    addedCount > remainingCount ? navigation.navigate('Paywall') : onAllowed();
}

/** Asks the store for the entitlement at start and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const { mutate } = useServiceMutation(refreshEntitlement);
  useEffect(() => mutate(), [mutate]);
  useForegroundEffect(mutate);
}
