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
 * Returns a function that calls `openForm` when another client fits the plan and opens the Paywall
 * otherwise, so that the user does not fill in a form that cannot be saved.
 */
export function useClientLimitGuard(): (openForm: () => void) => void {
  const navigation = useNavigation();
  const { data: subscription } = useSubscription();
  return (openForm) =>
    subscription?.remainingCount === 0 ? navigation.navigate('Paywall') : openForm();
}

/** Asks the store for the entitlement at start and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const { mutate } = useServiceMutation(refreshEntitlement);
  useEffect(() => mutate(), [mutate]);
  useForegroundEffect(mutate);
}
