import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import { requestConfirmation } from '@/store/dialog.store';

import {
  useFormSubmission,
  type FormSubmission,
  type FormSubmissionOptions,
} from './use-form-submission';

export interface Editor extends FormSubmission {
  /** Leaves the screen without asking about unsaved changes. */
  closeEditor: () => void;
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    dismissLabel: 'Keep editing',
  });
}

/** The behavior of an editor screen: it closes after a save and asks before it discards changes. */
export function useEditor<Values extends FieldValues, Input, Result>({
  form,
  save,
  onSaved,
}: FormSubmissionOptions<Values, Input, Result>): Editor {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function closeEditor(): void {
    isClosingRef.current = true;
    navigation.goBack();
  }

  const submission = useFormSubmission({
    form,
    save,
    onSaved: (result) => {
      closeEditor();
      onSaved?.(result);
    },
  });

  return { ...submission, closeEditor };
}
