import type { ReactNode } from 'react';

import { FormSheet } from '@/components/overlay/FormSheet';
import { SaveButton } from '@/components/SaveButton';
import { ClientContactFields } from '@/containers/ClientContactFields';
import { EMPTY_CLIENT_INPUT, type Client } from '@/domain/client';
import { parsePhone } from '@/domain/phone';
import { useClientForm } from '@/hooks/use-client-form';
import { useEnvironment } from '@/hooks/use-environment';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { createClient } from '@/services/client.service';

interface NewClientSheetProps {
  /** Prefills the phone field when it is a phone number, and the name field otherwise. */
  searchText: string;
  onCreated: (client: Client) => void;
  onClose: () => void;
}

export function NewClientSheet({ searchText, onCreated, onClose }: NewClientSheetProps): ReactNode {
  const phone = parsePhone(searchText, useEnvironment().settings.phoneCountry);
  const form = useClientForm({
    ...EMPTY_CLIENT_INPUT,
    name: phone === null ? searchText : '',
    phone,
  });
  const submission = useFormSubmission({ form, save: createClient, onSaved: onCreated });
  return (
    <FormSheet
      title="New client"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveButton label="Save client" submission={submission} />}
    >
      <ClientContactFields form={form} />
    </FormSheet>
  );
}
