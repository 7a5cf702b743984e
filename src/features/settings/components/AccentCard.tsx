import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckMark } from '@/components/CheckMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ACCENT_COLORS, type AccentName } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

interface AccentCardProps {
  accentName: AccentName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button that previews an accent as a miniature screen. */
export function AccentCard({ accentName, label, isSelected, onPress }: AccentCardProps): ReactNode {
  const styles = useStyles();
  const { accent, accentTint } = ACCENT_COLORS[accentName][useTheme().colorScheme];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && { borderColor: accent }]}
    >
      <View style={[styles.preview, { backgroundColor: accentTint }]}>
        <View style={[styles.tile, { backgroundColor: accent }]} />
        <View style={styles.lines}>
          <View style={[styles.line, { backgroundColor: accent }]} />
          <View style={[styles.line, styles.shortLine, { backgroundColor: accent }]} />
        </View>
      </View>
      <View style={styles.caption}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <CheckMark isChecked={isSelected} isRound />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card - spacing.sm,
  },
  tile: { width: 32, height: 32, borderRadius: radius.small },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 7, borderRadius: radius.pill },
  shortLine: { width: '60%', opacity: 0.35 },
  caption: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingTop: 10 },
  label: { flex: 1 },
}));
