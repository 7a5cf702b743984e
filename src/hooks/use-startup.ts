import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Dependencies } from '@/core/dependencies';
import { createServiceContext, type ServiceContext } from '@/services/service-context';
import { usePreferencesStore } from '@/store/preferences.store';
import { FONT_FILES } from '@/theme/typography';

type StartupState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; context: ServiceContext };

async function startApp(dependencies: Dependencies): Promise<ServiceContext> {
  // The database opens last, so that a failure never leaves a connection open for Retry to repeat.
  await Promise.all([loadAsync(FONT_FILES), usePreferencesStore.persist.rehydrate()]);
  return createServiceContext(dependencies);
}

/** Loads fonts and preferences, opens the database, then hides the splash screen. */
export function useStartup(
  dependencies: Dependencies,
): StartupState & { retryStartup: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    if (state.status !== 'starting') {
      SplashScreen.hide();
      return;
    }
    startApp(dependencies).then(
      (context) => setState({ status: 'ready', context }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [dependencies, state.status]);

  return { ...state, retryStartup: () => setState({ status: 'starting' }) };
}
