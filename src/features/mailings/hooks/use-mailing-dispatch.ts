import { useRef, useState } from 'react';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { MessageForm } from '@/hooks/use-message-form';
import { useMessageSender } from '@/hooks/use-message-sender';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import {
  closeMailing,
  createMailing,
  createMailingRecorder,
  type MailingInput,
} from '@/services/mailing.service';

import type { AudienceSelection } from './use-audience';

export interface MailingDispatch {
  /** The mailing whose send queue is open. */
  queuedMailingId: string | null;
  isBusy: boolean;
  sendSeparately: () => void;
  sendAsGroup: () => void;
  /** Leaves the editor if the mailing's `sentAt` is set, and keeps the draft otherwise. */
  finishMailing: (mailingId: string) => void;
}

export function useMailingDispatch(
  form: MessageForm,
  { filter, recipients }: AudienceSelection,
): MailingDispatch {
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const creation = useServiceMutation(createMailing);
  const closeMutation = useServiceMutation(closeMailing);
  const { composeMessage, isComposing } = useMessageSender();
  const [queuedMailingId, setQueuedMailingId] = useState<string | null>(null);
  // A ref, because a second tap can arrive before a state update disables the button.
  const isStartedRef = useRef(false);
  const recipientIds = recipients.map(({ id }) => id);

  function finishMailing(mailingId: string): void {
    isStartedRef.current = false;
    setQueuedMailingId(null);
    closeMutation.mutate(mailingId, { onSuccess: (isLogged) => isLogged && closeEditor() });
  }

  async function composeGroupMessage(mailingId: string, mailing: MailingInput): Promise<void> {
    await composeMessage({
      phones: [...new Set(recipients.map(({ phone }) => phone))],
      channel: 'sms',
      text: mailing.text,
      recordState: createMailingRecorder(mailingId, recipientIds),
    });
    finishMailing(mailingId);
  }

  function startMailing(onCreated: (mailingId: string, mailing: MailingInput) => void): void {
    void form.handleSubmit((message) => {
      if (isStartedRef.current) return;
      isStartedRef.current = true;
      creation.mutate(
        { ...message, filter, recipientIds },
        {
          onSuccess: onCreated,
          onError: () => {
            isStartedRef.current = false;
          },
        },
      );
    })();
  }

  return {
    queuedMailingId,
    isBusy: creation.isPending || isComposing || closeMutation.isPending,
    sendSeparately: () => startMailing((mailingId) => setQueuedMailingId(mailingId)),
    sendAsGroup: () => startMailing(composeGroupMessage),
    finishMailing,
  };
}
