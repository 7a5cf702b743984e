import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';

interface ColumnsProps {
  /** Columns wrap onto further lines instead of becoming narrower than this at 100% text size. */
  minColumnWidth?: number;
  maxColumnCount?: number;
  children: ReactNode;
}

/** Lays out its children side by side with equal widths. */
export function Columns({
  minColumnWidth = 120,
  maxColumnCount = Infinity,
  children,
}: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  // With the gaps between them, one more column of this width does not fit on a line.
  const minWidth = `${100 / (maxColumnCount + 1)}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.column, { minWidth, flexBasis: minColumnWidth * fontScale }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
