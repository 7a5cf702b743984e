import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

/** Fixed controls above a list, with the screen's standard padding. */
export function ListControls({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
});
