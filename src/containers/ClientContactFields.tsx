import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { FormTextField } from '@/components/FormTextField';
import { listClientsByPhone } from '@/database/client.repository';
import { parsePhone } from '@/domain/phone';
import type { ClientForm } from '@/hooks/use-client-form';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';

interface ClientContactFieldsProps {
  form: ClientForm;
  /** The client that is being edited. Without it the name field takes the focus. */
  clientId?: string;
}

/** The name and phone fields, with a warning when another client has the same number. */
export function ClientContactFields({ form, clientId }: ClientContactFieldsProps): ReactNode {
  const { settings } = useEnvironment();
  const phone = parsePhone(
    useWatch({ control: form.control, name: 'phone' }),
    settings.phoneCountry,
  );
  const { data: matchingClients } = useDatabaseQuery(['clientsByPhone', phone], async (reader) =>
    phone === null ? [] : listClientsByPhone(reader, phone),
  );
  const otherClient = matchingClients?.find((client) => client.id !== clientId);

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        label="Name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={clientId === undefined}
      />
      <FormTextField
        form={form}
        name="phone"
        label="Phone"
        placeholder="Optional"
        keyboardType="phone-pad"
        hint={phone === null ? undefined : `Saved as ${phone}`}
      />
      {otherClient && (
        <Banner tone="warning" message={`${otherClient.name} also has this number`} />
      )}
    </>
  );
}
