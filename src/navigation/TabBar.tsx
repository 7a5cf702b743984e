import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSnackbarOffset } from '@/hooks/use-snackbar-offset';
import { TAB_BAR_HEIGHT, useTabBarLayout } from '@/hooks/use-tab-bar-layout';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme';

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName }> = {
  Calendar: { active: 'calendar', inactive: 'calendar-outline' },
  Clients: { active: 'people', inactive: 'people-outline' },
  Notes: { active: 'document-text', inactive: 'document-text-outline' },
  Finance: { active: 'stats-chart', inactive: 'stats-chart-outline' },
  More: { active: 'grid', inactive: 'grid-outline' },
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { bottomOffset } = useTabBarLayout();
  useSnackbarOffset(bottomOffset + TAB_BAR_HEIGHT);

  return (
    <View style={[styles.container, { bottom: bottomOffset }]}>
      <View style={styles.shadow}>
        <BlurView tint={colorScheme} intensity={60} style={styles.blur}>
          <View role="tablist" style={styles.bar}>
            {state.routes.map((route, index) => {
              const isActive = index === state.index;
              const icons = TAB_ICONS[route.name];
              const color = isActive ? 'accent' : 'textMuted';
              return (
                <Touchable
                  key={route.key}
                  role="tab"
                  aria-label={route.name}
                  aria-selected={isActive}
                  onPress={() => navigation.navigate(route.name)}
                  style={styles.tab}
                >
                  {icons && (
                    <Icon name={isActive ? icons.active : icons.inactive} size={22} color={color} />
                  )}
                  <Text
                    variant="badge"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.15}
                  >
                    {route.name}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </BlurView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  shadow: {
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.pill,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  blur: { borderRadius: radius.pill, overflow: 'hidden' },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.translucentSurface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
