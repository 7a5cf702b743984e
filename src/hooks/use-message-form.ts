import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getTemplateTexts } from '@/database/message-template.repository';
import type { TemplateKind } from '@/domain/message';
import { createMessageFieldSchema, type Placeholder } from '@/domain/placeholder';

import { useDatabaseQuery } from './use-database-query';

export type MessageForm = UseFormReturn<{ text: string }>;

export function useMessageForm(
  initialText: string,
  placeholders: readonly Placeholder[],
): MessageForm {
  return useForm({
    resolver: zodResolver(z.object({ text: createMessageFieldSchema(placeholders) })),
    defaultValues: { text: initialText },
  });
}

export function useTemplateTexts(): UseQueryResult<Record<TemplateKind, string>> {
  return useDatabaseQuery(['templateTexts'], getTemplateTexts);
}
