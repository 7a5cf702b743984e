import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Text } from '@/components/Text';
import { CallTile } from '@/containers/CallTile';
import { MessageTile } from '@/containers/messages/MessageTile';
import { MissingPhoneBanner } from '@/containers/MissingPhoneBanner';
import type { ClientStatistics } from '@/database/client-list.repository';
import type { Client } from '@/domain/client';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

import { ClientStatisticTiles } from './ClientStatisticTiles';

interface ClientProfileProps {
  client: Client;
  statistics: ClientStatistics;
}

/** The part of a client's screen above the appointment history. */
export function ClientProfile({ client, statistics }: ClientProfileProps): ReactNode {
  const navigation = useNavigation();
  const { formatBirthday, formatPhone } = useFormatter();

  return (
    <View style={styles.profile}>
      <View style={styles.identity}>
        <Avatar client={client} size={68} />
        <View style={styles.names}>
          <Text role="heading" variant="subtitle">
            {client.name}
          </Text>
          <Text variant="caption" selectable>
            {client.phone === null ? 'No phone number' : formatPhone(client.phone)}
          </Text>
          {client.birthday !== null && (
            <Text variant="caption">Birthday {formatBirthday(client.birthday)}</Text>
          )}
        </View>
      </View>
      {client.alert !== '' && <Banner tone="danger" message={client.alert} />}
      <Columns minColumnWidth={64}>
        <MessageTile client={client} />
        <CallTile phone={client.phone} />
        <ActionTile
          icon="calendar-outline"
          label="Book"
          onPress={() => navigation.navigate('NewAppointment', { clientId: client.id })}
        />
      </Columns>
      {client.phone === null && <MissingPhoneBanner clientId={client.id} />}
      <ClientStatisticTiles statistics={statistics} />
      {client.notes !== '' && (
        <Card>
          <Text selectable>{client.notes}</Text>
        </Card>
      )}
      <Text role="heading" variant="overline" style={styles.historyTitle}>
        Visit history
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  names: { flex: 1 },
  historyTitle: { marginTop: spacing.sm, marginBottom: spacing.md },
});
