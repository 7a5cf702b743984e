import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: ToneName;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.outerCircle}>
        <View style={[styles.innerCircle, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={34} tone={tone} />
        </View>
      </View>
      <Text role="heading" variant="subtitle" style={styles.text}>
        {title}
      </Text>
      <Text style={styles.text}>{hint}</Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  outerCircle: {
    padding: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  innerCircle: {
    width: 80,
    height: 80,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { marginTop: spacing.lg, minWidth: 168, maxWidth: '100%', gap: spacing.xs },
}));
