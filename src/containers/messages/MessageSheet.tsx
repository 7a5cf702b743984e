import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { ErrorState } from '@/components/ErrorState';
import { FormSheet } from '@/components/overlay/FormSheet';
import { Sheet } from '@/components/overlay/Sheet';
import type { AppointmentDetails } from '@/domain/appointment-details';
import { CHANNEL_NAMES } from '@/domain/client';
import { addDays } from '@/domain/date';
import { getDate } from '@/domain/date-time';
import { TEMPLATE_KINDS } from '@/domain/mailing';
import {
  CLIENT_TEMPLATE_KINDS,
  TEMPLATES,
  type Recipient,
  type TemplateKind,
} from '@/domain/message';
import {
  APPOINTMENT_PLACEHOLDERS,
  CLIENT_PLACEHOLDERS,
  createAppointmentValues,
  createClientValues,
  fillPlaceholders,
} from '@/domain/placeholder';
import { useClipboard } from '@/hooks/use-clipboard';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useEnvironment } from '@/hooks/use-environment';
import { useMessageForm, useTemplateTexts } from '@/hooks/use-message-form';
import { SMS_UNAVAILABLE_MESSAGE, useMessageSender } from '@/hooks/use-message-sender';
import { useServiceContext } from '@/hooks/use-service-context';
import { createReminderRecorder } from '@/services/message.service';

import { MessageFields } from './MessageFields';

interface MessageSheetProps {
  recipient: Recipient;
  /** Adds the templates that describe an appointment. */
  appointment?: AppointmentDetails;
  /** Without it the message starts blank. */
  initialKind?: TemplateKind;
  onClose: () => void;
}

function MessageComposer({
  recipient,
  appointment,
  initialKind,
  templateTexts,
  onClose,
}: MessageSheetProps & { templateTexts: Record<TemplateKind, string> }): ReactNode {
  const { today, formatter } = useEnvironment();
  const { smsComposer } = useServiceContext();
  const copyText = useClipboard();
  const { composeMessage, isComposing } = useMessageSender();
  const { data: isSmsAvailable } = useQuery({
    queryKey: ['smsAvailability'],
    queryFn: () => smsComposer.isAvailable(),
  });
  const isCopyOnly = recipient.channel === 'sms' && isSmsAvailable === false;
  const values = appointment
    ? createAppointmentValues(appointment, formatter)
    : createClientValues(recipient);
  const placeholders = appointment ? APPOINTMENT_PLACEHOLDERS : CLIENT_PLACEHOLDERS;
  const [selectedKind, setSelectedKind] = useState(initialKind);
  const form = useMessageForm(initialKind ? templateTexts[initialKind] : '', placeholders);

  async function selectTemplate(kind: TemplateKind | undefined): Promise<void> {
    if (form.formState.isDirty && !(await confirmDiscard())) return;
    setSelectedKind(kind);
    form.reset({ text: kind ? templateTexts[kind] : '' });
  }

  async function submitMessage({ text: template }: { text: string }): Promise<void> {
    const messageText = fillPlaceholders(template, values);
    if (isCopyOnly) return copyText(messageText);
    // A reminder that is sent earlier does not replace the one on the day before.
    const isDueReminder =
      appointment &&
      selectedKind === 'reminder' &&
      getDate(appointment.start) === addDays(today, 1);
    const recordState = isDueReminder ? createReminderRecorder(appointment) : undefined;
    if (
      await composeMessage({
        phones: [recipient.phone],
        channel: recipient.channel,
        text: messageText,
        recordState,
      })
    )
      onClose();
  }

  return (
    <FormSheet
      title={`Message ${values['first name']}`}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={isCopyOnly ? 'Copy' : `Send by ${CHANNEL_NAMES[recipient.channel]}`}
          icon={isCopyOnly ? 'copy-outline' : 'paper-plane-outline'}
          isBusy={isComposing}
          onPress={form.handleSubmit(submitMessage)}
        />
      }
    >
      {isCopyOnly && <Banner tone="warning" message={SMS_UNAVAILABLE_MESSAGE} />}
      <ChipGroup>
        {(appointment ? TEMPLATE_KINDS : CLIENT_TEMPLATE_KINDS).map((kind) => (
          <Chip
            key={kind}
            label={TEMPLATES[kind].name}
            isSelected={kind === selectedKind}
            onPress={() => selectTemplate(kind)}
          />
        ))}
        <Chip
          label="Blank"
          isSelected={selectedKind === undefined}
          onPress={() => selectTemplate(undefined)}
        />
      </ChipGroup>
      <MessageFields form={form} placeholders={placeholders} recipientValues={[values]} />
    </FormSheet>
  );
}

/** Writes one message to one client, from a template or blank. */
export function MessageSheet(props: MessageSheetProps): ReactNode {
  const { data: templateTexts, isError, refetch } = useTemplateTexts();
  if (templateTexts) return <MessageComposer {...props} templateTexts={templateTexts} />;
  return (
    isError && (
      <Sheet title="Message" onClose={props.onClose}>
        <ErrorState title="Couldn't load your templates" onRetry={refetch} />
      </Sheet>
    )
  );
}
