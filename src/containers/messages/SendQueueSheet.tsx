import { useIsFetching } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { ListRow } from '@/components/ListRow';
import { MessageBubble } from '@/components/MessageBubble';
import { Sheet } from '@/components/overlay/Sheet';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { CHANNEL_NAMES } from '@/domain/client';
import type { Recipient } from '@/domain/message';
import { createClientValues } from '@/domain/placeholder';
import { DATABASE_QUERY_KEY } from '@/hooks/use-database-query';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useFormatter } from '@/hooks/use-environment';
import { useMessageSender } from '@/hooks/use-message-sender';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import type { StateRecorder } from '@/services/message.service';

interface QueuedMessage {
  recipient: Recipient;
  text: string;
  recordState: StateRecorder;
}

interface SendQueueSheetProps {
  title: string;
  /** The messages that remain. Recording a message's state removes it from this list. */
  pendingMessages: QueuedMessage[];
  totalCount: number;
  /** Shown under the message, such as who was left out. */
  hint?: string;
  /** Called after the last message and on Stop. */
  onClose: () => void;
}

/**
 * Sends messages one at a time, with one tap each. Android cannot report a cancelled message, so a
 * queue that advanced by itself would reopen the composer indefinitely.
 */
export function SendQueueSheet({
  title,
  pendingMessages,
  totalCount,
  hint,
  onClose,
}: SendQueueSheetProps): ReactNode {
  const { formatPhone } = useFormatter();
  const { composeMessage, isComposing } = useMessageSender();
  const skipMutation = useServiceMutation((context, recordState: StateRecorder) =>
    recordState(context, 'skipped'),
  );
  // Until the queries refresh, the first message can be one that was just handled.
  const isBusy =
    useIsFetching({ queryKey: [DATABASE_QUERY_KEY] }) > 0 || isComposing || skipMutation.isPending;
  const isDoubleTap = useDoubleTapGuard();
  const [message] = pendingMessages;
  if (!message) return null;

  const { recipient, recordState } = message;
  const handledCount = totalCount - pendingMessages.length;

  function closeAfterLastMessage(): void {
    if (pendingMessages.length === 1) onClose();
  }

  function skipCurrentMessage(): void {
    if (!isDoubleTap()) skipMutation.mutate(recordState, { onSuccess: closeAfterLastMessage });
  }

  async function sendCurrentMessage(messageText: string): Promise<void> {
    if (
      await composeMessage({
        phones: [recipient.phone],
        channel: recipient.channel,
        text: messageText,
        recordState,
      })
    )
      closeAfterLastMessage();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={`Send to ${createClientValues(recipient)['first name']}`}
            icon="paper-plane-outline"
            isDisabled={isBusy}
            onPress={() => sendCurrentMessage(message.text)}
          />
          <Columns minColumnWidth={64}>
            <Button
              label="Skip"
              variant="secondary"
              size="compact"
              isDisabled={isBusy}
              onPress={skipCurrentMessage}
            />
            <Button label="Stop" variant="secondary" size="compact" onPress={onClose} />
          </Columns>
        </>
      }
    >
      <Section title={`${handledCount + 1} of ${totalCount}`}>
        <ProgressBar label="Messages handled" progress={handledCount / totalCount} />
      </Section>
      <RowGroup>
        <ListRow
          title={recipient.name}
          subtitle={`${formatPhone(recipient.phone)} · ${CHANNEL_NAMES[recipient.channel]}`}
          leading={<Avatar client={recipient} />}
        />
      </RowGroup>
      <MessageBubble messageText={message.text} />
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Sheet>
  );
}
