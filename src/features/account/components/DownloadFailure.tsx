import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { hasErrorCode } from '@/core/api/api-error';
import { SnapshotError } from '@/domain/snapshot';
import { describeServerError } from '@/hooks/describe-error';
import { useSignInRenewal } from '@/hooks/use-sign-in-renewal';

interface DownloadFailureProps {
  error: Error;
  onRetry: () => void;
}

export function DownloadFailure({ error, onRetry }: DownloadFailureProps): ReactNode {
  const renewSignIn = useSignInRenewal();
  const failure = describeServerError(error);
  if (!failure) return <ErrorState title="Couldn't check your backup" onRetry={onRetry} />;
  if (error instanceof SnapshotError)
    return <EmptyState icon="arrow-up-circle-outline" tone="warning" {...failure} />;
  if (hasErrorCode(error, 'invalid_token')) {
    return (
      <EmptyState icon="key-outline" tone="warning" {...failure}>
        <Button label="Sign in" onPress={() => renewSignIn(onRetry)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="cloud-offline-outline" tone="danger" {...failure}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
