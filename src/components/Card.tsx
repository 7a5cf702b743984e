import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface CardListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

export const CARD_PADDING = 14;

/** A padded surface for free-form content. */
export function Card({ style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a virtualized list, drawn so that all the rows together look like a `RowGroup`. */
export function CardListItem({ index, itemCount, children }: CardListItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
      ]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  padded: { padding: CARD_PADDING, gap: spacing.lg },
  divider: { height: 1, marginHorizontal: CARD_PADDING, backgroundColor: colors.border },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
