import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Dependencies } from '@/core/dependencies';
import { useCalendarStore } from '@/store/calendar.store';
import { useDialogStore } from '@/store/dialog.store';
import { usePickerStore } from '@/store/picker.store';
import { completeOnboarding, usePreferencesStore } from '@/store/preferences.store';
import { useSnackbarStore } from '@/store/snackbar.store';

import { createTestContext, type TestContext } from './test-context';
import { flushUpdates } from './user-actions';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// Fake timers keep animations and timeouts from updating the tree between the steps of a test.
beforeEach(async () => {
  jest.useFakeTimers();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});

/** Creates a test context for the platform of the current Jest project. */
export function createDevice(): Promise<TestContext> {
  return createTestContext(Platform.OS === 'android' ? 'android' : 'ios');
}

/** Starts the app as a new process would: only the database and AsyncStorage are kept. */
export async function launchApp(dependencies: Dependencies): Promise<void> {
  for (const store of [useCalendarStore, useDialogStore, usePickerStore, useSnackbarStore]) {
    store.setState(store.getInitialState());
  }
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
}

/** Starts the app past Onboarding, on `device` or on a new one. */
export async function renderApp(device?: TestContext): Promise<TestContext> {
  const context = device ?? (await createDevice());
  completeOnboarding();
  await launchApp(context);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  return context;
}

export async function restartApp(device: TestContext): Promise<void> {
  screen.unmount();
  await launchApp(device);
}
