import type { ReactNode } from 'react';

import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { QueryScreen } from '@/components/QueryScreen';
import { ClientContactFields } from '@/containers/ClientContactFields';
import { EMPTY_CLIENT_INPUT, type Client } from '@/domain/client';
import { useClientForm } from '@/hooks/use-client-form';
import { useClient } from '@/hooks/use-clients';
import { useEditor } from '@/hooks/use-editor';
import { useServiceContext } from '@/hooks/use-service-context';
import { createClient, editClient } from '@/services/client.service';
import type { RootScreenProps } from '@/types/navigation';

import { BirthdayFields } from '../components/BirthdayFields';
import { MessagingFields } from '../components/MessagingFields';

function ClientEditor({ client }: { client?: Client }): ReactNode {
  const { toast } = useServiceContext();
  const form = useClientForm(client ?? EMPTY_CLIENT_INPUT);
  const editor = useEditor({
    form,
    save: (context, input) =>
      client ? editClient(context, client.id, input) : createClient(context, input),
    onSaved: () => toast.show('Client saved'),
  });

  return (
    <FormScreen
      title={client ? 'Edit client' : 'New client'}
      saveLabel="Save client"
      submission={editor}
    >
      <ClientContactFields form={form} clientId={client?.id} />
      <BirthdayFields form={form} />
      <FormTextField
        form={form}
        name="alert"
        nextName="notes"
        label="Alert"
        placeholder="An allergy or an injury"
        hint="Shown on every visit."
      />
      <FormTextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Anything to remember"
        multiline
      />
      <MessagingFields form={form} />
    </FormScreen>
  );
}

function ExistingClientEditor({ clientId }: { clientId: string }): ReactNode {
  return (
    <QueryScreen query={useClient(clientId)}>
      {(client) => <ClientEditor client={client} />}
    </QueryScreen>
  );
}

export function ClientEditorScreen({ route }: RootScreenProps<'ClientEditor'>): ReactNode {
  return route.params ? (
    <ExistingClientEditor clientId={route.params.clientId} />
  ) : (
    <ClientEditor />
  );
}
