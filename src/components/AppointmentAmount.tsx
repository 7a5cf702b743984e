import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Appointment } from '@/domain/appointment';
import { isBooked } from '@/domain/appointment-details';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

import { StatusBadge } from './StatusBadge';
import { Text } from './Text';

/** The price and the status at the end of an appointment's row. An unpaid price is struck out. */
export function AppointmentAmount({ appointment }: { appointment: Appointment }): ReactNode {
  const { formatMoney } = useFormatter();
  const isCharged = isBooked(appointment);
  return (
    <View style={styles.column}>
      <Text
        variant="rowTitle"
        color={isCharged ? 'text' : 'textMuted'}
        style={!isCharged && styles.struckOut}
      >
        {formatMoney(appointment.price)}
      </Text>
      <StatusBadge status={appointment.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: spacing.xxs },
  struckOut: { textDecorationLine: 'line-through' },
});
