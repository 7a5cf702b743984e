import { getLocalNow } from '@/core/device/clock';
import type { AppointmentInput } from '@/domain/appointment-draft';
import { hasPhone } from '@/domain/message';
import { createAppointmentValues, fillPlaceholders } from '@/domain/placeholder';
import { useClient } from '@/hooks/use-clients';
import { useFormatter } from '@/hooks/use-environment';
import { useTemplateTexts } from '@/hooks/use-message-form';
import { useMessageSender } from '@/hooks/use-message-sender';
import { useServiceContext } from '@/hooks/use-service-context';
import { showSnackbar, type SnackbarContent } from '@/store/snackbar.store';

/** Returns a function that reports a saved booking and offers to send its confirmation. */
export function useBookingConfirmation(booking: AppointmentInput): () => void {
  const formatter = useFormatter();
  const { clock } = useServiceContext();
  const { data: client } = useClient(booking.clientId);
  const { data: templateTexts } = useTemplateTexts();
  const { composeMessage } = useMessageSender();

  function createConfirmationAction(): SnackbarContent['action'] {
    if (!client || !hasPhone(client) || !templateTexts || booking.start < getLocalNow(clock))
      return undefined;
    const messageText = fillPlaceholders(
      templateTexts.confirmation,
      createAppointmentValues({ ...booking, client }, formatter),
    );
    return {
      label: 'Send confirmation',
      onPress: () =>
        composeMessage({ phones: [client.phone], channel: client.channel, text: messageText }),
    };
  }

  return () =>
    showSnackbar({
      message: `Booked: ${formatter.formatDateTime(booking.start)}`,
      action: createConfirmationAction(),
    });
}
