import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProgressListener } from '@/core/api/api-client';
import { hasErrorCode } from '@/core/api/api-error';
import type { ServiceContext } from '@/services/service-context';

import { describeError } from './describe-error';
import { refreshBackupState } from './use-backup-state';
import { useServiceContext } from './use-service-context';
import { useSignInRenewal } from './use-sign-in-renewal';

export interface AuthenticatedMutation {
  start: () => void;
  isPending: boolean;
  /** From 0 through 1. */
  progress: number;
  errorMessage: string | null;
}

/** Runs a service function that needs the token. A 401 opens sign-in and then repeats the call. */
export function useAuthenticatedMutation<Result>(
  callService: (context: ServiceContext, onProgress: ProgressListener) => Promise<Result>,
  onSuccess: (result: Result) => void,
): AuthenticatedMutation {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const renewSignIn = useSignInRenewal();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => callService(context, setProgress),
    onError: () => refreshBackupState(queryClient),
  });

  function handleError(failure: Error): void {
    if (hasErrorCode(failure, 'invalid_token')) renewSignIn(start);
  }

  function start(): void {
    setProgress(0);
    mutate(undefined, { onSuccess, onError: handleError });
  }

  const isErrorShown = error !== null && !hasErrorCode(error, 'invalid_token');
  return { start, isPending, progress, errorMessage: isErrorShown ? describeError(error) : null };
}
