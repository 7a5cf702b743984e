import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { STATUS_LABELS } from '@/domain/appointment';
import { formatServiceNames, type AppointmentDetails } from '@/domain/appointment-details';
import { getRangeMinutes } from '@/domain/time-range';
import { convertSpanToRange } from '@/domain/time-span';
import type { TimelinePosition } from '@/domain/timeline-layout';
import { useFormatter } from '@/hooks/use-environment';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface AppointmentBlockProps {
  appointment: AppointmentDetails;
  position: TimelinePosition;
}

/** From this length on, a block has room for padding and for the client's alert as a badge. */
const TALL_BLOCK_MIN = 60;

export function AppointmentBlock({ appointment, position }: AppointmentBlockProps): ReactNode {
  const navigation = useNavigation();
  const { formatMoney, formatTimeRange } = useFormatter();
  const { client, status } = appointment;
  const { solid, tint } = useTheme().tones[appointment.services[0]?.color ?? 'slate'];
  const timeText = formatTimeRange(convertSpanToRange(appointment));
  const servicesText = formatServiceNames(appointment.services);
  const priceText = formatMoney(appointment.price);
  const isTall = getRangeMinutes(position) >= TALL_BLOCK_MIN;
  const hasAlert = client.alert !== '';

  return (
    <Touchable
      aria-label={[
        client.name,
        timeText,
        servicesText,
        priceText,
        STATUS_LABELS[status],
        client.alert,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      style={styles.target}
    >
      <View
        style={[
          styles.block,
          isTall ? styles.tallBlock : styles.shortBlock,
          { backgroundColor: tint },
        ]}
      >
        <View style={[styles.edge, { backgroundColor: solid }]} />
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {client.name}
          </Text>
          {hasAlert && !isTall && <Icon name="alert-circle" size={16} color="danger" />}
          {status === 'completed' && <Icon name="checkmark-circle" size={16} color="success" />}
          {position.columnCount === 1 && (
            <Text variant="rowTitle" style={{ color: solid }}>
              {priceText}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textBody" numberOfLines={isTall && !hasAlert ? 2 : 1}>
          {timeText} · {servicesText}
        </Text>
        {hasAlert && isTall && (
          <View style={styles.alert}>
            <Badge label={client.alert} tone="danger" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, padding: 1 },
  block: {
    flex: 1,
    paddingLeft: 14,
    paddingRight: spacing.lg,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  shortBlock: { justifyContent: 'center' },
  tallBlock: { paddingTop: spacing.md, gap: spacing.xxs },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  alert: { flexDirection: 'row', marginTop: spacing.xxs },
});
