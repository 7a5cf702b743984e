import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useLinkOpener } from '@/hooks/use-link-opener';
import { useServiceContext } from '@/hooks/use-service-context';
import { spacing } from '@/theme/metrics';

/** Links to the terms and the privacy policy. A link without a configured URL is hidden. */
export function LegalLinks(): ReactNode {
  const { termsUrl, privacyUrl } = useServiceContext().config;
  const { openLink } = useLinkOpener();
  if (termsUrl === null && privacyUrl === null) return null;
  return (
    <View style={styles.row}>
      {termsUrl !== null && (
        <Button label="Terms" variant="link" size="compact" onPress={() => openLink(termsUrl)} />
      )}
      {privacyUrl !== null && (
        <Button
          label="Privacy"
          variant="link"
          size="compact"
          onPress={() => openLink(privacyUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxxl },
});
