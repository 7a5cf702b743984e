import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { SendQueueSheet } from '@/containers/messages/SendQueueSheet';
import { addDays, createDateRange } from '@/domain/date';
import { hasPhone } from '@/domain/message';
import { createAppointmentValues, fillPlaceholders } from '@/domain/placeholder';
import { useEnvironment } from '@/hooks/use-environment';
import { useTemplateTexts } from '@/hooks/use-message-form';
import { useScheduledAppointments } from '@/hooks/use-scheduled-appointments';
import { createReminderRecorder } from '@/services/message.service';

/** Counts tomorrow's clients who have not been reminded, and opens the send queue for them. */
export function TomorrowRemindersNotice(): ReactNode {
  const { today, formatter } = useEnvironment();
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  const { data: scheduled = [] } = useScheduledAppointments(createDateRange(addDays(today, 1), 1));
  const { data: templateTexts } = useTemplateTexts();
  if (!templateTexts) return null;

  const missingPhoneCount = scheduled.filter(({ client }) => !hasPhone(client)).length;
  const pendingMessages = scheduled.flatMap((appointment) => {
    const { client } = appointment;
    if (!hasPhone(client) || appointment.remindedStart === appointment.start) return [];
    return {
      recipient: client,
      text: fillPlaceholders(
        templateTexts.reminder,
        createAppointmentValues(appointment, formatter),
      ),
      recordState: createReminderRecorder(appointment),
    };
  });

  return (
    <>
      {pendingMessages.length > 0 && (
        <Notice
          icon="chatbubble-outline"
          tone="accent"
          label={`Tomorrow: ${pendingMessages.length} to remind`}
          onPress={() => setIsQueueOpen(true)}
        />
      )}
      {isQueueOpen && (
        <SendQueueSheet
          title="Tomorrow's reminders"
          pendingMessages={pendingMessages}
          totalCount={scheduled.length - missingPhoneCount}
          hint={
            missingPhoneCount > 0
              ? `Left out: ${missingPhoneCount} without a phone number.`
              : undefined
          }
          onClose={() => setIsQueueOpen(false)}
        />
      )}
    </>
  );
}
