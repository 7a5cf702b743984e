import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type PressableProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { CARD_PADDING } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string | null;
  /** Muted text at the end of the row, such as the current value of a setting. */
  value?: string;
  amountText?: string;
  /** Shown after the titles like `value`. All three move under the titles when they are too wide. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  titleColor?: ColorName;
  onPress?: () => void;
}

const MIN_TITLE_WIDTH = 96;

export function ListRow({
  title,
  subtitle,
  value,
  amountText,
  detail,
  leading,
  trailing,
  titleColor,
  onPress,
  ...pressableProps
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {(value || amountText || detail) && (
          <View style={[styles.values, detail !== undefined && styles.endAligned]}>
            {value ? <Text variant="caption">{value}</Text> : null}
            {amountText ? <Text variant="rowTitle">{amountText}</Text> : null}
            {detail}
          </View>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value, amountText].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...pressableProps}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',

    columnGap: spacing.md,
  },
  // With `flexShrink`, Yoga sets the basis of a row's only flexible child to 0 and never wraps.
  titles: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
  endAligned: { marginLeft: 'auto' },
  values: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
});
