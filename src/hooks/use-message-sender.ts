import { useRef } from 'react';

import { sendMessage, type OutgoingMessage, type SendResult } from '@/services/message.service';
import { requestChoice } from '@/store/dialog.store';

import { useClipboard } from './use-clipboard';
import { useServiceMutation } from './use-service-mutation';

export const SMS_UNAVAILABLE_MESSAGE = "This device can't send SMS";

interface MessageSender {
  /** Resolves to true when the message was sent or its result is unknown. It never rejects. */
  composeMessage: (message: OutgoingMessage) => Promise<boolean>;
  isComposing: boolean;
}

/** Opens a message in its channel. Without WhatsApp it offers SMS, and without SMS it offers Copy. */
export function useMessageSender(): MessageSender {
  const copyText = useClipboard();
  const sendMutation = useServiceMutation(sendMessage);
  // A ref, because a second tap can arrive before a state update disables the button.
  const isOpenRef = useRef(false);

  async function offerFallback(message: OutgoingMessage): Promise<boolean> {
    if (message.channel === 'whatsapp') {
      const isSmsChosen = await requestChoice(
        {
          title: "Couldn't open WhatsApp",
          message: 'It may not be installed on this phone.',
          dismissLabel: 'Not now',
        },
        [{ label: 'Send as SMS', value: true }],
      );
      return isSmsChosen ? composeMessage({ ...message, channel: 'sms' }) : false;
    }
    const isCopyChosen = await requestChoice(
      {
        title: SMS_UNAVAILABLE_MESSAGE,
        message: 'Copy the text and send it from another app.',
        dismissLabel: 'Not now',
      },
      [{ label: 'Copy', value: true }],
    );
    if (isCopyChosen) copyText(message.text);
    return false;
  }

  async function composeMessage(message: OutgoingMessage): Promise<boolean> {
    if (isOpenRef.current) return false;
    isOpenRef.current = true;
    // The mutation has already reported a rejection in a toast.
    const result = await sendMutation.mutateAsync(message).catch((): SendResult => 'cancelled');
    isOpenRef.current = false;
    return result === 'unavailable' ? offerFallback(message) : result !== 'cancelled';
  }

  return { composeMessage, isComposing: sendMutation.isPending };
}
