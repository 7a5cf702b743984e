import { useNavigation } from '@react-navigation/native';

import { countUpcomingAppointments } from '@/database/appointment.repository';
import { DELETED_CLIENT_NAME, type Client } from '@/domain/client';
import { formatCount } from '@/domain/text';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useNow } from '@/hooks/use-now';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { deleteClient } from '@/services/client.service';
import { requestConfirmation } from '@/store/dialog.store';

/** Returns a function that asks for confirmation, deletes `client` and leaves the screen. */
export function useClientDeletion(client: Client): () => Promise<void> {
  const navigation = useNavigation();
  const { toast } = useServiceContext();
  const now = useNow();
  const deletion = useServiceMutation(deleteClient);
  const { data: upcomingCount = 0 } = useDatabaseQuery(
    ['upcomingAppointmentCount', client.id, now],
    (reader) => countUpcomingAppointments(reader, client.id, now),
  );

  return async () => {
    const cancellationText =
      upcomingCount === 0
        ? ''
        : `${formatCount(upcomingCount, 'upcoming visit')} will be cancelled. `;
    const isConfirmed = await requestConfirmation({
      title: 'Delete this client?',
      message: `${cancellationText}Past visits stay in Finance as “${DELETED_CLIENT_NAME}”. You can restore the client from More.`,
      confirmLabel: 'Delete',
      dismissLabel: 'Keep client',
    });
    if (!isConfirmed) return;
    deletion.mutate(client.id, {
      onSuccess: () => {
        navigation.goBack();
        toast.show('Client deleted');
      },
    });
  };
}
