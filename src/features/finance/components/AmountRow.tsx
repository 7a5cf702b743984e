import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

export function AmountRow({
  title,
  subtitle,
  icon,
  tone,
  amount,
  onPress,
}: AmountRowProps): ReactNode {
  const amountText = useFormatter().formatMoney(amount);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${subtitle}, ${amountText}`}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="rowTitle" maxFontSizeMultiplier={1.3}>
            {amountText}
          </Text>
          {onPress && <Icon name="chevron-forward" size={16} color="textMuted" />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
