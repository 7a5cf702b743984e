import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AccentName, ColorScheme } from '@/theme/colors';

type SchemePreference = 'system' | ColorScheme;

/** Flags that belong to this device and are not part of a backup. */
interface Preferences {
  hasCompletedOnboarding: boolean;
  isSetupCardDismissed: boolean;
  hasReviewedSchedule: boolean;
  isAutomaticBackupEnabled: boolean;
  clientSortOrder: 'name' | 'lastAppointment';
  schemePreference: SchemePreference;
  accentName: AccentName;
}

const DEFAULT_PREFERENCES: Preferences = {
  hasCompletedOnboarding: false,
  isSetupCardDismissed: false,
  hasReviewedSchedule: false,
  isAutomaticBackupEnabled: true,
  clientSortOrder: 'name',
  schemePreference: 'system',
  accentName: 'blue',
};

export const usePreferencesStore = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

export function completeOnboarding(): void {
  updatePreferences({ hasCompletedOnboarding: true });
}
