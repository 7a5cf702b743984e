import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OnboardingScreen } from '@/features/account/screens/OnboardingScreen';
import { ClientDetailScreen } from '@/features/clients/screens/ClientDetailScreen';
import { ClientEditorScreen } from '@/features/clients/screens/ClientEditorScreen';
import { PaywallScreen } from '@/features/subscription/screens/PaywallScreen';
import { usePreferencesStore } from '@/store/preferences.store';
import { MOTION_DURATION_MS } from '@/theme/metrics';
import type { RootStackParamList } from '@/types/navigation';

import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Editors slide up but are not native modals, which would cover the app's sheets and dialogs. */
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: MOTION_DURATION_MS,
};

export function RootStack(): ReactNode {
  const hasCompletedOnboarding = usePreferencesStore((state) => state.hasCompletedOnboarding);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {hasCompletedOnboarding ? (
        <Stack.Screen name="MainTabs" component={MainTabs} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />

      <Stack.Group screenOptions={isMotionReduced ? undefined : EDITOR_OPTIONS}>
        <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
