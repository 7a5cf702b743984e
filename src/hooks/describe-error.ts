import { ClientLimitError, FREE_CLIENT_LIMIT } from '@/domain/entitlement';
import { StoreError } from '@/services/subscription.service';

/** Returns the text that the user sees for a failed service call. */
export function describeError(error: unknown): string {
  if (error instanceof ClientLimitError) {
    return `The free plan holds ${FREE_CLIENT_LIMIT} clients. Subscribe to add more.`;
  }
  if (error instanceof StoreError) return "The store didn't respond. Your plan is unchanged.";
  return "Couldn't save. Nothing was changed. Please try again.";
}
