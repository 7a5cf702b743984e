import type { ReactNode } from 'react';

import { SendQueueSheet } from '@/containers/messages/SendQueueSheet';
import { hasPhone } from '@/domain/message';
import { createClientValues, fillPlaceholders } from '@/domain/placeholder';
import { createMailingRecorder } from '@/services/mailing.service';

import { useMailing } from '../hooks/use-mailing';

interface MailingQueueSheetProps {
  mailingId: string;
  onClose: () => void;
}

export function MailingQueueSheet({ mailingId, onClose }: MailingQueueSheetProps): ReactNode {
  const { data: mailing } = useMailing(mailingId);
  if (!mailing) return null;

  const pendingMessages = mailing.recipients.flatMap(({ client, state }) => {
    if (state !== 'pending' || !hasPhone(client)) return [];
    return {
      recipient: client,
      text: fillPlaceholders(mailing.text, createClientValues(client)),
      recordState: createMailingRecorder(mailingId, [client.id]),
    };
  });
  return (
    <SendQueueSheet
      title="Sending your mailing"
      pendingMessages={pendingMessages}
      totalCount={mailing.recipients.length}
      onClose={onClose}
    />
  );
}
