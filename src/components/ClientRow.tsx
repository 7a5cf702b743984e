import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClientListItem } from '@/database/client-list.repository';
import { getDate } from '@/domain/date-time';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

import { Avatar } from './Avatar';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface ClientRowProps {
  client: ClientListItem;
  onPress: () => void;
}

export function ClientRow({ client, onPress }: ClientRowProps): ReactNode {
  const { formatPhone, formatRelativeDate } = useFormatter();
  // `formatPhone` parses the number twice, and a row renders whenever its list does.
  const phoneText = useMemo(
    () => (client.phone === null ? 'No phone number' : formatPhone(client.phone)),
    [client.phone, formatPhone],
  );
  const dateText =
    client.lastAppointmentStart === null
      ? 'None yet'
      : formatRelativeDate(getDate(client.lastAppointmentStart), 'shortDayMonth');
  return (
    <ListRow
      title={client.name}
      subtitle={phoneText}
      aria-label={`${client.name}, ${phoneText}, last visit: ${dateText}`}
      leading={<Avatar client={client} />}
      trailing={null}
      detail={
        <View style={styles.lastAppointment}>
          <Text variant="footnote">Last visit</Text>
          <Text variant="label">{dateText}</Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  lastAppointment: { alignItems: 'flex-end', gap: spacing.xxs },
});
