import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColumnWidth } from '@/hooks/use-column-width';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

/** Most reads finish sooner than this, and a skeleton would only flash. */
const SKELETON_DELAY_MS = 150;

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4];

export function Skeleton(): ReactNode {
  const styles = useStyles();
  // The parent may or may not have the page margin, so the width comes from the screen.
  const width = useColumnWidth() - 2 * spacing.xxl;
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.container, { width }]}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.md, alignSelf: 'center', paddingVertical: spacing.md },
  row: { height: 64, borderRadius: radius.card, backgroundColor: colors.surfaceInset },
}));
