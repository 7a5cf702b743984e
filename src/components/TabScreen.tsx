import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';
import { spacing } from '@/theme/metrics';

import { Dot } from './Dot';
import { Icon } from './Icon';
import { screenStyles } from './screen-styles';
import { ScreenScrollView } from './ScreenScrollView';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabScreenProps {
  overline: string;
  title: string;
  /** Makes the title a button with this accessibility hint. */
  titleAction?: { hint: string; onPress: () => void };
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame and header that all five tabs share. */
export function TabScreen({
  overline,
  title,
  titleAction,
  actions,
  children,
}: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const titles = (
    <>
      <View style={styles.line}>
        <Dot tone="accent" />
        <Text variant="overline" numberOfLines={1} style={styles.text}>
          {overline}
        </Text>
      </View>
      <View style={styles.line}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {title}
        </Text>
        {titleAction && <Icon name="chevron-down" size={18} color="textMuted" />}
      </View>
    </>
  );
  return (
    <View style={[screenStyles.screen, { paddingTop: insets.top }]}>
      <View style={screenStyles.header}>
        {titleAction ? (
          <Touchable
            aria-label={`${title}, ${titleAction.hint}`}
            onPress={titleAction.onPress}
            style={styles.titles}
          >
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions}
      </View>
      {children}
    </View>
  );
}

/** The scrolling content of a tab, padded to clear the floating tab bar. */
export function TabScrollView({ children }: PropsWithChildren): ReactNode {
  const { contentPadding } = useTabBarLayout();
  return <ScreenScrollView bottomPadding={contentPadding}>{children}</ScreenScrollView>;
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
