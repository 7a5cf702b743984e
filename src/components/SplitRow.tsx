import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { CARD_PADDING } from './Card';
import { ListRow, type ListRowProps } from './ListRow';

interface SplitRowProps extends Omit<ListRowProps, 'trailing'> {
  /** Controls with their own actions, such as a switch or icon buttons. */
  controls: ReactNode;
}

/** A pressable row followed by controls. They are siblings, so screen readers reach each one. */
export function SplitRow({ controls, ...rowProps }: SplitRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow {...rowProps} trailing={null} />
      </View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: CARD_PADDING },
  content: { flex: 1, marginRight: -spacing.sm },
});
