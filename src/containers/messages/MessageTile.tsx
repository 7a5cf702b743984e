import { useState, type ReactNode } from 'react';

import { ActionTile } from '@/components/ActionTile';
import type { AppointmentDetails } from '@/domain/appointment-details';
import { CHANNEL_NAMES, type Client } from '@/domain/client';
import { hasPhone } from '@/domain/message';

import { MessageSheet } from './MessageSheet';

interface MessageTileProps {
  client: Pick<Client, 'id' | 'name' | 'phone' | 'channel'>;
  appointment?: AppointmentDetails;
}

/** Disabled without a phone number; the caller shows `MissingPhoneBanner` beside it. */
export function MessageTile({ client, appointment }: MessageTileProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSms = client.channel === 'sms';
  return (
    <>
      <ActionTile
        icon={isSms ? 'chatbubble-outline' : 'logo-whatsapp'}
        label={isSms && appointment ? 'SMS client' : CHANNEL_NAMES[client.channel]}
        isDisabled={client.phone === null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && hasPhone(client) && (
        <MessageSheet
          recipient={client}
          appointment={appointment}
          initialKind={appointment?.status === 'scheduled' ? 'reminder' : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
