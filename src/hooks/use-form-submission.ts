import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { ClientLimitError } from '@/domain/entitlement';

import { describeError } from './describe-error';
import { useServiceContext } from './use-service-context';
import type { ServiceFunction } from './use-service-mutation';

export interface FormSubmissionOptions<Values extends FieldValues, Input, Result> {
  form: UseFormReturn<Values, unknown, Input>;
  save: ServiceFunction<Input, Result>;
  onSaved?: (result: Result) => void;
}

export interface FormSubmission {
  submitForm: () => void;
  isSaving: boolean;
  /** Why the last save failed. The form keeps its values. */
  errorMessage: string | null;
}

/** Validates and saves a form once. Reaching the client limit opens the Paywall over the form. */
export function useFormSubmission<Values extends FieldValues, Input, Result>({
  form,
  save,
  onSaved,
}: FormSubmissionOptions<Values, Input, Result>): FormSubmission {
  const context = useServiceContext();
  const navigation = useNavigation();
  // A ref, because a second tap can arrive before a state update disables the button.
  const isSubmittedRef = useRef(false);
  const mutation = useMutation({ mutationFn: (input: Input) => save(context, input) });

  function handleError(error: Error): void {
    isSubmittedRef.current = false;
    if (error instanceof ClientLimitError) navigation.navigate('Paywall');
  }

  function saveOnce(input: Input): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    mutation.mutate(input, { onSuccess: (result) => onSaved?.(result), onError: handleError });
  }

  return {
    submitForm: () => void form.handleSubmit(saveOnce)(),
    isSaving: mutation.isPending,
    errorMessage: mutation.error && describeError(mutation.error),
  };
}
