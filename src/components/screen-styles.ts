import { StyleSheet } from 'react-native';

import { centeredColumn, spacing } from '@/theme/metrics';

/** The column and the header row of both tab screens and stack screens. */
export const screenStyles = StyleSheet.create({
  screen: { ...centeredColumn, flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
