import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

import { FooterHeightContext } from './footer-height-context';
import { IconButton } from './IconButton';
import { screenStyles } from './screen-styles';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';

interface StackScreenProps {
  title?: string;
  /** `close` for a screen that slides up, such as an editor. */
  dismissAction?: 'back' | 'close';
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const DISMISS_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

/** The frame and header of a screen that is pushed over the tabs. */
export function StackScreen({
  title,
  dismissAction = 'back',
  actions,
  footer,
  children,
}: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[screenStyles.screen, { paddingTop: insets.top }]}>
      <View style={screenStyles.header}>
        <IconButton {...DISMISS_BUTTONS[dismissAction]} onPress={navigation.goBack} />
        <View style={styles.title}>
          {title ? (
            <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <View style={styles.content}>
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
      </View>
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: spacing.xs },
  content: { flex: 1 },
});
