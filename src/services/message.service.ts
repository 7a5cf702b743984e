import { getTimestamp } from '@/core/device/clock';
import type { SmsResult } from '@/core/device/sms-composer';
import { updateAppointments } from '@/database/appointment.repository';
import { upsertTemplate } from '@/database/message-template.repository';
import type { Appointment } from '@/domain/appointment';
import type { MessageChannel } from '@/domain/client';
import type { MessageTemplate } from '@/domain/mailing';
import { createWhatsAppUrl, type RecipientState } from '@/domain/message';

import { runEdit, type ServiceContext } from './service-context';

/** Stores what is known about one message. */
export type StateRecorder = (context: ServiceContext, state: RecipientState) => Promise<void>;

export interface OutgoingMessage {
  /** Several numbers share one SMS thread. WhatsApp takes exactly one. */
  phones: string[];
  channel: MessageChannel;
  text: string;
  recordState?: StateRecorder;
}

/** `unavailable` means that the channel's app did not open. */
export type SendResult = SmsResult | 'unavailable';

async function openComposer(
  context: ServiceContext,
  { phones, channel, text }: OutgoingMessage,
): Promise<SendResult> {
  const [firstPhone] = phones;
  if (channel === 'whatsapp' && firstPhone !== undefined) {
    await context.linkOpener.openUrl(createWhatsAppUrl(firstPhone, text));
    return 'unknown';
  }
  if (!(await context.smsComposer.isAvailable())) return 'unavailable';
  return context.smsComposer.composeMessage(phones, text);
}

/**
 * Opens a draft in the messaging app. The system can end this app while that one is in front, so
 * the message is recorded first; a restart then continues with the next recipient.
 */
export async function sendMessage(
  context: ServiceContext,
  message: OutgoingMessage,
): Promise<SendResult> {
  await message.recordState?.(context, 'unknown');
  const result = await openComposer(context, message).catch((): SendResult => 'unavailable');
  if (result !== 'unknown')
    await message.recordState?.(context, result === 'sent' ? 'sent' : 'pending');
  return result;
}

/** Records that the client's reminder for the appointment's current start is handled. */
export function createReminderRecorder({ id, start, remindedStart }: Appointment): StateRecorder {
  return (context, state) =>
    runEdit(context, (transaction) =>
      updateAppointments(transaction, [id], {
        remindedStart: state === 'pending' ? remindedStart : start,
        updatedAt: getTimestamp(context.clock),
      }),
    );
}

export function saveTemplate(context: ServiceContext, template: MessageTemplate): Promise<void> {
  return runEdit(context, (transaction) => upsertTemplate(transaction, template));
}
