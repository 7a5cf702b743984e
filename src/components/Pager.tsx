import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PagerProps {
  title: string;
  /** Completes the button labels: "Previous month", "Next month". */
  unitName: string;
  onShift: (direction: -1 | 1) => void;
}

/** A period's title between buttons for the previous and the next period. */
export function Pager({ title, unitName, onShift }: PagerProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unitName}`}
        variant="plain"
        onPress={() => onShift(-1)}
      />
      <Text accessibilityLiveRegion="polite" variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unitName}`}
        variant="plain"
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  title: { flex: 1, textAlign: 'center' },
});
