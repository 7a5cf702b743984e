import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/service-context';

import { describeError } from './describe-error';
import { useServiceContext } from './use-service-context';

export type ServiceFunction<Input, Result> = (
  context: ServiceContext,
  input: Input,
) => Promise<Result>;

/** Runs a service function and reports a failure in a toast. Success refreshes every query. */
export function useServiceMutation<Result, Input = void>(
  callService: ServiceFunction<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  return useMutation({
    mutationFn: (input: Input) => callService(context, input),
    onError: (error) => context.toast.show(describeError(error)),
  });
}
