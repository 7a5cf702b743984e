import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logoImage from '@/assets/icon.png';
import { Button } from '@/components/Button';
import { DecorativeCircle } from '@/components/DecorativeCircle';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { completeOnboarding } from '@/store/preferences.store';
import { centeredColumn, radius, spacing } from '@/theme/metrics';

import { OnboardingIllustration } from '../components/OnboardingIllustration';

/** The illustration is left out when less height than this remains for it. */
const MIN_ILLUSTRATION_HEIGHT = 230;

export function OnboardingScreen(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(0);

  return (
    <>
      <DecorativeCircle />
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <ScreenScrollView>
          <View style={styles.brand}>
            <Image aria-hidden source={logoImage} style={styles.logo} />
            <Text variant="subtitle">Regulars</Text>
          </View>
          <View
            onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
            style={styles.illustration}
          >
            {availableHeight >= MIN_ILLUSTRATION_HEIGHT && <OnboardingIllustration />}
          </View>
          <Text role="heading" variant="display">
            Your client book, always with you.
          </Text>
          <Text>
            Bookings, clients and money in one place. Works without a connection or an account.
          </Text>
          <View style={styles.actions}>
            <Button label="Continue without account" onPress={completeOnboarding} />
            <Button
              label="Sign in or register"
              variant="secondary"
              onPress={() => navigation.navigate('SignIn')}
            />
            <Text variant="caption" style={styles.footnote}>
              An account is only for backing up your data.
            </Text>
          </View>
        </ScreenScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { ...centeredColumn, flex: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xl },
  logo: { width: 36, height: 36, borderRadius: radius.small },
  illustration: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: spacing.md, marginTop: spacing.lg },
  footnote: { marginTop: spacing.xs, textAlign: 'center' },
});
