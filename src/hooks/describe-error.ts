import { secondsInMinute } from 'date-fns/constants';

import { ApiError, type ApiErrorCode } from '@/core/api/api-error';
import { ClientLimitError, FREE_CLIENT_LIMIT } from '@/domain/entitlement';
import { formatDuration } from '@/domain/formatter';
import { RESEND_DELAY_SECONDS } from '@/domain/sign-in';
import { SnapshotError, type SnapshotErrorReason } from '@/domain/snapshot';
import { StoreError } from '@/services/subscription.service';

interface FailureText {
  title: string;
  hint: string;
}

const SERVER_FAILURE: FailureText = {
  title: 'Try later',
  hint: "Our server isn't available right now.",
};

const API_FAILURES: Partial<Record<ApiErrorCode, FailureText>> = {
  no_connection: { title: 'No connection', hint: 'Check your internet and try again.' },
  invalid_email: { title: 'Check the address', hint: "We can't send email to it." },
  invalid_code: {
    title: 'That code is wrong or has expired',
    hint: 'Check the latest email, or ask for a new code.',
  },
  invalid_token: { title: 'Sign in again', hint: 'Your sign-in has expired.' },
  mail_unavailable: { title: 'Try later', hint: "We couldn't send the email." },
  payload_too_large: {
    title: 'Your book is too large to back up',
    hint: 'Use Export to keep a copy of it.',
  },
};

export const SNAPSHOT_FAILURES: Record<SnapshotErrorReason, FailureText> = {
  newerVersion: {
    title: 'Update the app',
    hint: 'This backup was made by a newer version of Regulars.',
  },
  invalidContent: {
    title: "This backup can't be read",
    hint: 'Nothing on this phone was changed.',
  },
};

function describeRateLimit(retryAfterSeconds: number | null): FailureText {
  const delayMin = Math.ceil((retryAfterSeconds ?? RESEND_DELAY_SECONDS) / secondsInMinute);
  return { title: 'Too many tries', hint: `Try again in ${formatDuration(delayMin)}.` };
}

/** Returns null for an error that does not come from the server or its snapshot. */
export function describeServerError(error: unknown): FailureText | null {
  if (error instanceof SnapshotError) return SNAPSHOT_FAILURES[error.reason];
  if (!(error instanceof ApiError)) return null;
  if (error.code === 'rate_limited') return describeRateLimit(error.retryAfterSeconds);
  return API_FAILURES[error.code] ?? SERVER_FAILURE;
}

/** Returns the text that the user sees for a failed service call. */
export function describeError(error: unknown): string {
  const serverFailure = describeServerError(error);
  if (serverFailure) return `${serverFailure.title}. ${serverFailure.hint}`;
  if (error instanceof ClientLimitError) {
    return `The free plan holds ${FREE_CLIENT_LIMIT} clients. Subscribe to add more.`;
  }
  if (error instanceof StoreError) return "The store didn't respond. Your plan is unchanged.";
  return "Couldn't save. Nothing was changed. Please try again.";
}
