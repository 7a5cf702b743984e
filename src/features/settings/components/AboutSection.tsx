import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { LegalLinks } from '@/containers/LegalLinks';
import { useServiceContext } from '@/hooks/use-service-context';

export function AboutSection(): ReactNode {
  const { version } = useServiceContext().config;
  return (
    <View style={styles.section}>
      <LegalLinks />
      <Text variant="footnote">Regulars {version}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center' },
});
