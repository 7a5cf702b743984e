import type { FieldValues } from 'react-hook-form';

import { useDiscardGuard } from './use-discard-guard';
import {
  useFormSubmission,
  type FormSubmission,
  type FormSubmissionOptions,
} from './use-form-submission';

export interface Editor extends FormSubmission {
  /** Leaves the screen without asking about unsaved changes. */
  closeEditor: () => void;
}

/** The behavior of an editor screen: it closes after a save and asks before it discards changes. */
export function useEditor<Values extends FieldValues, Input, Result>({
  form,
  save,
  onSaved,
}: FormSubmissionOptions<Values, Input, Result>): Editor {
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission({
    form,
    save,
    onSaved: (result) => {
      closeEditor();
      onSaved?.(result);
    },
  });
  // Only a text field can take the focus and scroll into view, so the footer reports errors too.
  const { isSubmitted, errors } = form.formState;
  const isInvalid = isSubmitted && Object.keys(errors).length > 0;
  return {
    ...submission,
    errorMessage: isInvalid ? 'Not saved yet. Check the fields above.' : submission.errorMessage,
    closeEditor,
  };
}
