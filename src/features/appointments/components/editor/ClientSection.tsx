import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { listServices } from '@/database/catalog.repository';
import { createDraftLines, type DraftLines } from '@/domain/appointment-draft';
import { DELETED_CLIENT_NAME } from '@/domain/client';
import { useClient } from '@/hooks/use-clients';
import { useFormatter } from '@/hooks/use-environment';
import { useServiceContext } from '@/hooks/use-service-context';
import { listLastServiceIds } from '@/services/booking.service';

import type { AppointmentForm } from '../../hooks/use-appointment-form';
import { ClientPickerSheet } from './ClientPickerSheet';

export function ClientSection({ form, draft, updateDraft }: AppointmentForm): ReactNode {
  const { formatPhone } = useFormatter();
  const { database, toast } = useServiceContext();
  const { data: client } = useClient(draft.clientId);
  const [isPickerOpen, setIsPickerOpen] = useState(draft.clientId === '');
  // Null when the editor opened with a client: those lines are never replaced.
  const [proposedLines, setProposedLines] = useState<DraftLines | null>(
    draft.clientId === '' ? { services: [], materials: [] } : null,
  );
  const errorMessage = useFormState({ control: form.control }).errors.clientId?.message;
  const fallbackTitle =
    client === null && draft.clientId !== '' ? DELETED_CLIENT_NAME : 'Choose a client';

  async function proposeLastServices(clientId: string): Promise<void> {
    const serviceIds = await listLastServiceIds(database.reader, clientId);
    const lines = createDraftLines(serviceIds, await listServices(database.reader));
    updateDraft(lines);
    setProposedLines(lines);
  }

  /** The picker stays open until the proposal is in the draft, so that Save cannot precede it. */
  async function selectClient(clientId: string): Promise<void> {
    // Services or materials that the user changed are kept; an untouched proposal is replaced.
    const currentLines = { services: draft.services, materials: draft.materials };
    if (JSON.stringify(currentLines) === JSON.stringify(proposedLines)) {
      await proposeLastServices(clientId).catch(() =>
        toast.show("Couldn't load their last services"),
      );
    }
    updateDraft({ clientId });
    setIsPickerOpen(false);
  }

  return (
    <Field errorMessage={errorMessage}>
      <RowGroup>
        {client ? (
          <ListRow
            title={client.name}
            subtitle={client.phone && formatPhone(client.phone)}
            aria-label={`${client.name}, change client`}
            leading={<Avatar client={client} />}
            trailing={
              <Text variant="label" color="accent">
                Change
              </Text>
            }
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <ListRow
            title={fallbackTitle}
            leading={<IconTile icon="person-outline" />}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {client?.alert ? <Banner tone="danger" message={client.alert} /> : null}
      {isPickerOpen && (
        <ClientPickerSheet onSelect={selectClient} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}
