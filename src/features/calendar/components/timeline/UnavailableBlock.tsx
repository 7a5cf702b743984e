import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getRangeMinutes, type TimeRange } from '@/domain/time-range';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface UnavailableBlockProps {
  icon: IconName;
  label: string;
  range: TimeRange;
}

/** A shorter block has no room for its label. */
const MIN_LABELED_DURATION_MIN = 15;

/** A break, or time outside the working hours. */
export function UnavailableBlock({ icon, label, range }: UnavailableBlockProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      {getRangeMinutes(range) >= MIN_LABELED_DURATION_MIN && (
        <View style={styles.label}>
          <Icon name={icon} size={16} color="textMuted" />
          <Text variant="label" color="textMuted">
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { flex: 1, margin: 1, borderRadius: radius.small, backgroundColor: colors.surfaceInset },
  label: {
    flex: 1,
    maxHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
