import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Card, CARD_PADDING, RowGroup } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { CallTile } from '@/containers/CallTile';
import { MessageTile } from '@/containers/messages/MessageTile';
import { MissingPhoneBanner } from '@/containers/MissingPhoneBanner';
import type { AppointmentDetails } from '@/domain/appointment-details';
import { useFormatter } from '@/hooks/use-environment';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { RebookSheet } from './RebookSheet';
import { RescheduleSheet } from './RescheduleSheet';

/** The appointment's client, with the actions that involve them. */
export function ClientCard({ appointment }: { appointment: AppointmentDetails }): ReactNode {
  const navigation = useNavigation();
  const { formatPhone } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'reschedule' | 'rebook' | null>(null);
  const isNarrowScreen = useIsNarrowScreen();
  const { client } = appointment;
  const isMovable = appointment.status === 'scheduled';

  if (client.deleted) {
    return (
      <RowGroup>
        <ListRow
          title={client.name}
          titleColor="textMuted"
          leading={<IconTile icon="person-outline" tone="slate" />}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <View style={styles.client}>
        <ListRow
          title={client.name}
          subtitle={client.phone && formatPhone(client.phone)}
          leading={<Avatar client={client} />}
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        />
      </View>
      {client.alert !== '' && <Banner tone="danger" message={client.alert} />}
      <Columns minColumnWidth={64} maxColumnCount={isNarrowScreen && isMovable ? 2 : 4}>
        <MessageTile client={client} appointment={appointment} />
        <CallTile phone={client.phone} />
        {isMovable && (
          <ActionTile
            icon="swap-horizontal"
            label="Move"
            onPress={() => setOpenSheet('reschedule')}
          />
        )}
        <ActionTile icon="repeat" label="Rebook" onPress={() => setOpenSheet('rebook')} />
      </Columns>
      {client.phone === null && <MissingPhoneBanner clientId={client.id} />}
      {openSheet === 'reschedule' && (
        <RescheduleSheet appointment={appointment} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'rebook' && (
        <RebookSheet appointment={appointment} onClose={() => setOpenSheet(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  client: { marginHorizontal: -CARD_PADDING, marginVertical: -10 },
});
