import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { countUpcomingAppointments } from '@/database/appointment.repository';
import { DELETED_CLIENT_NAME, type Client } from '@/domain/client';
import { formatCount } from '@/domain/text';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useNow } from '@/hooks/use-now';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { deleteClient } from '@/services/client.service';
import { requestConfirmation } from '@/store/dialog.store';

/** Asks for confirmation, deletes `client` and leaves the screen. */
export function DeleteClientButton({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const { toast } = useServiceContext();
  const now = useNow();
  const deletion = useServiceMutation(deleteClient);
  const { data: upcomingCount = 0 } = useDatabaseQuery(
    ['upcomingAppointmentCount', client.id, now],
    (reader) => countUpcomingAppointments(reader, client.id, now),
  );

  async function requestDeletion(): Promise<void> {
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
  }

  return <IconButton icon="trash-outline" label="Delete client" onPress={requestDeletion} />;
}
