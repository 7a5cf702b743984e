import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { QueryScreen } from '@/components/QueryScreen';
import { MessageFields } from '@/containers/messages/MessageFields';
import { addDays } from '@/domain/date';
import type { MessageTemplate } from '@/domain/mailing';
import { TEMPLATES } from '@/domain/message';
import { createAppointmentValues } from '@/domain/placeholder';
import { useEditor } from '@/hooks/use-editor';
import { useEnvironment } from '@/hooks/use-environment';
import { useMessageForm, useTemplateTexts } from '@/hooks/use-message-form';
import { saveTemplate } from '@/services/message.service';
import type { RootScreenProps } from '@/types/navigation';

function TemplateEditor({ kind, text: initialText }: MessageTemplate): ReactNode {
  const { today, formatter } = useEnvironment();
  const { name, defaultText, placeholders } = TEMPLATES[kind];
  const form = useMessageForm(initialText, placeholders);
  const editor = useEditor({
    form,
    save: (context, values) => saveTemplate(context, { ...values, kind }),
  });
  const isDefault = useWatch({ control: form.control, name: 'text' }) === defaultText;
  const exampleValues = createAppointmentValues(
    {
      client: { name: 'Alex Morgan' },
      start: `${addDays(today, 1)}T10:00`,
      price: 5000,
      services: [{ nameAtBooking: 'Consultation' }],
    },
    formatter,
  );

  return (
    <FormScreen title={name} saveLabel="Save template" submission={editor}>
      <MessageFields form={form} placeholders={placeholders} recipientValues={[exampleValues]} />
      {!isDefault && (
        <Button
          label="Use the original text"
          icon="arrow-undo-outline"
          variant="link"
          size="compact"
          onPress={() =>
            form.setValue('text', defaultText, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </FormScreen>
  );
}

export function TemplateEditorScreen({ route }: RootScreenProps<'TemplateEditor'>): ReactNode {
  const { kind } = route.params;
  return (
    <QueryScreen query={useTemplateTexts()}>
      {(templateTexts) => <TemplateEditor kind={kind} text={templateTexts[kind]} />}
    </QueryScreen>
  );
}
