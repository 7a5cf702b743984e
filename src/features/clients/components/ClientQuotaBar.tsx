import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatClientQuota, FREE_CLIENT_LIMIT } from '@/domain/entitlement';
import { spacing } from '@/theme/metrics';

export function ClientQuotaBar({ clientCount }: { clientCount: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Text variant="rowTitle">{formatClientQuota(clientCount)}</Text>
      <View style={styles.bar}>
        <ProgressBar label="Clients on the free plan" progress={clientCount / FREE_CLIENT_LIMIT} />
      </View>
      <Button
        label="Go unlimited"
        variant="link"
        size="compact"
        onPress={() => navigation.navigate('Paywall')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginVertical: -spacing.xs },
  bar: { flex: 1 },
  button: { flexShrink: 1 },
});
