import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  appointmentDraftSchema,
  convertDraftToInput,
  type AppointmentDraft,
  type BookingInput,
} from '@/domain/appointment-draft';

export interface AppointmentForm {
  form: UseFormReturn<AppointmentDraft, unknown, BookingInput>;
  draft: AppointmentDraft;
  /** The draft with its duration and price resolved. */
  input: BookingInput;
  updateDraft: (changes: Partial<AppointmentDraft>) => void;
}

export function useAppointmentForm(initialDraft: AppointmentDraft): AppointmentForm {
  const form = useForm({
    resolver: zodResolver(appointmentDraftSchema),
    defaultValues: initialDraft,
  });
  const draft = useWatch({
    control: form.control,
    compute: (values: AppointmentDraft) => ({ ...values }),
  });

  function updateDraft(changes: Partial<AppointmentDraft>): void {
    form.setValues(changes, { shouldDirty: true });
    if (form.formState.isSubmitted) void form.trigger();
  }

  return { form, draft, input: convertDraftToInput(draft), updateDraft };
}
