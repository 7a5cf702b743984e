import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/Card';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { MessageFields } from '@/containers/messages/MessageFields';
import type { Mailing } from '@/domain/mailing';
import { CLIENT_TEMPLATE_KINDS } from '@/domain/message';
import { CLIENT_PLACEHOLDERS, createClientValues } from '@/domain/placeholder';
import { useMessageForm, useTemplateTexts } from '@/hooks/use-message-form';
import type { RootScreenProps } from '@/types/navigation';

import { AudienceSection } from '../components/AudienceSection';
import { MailingActions } from '../components/MailingActions';
import { MailingQueueSheet } from '../components/MailingQueueSheet';
import { TemplateRow } from '../components/TemplateRow';
import { useAudience } from '../hooks/use-audience';
import { useMailing } from '../hooks/use-mailing';
import { useMailingDispatch } from '../hooks/use-mailing-dispatch';

function MailingEditor({ source }: { source?: Mailing }): ReactNode {
  const form = useMessageForm(source?.text ?? '', CLIENT_PLACEHOLDERS);
  const audience = useAudience(source?.filter ?? { type: 'all' });
  const dispatch = useMailingDispatch(form, audience);
  const { queuedMailingId } = dispatch;
  const { data: templateTexts } = useTemplateTexts();
  const isEmpty = useWatch({
    control: form.control,
    compute: (values: { text: string }) => values.text === '',
  });

  return (
    <StackScreen
      title="New mailing"
      dismissAction="close"
      footer={
        <MailingActions
          form={form}
          recipientCount={audience.recipients.length}
          dispatch={dispatch}
        />
      }
    >
      <ScreenScrollView>
        <AudienceSection {...audience} />
        <MessageFields
          form={form}
          placeholders={CLIENT_PLACEHOLDERS}
          recipientValues={audience.recipients.map(createClientValues)}
        />
        {isEmpty && templateTexts && (
          <Section title="Or start from a template">
            <RowGroup>
              {CLIENT_TEMPLATE_KINDS.map((kind) => (
                <TemplateRow
                  key={kind}
                  kind={kind}
                  text={templateTexts[kind]}
                  onPress={() => form.reset({ text: templateTexts[kind] })}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScreenScrollView>
      {queuedMailingId !== null && (
        <MailingQueueSheet
          mailingId={queuedMailingId}
          onClose={() => dispatch.finishMailing(queuedMailingId)}
        />
      )}
    </StackScreen>
  );
}

function ReusedMailingEditor({ sourceMailingId }: { sourceMailingId: string }): ReactNode {
  return (
    <QueryScreen query={useMailing(sourceMailingId)}>
      {(source) => <MailingEditor source={source} />}
    </QueryScreen>
  );
}

export function MailingEditorScreen({ route }: RootScreenProps<'MailingEditor'>): ReactNode {
  return route.params ? <ReusedMailingEditor {...route.params} /> : <MailingEditor />;
}
