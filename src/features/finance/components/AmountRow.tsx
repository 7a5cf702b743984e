import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/use-environment';
import type { ToneName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface AmountRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: ToneName;
  amount: number;
  onPress?: () => void;
}

const DIGIT_WIDTH = 9;
/** A wider amount at the end of the row would leave no room for the title. */
const MAX_TRAILING_WIDTH_RATIO = 0.3;

export function AmountRow({
  title,
  subtitle,
  icon,
  tone,
  amount,
  onPress,
}: AmountRowProps): ReactNode {
  const amountText = useFormatter().formatMoney(amount);
  const { width, fontScale } = useWindowDimensions();
  const rowProps = { title, subtitle, leading: <IconTile icon={icon} tone={tone} />, onPress };

  if (amountText.length * DIGIT_WIDTH * fontScale > width * MAX_TRAILING_WIDTH_RATIO) {
    return <ListRow {...rowProps} value={amountText} />;
  }
  return (
    <ListRow
      {...rowProps}
      aria-label={`${title}, ${subtitle}, ${amountText}`}
      trailing={
        <View style={styles.trailing}>
          <Text variant="rowTitle">{amountText}</Text>
          {onPress && <Icon name="chevron-forward" size={16} color="textMuted" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
