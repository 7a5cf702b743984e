import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DecorativeCircle } from '@/components/DecorativeCircle';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

interface SignInLayoutProps {
  title: string;
  description: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  title,
  description,
  footer,
  children,
}: SignInLayoutProps): ReactNode {
  return (
    <>
      <DecorativeCircle />
      <StackScreen dismissAction="close" footer={footer}>
        <ScreenScrollView>
          <View style={styles.heading}>
            <Text variant="overline" color="accent">
              Sign in or register
            </Text>
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text>{description}</Text>
          </View>
          {children}
        </ScreenScrollView>
      </StackScreen>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, marginVertical: spacing.md },
});
