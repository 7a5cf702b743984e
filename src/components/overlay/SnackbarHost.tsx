import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';
import { hideSnackbar, useSnackbarStore } from '@/store/snackbar.store';
import { centeredColumn, MOTION_DURATION_MS, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SNACKBAR_DURATION_MS = 7000;

/** Shows the message that `showSnackbar` set, above the focused screen's footer. */
export function SnackbarHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { content, footerHeight } = useSnackbarStore();

  useAnnouncement(content?.message);

  useEffect(() => {
    if (!content) return;

    const timer = setTimeout(hideSnackbar, SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  if (!content) return null;
  const { message, action } = content;
  return (
    <View
      style={[styles.container, { bottom: Math.max(footerHeight, insets.bottom) + spacing.md }]}
    >
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.snackbar}>
        <Text variant="label" color="onInverse" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="button" color="onInverse" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    pointerEvents: 'box-none',
  },
  snackbar: {
    ...centeredColumn,
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flexGrow: 1, flexBasis: 96, marginHorizontal: spacing.xl, marginVertical: spacing.md },
  action: {
    minHeight: 48,
    justifyContent: 'center',
    paddingRight: spacing.xl,
    paddingLeft: spacing.xs,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
