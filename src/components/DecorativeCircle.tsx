import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

/** The soft background shape in the top corner of Onboarding, sign-in and the Paywall. */
export function DecorativeCircle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.circle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    width: 380,
    height: 380,
    top: -110,
    right: -160,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));
