import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ClientInput } from '@/domain/client';
import {
  createClientFormSchema,
  createClientFormValues,
  type ClientFormValues,
} from '@/domain/client-form';

import { useEnvironment } from './use-environment';

export type ClientForm = UseFormReturn<ClientFormValues, unknown, ClientInput>;

export function useClientForm(initialClient: ClientInput): ClientForm {
  const { settings, today } = useEnvironment();
  return useForm({
    resolver: zodResolver(createClientFormSchema(settings.phoneCountry, today)),
    defaultValues: createClientFormValues(initialClient, settings.phoneCountry),
  });
}
