import type { ReactNode } from 'react';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ActionTile({ icon, label, onPress, isDisabled }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Icon name={icon} color="accent" />
      <Text variant="label" color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  label: { fontSize: 12, textAlign: 'center' },
}));
