import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { PurchaseResult, SubscriptionOffer } from '@/core/device/billing';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import {
  fetchOffer,
  purchaseSubscription,
  restorePurchases,
} from '@/services/subscription.service';

type StoreOutcome = PurchaseResult['status'] | Awaited<ReturnType<typeof restorePurchases>>;

export interface Purchase {
  /** The data is null when purchases are unavailable. */
  offerQuery: UseQueryResult<SubscriptionOffer | null>;
  /** Explains a purchase or a restore that ended without a subscription. */
  outcomeMessage: string | undefined;
  isPurchasing: boolean;
  isRestoring: boolean;
  startPurchase: () => void;
  startRestore: () => void;
}

const OUTCOME_MESSAGES: Partial<Record<StoreOutcome, string>> = {
  cancelled: "Purchase cancelled. You haven't been charged.",
  pending: 'Your payment is pending. Unlimited clients start once the store confirms it.',
  notFound: 'Nothing to restore. This store account has no active subscription.',
};

export function usePurchase(): Purchase {
  const context = useServiceContext();
  const [outcome, setOutcome] = useState<StoreOutcome>();
  const offerQuery = useQuery({ queryKey: ['offer'], queryFn: () => fetchOffer(context) });
  const purchase = useServiceMutation(purchaseSubscription);
  const restore = useServiceMutation(restorePurchases);

  return {
    offerQuery,
    outcomeMessage: outcome && OUTCOME_MESSAGES[outcome],
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    startPurchase: () => purchase.mutate(undefined, { onSettled: (result) => setOutcome(result) }),
    startRestore: () => restore.mutate(undefined, { onSettled: (result) => setOutcome(result) }),
  };
}
