import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { CheckRow } from '@/components/CheckRow';
import { ListSheet } from '@/components/overlay/Sheet';
import type { MailingAudience } from '@/domain/mailing-audience';
import { formatCount } from '@/domain/text';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

interface RecipientsSheetProps {
  audience: MailingAudience;
  onToggle: (clientIds: string[]) => void;
  onClose: () => void;
}

export function RecipientsSheet({
  audience: { reachableClients },
  onToggle,
  onClose,
}: RecipientsSheetProps): ReactNode {
  const { formatPhone } = useFormatter();
  const selectedCount = reachableClients.filter((client) => client.isSelected).length;
  const isEveryoneSelected = selectedCount === reachableClients.length;

  function toggleEveryone(): void {
    onToggle(
      reachableClients
        .filter((client) => client.isSelected === isEveryoneSelected)
        .map(({ id }) => id),
    );
  }

  return (
    <ListSheet
      title={`${selectedCount} of ${formatCount(reachableClients.length, 'client')}`}
      onClose={onClose}
      controls={
        <Button
          label={isEveryoneSelected ? 'Untick all' : 'Tick all'}
          variant="secondary"
          size="compact"
          onPress={toggleEveryone}
        />
      }
      footer={<Button label="Done" onPress={onClose} />}
    >
      <CardList
        items={reachableClients}
        getKey={(client) => client.id}
        renderRow={(client) => (
          <CheckRow
            role="checkbox"
            title={client.name}
            subtitle={
              formatPhone(client.phone) + (client.hasUpcomingAppointment ? ' · Already booked' : '')
            }
            leading={<Avatar client={client} />}
            isChecked={client.isSelected}
            onPress={() => onToggle([client.id])}
          />
        )}
        bottomPadding={spacing.md}
      />
    </ListSheet>
  );
}
