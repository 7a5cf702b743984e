import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ProgressListener } from '@/core/api/api-client';
import { hasErrorCode } from '@/core/api/api-error';
import type { ServiceContext } from '@/services/service-context';

import { describeError } from './describe-error';
import { refreshBackupState } from './use-backup-state';
import { useServiceContext } from './use-service-context';
import { useSignInRenewal } from './use-sign-in-renewal';

export interface AuthenticatedMutation {
  startMutation: () => void;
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
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const renewSignIn = useSignInRenewal();
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: () => callService(context, setProgress),
    onError: () => refreshBackupState(queryClient),
  });

  useEffect(() => navigation.addListener('blur', () => setErrorMessage(null)), [navigation]);

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'invalid_token') && navigation.isFocused()) renewSignIn(startMutation);
    else setErrorMessage(describeError(error));
  }

  function startMutation(): void {
    setProgress(0);
    setErrorMessage(null);
    mutate(undefined, { onSuccess, onError: handleError });
  }

  return { startMutation, isPending, progress, errorMessage };
}
