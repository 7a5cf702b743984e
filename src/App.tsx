import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ErrorState } from '@/components/ErrorState';
import { ThemeProvider } from '@/components/ThemeProvider';
import { EnvironmentProvider } from '@/containers/EnvironmentProvider';
import type { Dependencies } from '@/core/dependencies';
import { createQueryClient } from '@/hooks/query-client';
import { DependenciesContext } from '@/hooks/use-service-context';
import { useStartup } from '@/hooks/use-startup';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { ServiceContext } from '@/services/service-context';

interface AppProps {
  dependencies: Dependencies;
}

void SplashScreen.preventAutoHideAsync();

function DataProviders({
  context,
  children,
}: PropsWithChildren<{ context: ServiceContext }>): ReactNode {
  const [queryClient] = useState(() => createQueryClient(context));
  return (
    <DependenciesContext value={context}>
      <QueryClientProvider client={queryClient}>
        <EnvironmentProvider>{children}</EnvironmentProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}

/** The entry point renders it inside a `SafeAreaProvider`. */
export function App({ dependencies }: AppProps): ReactNode {
  const startup = useStartup(dependencies);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <ErrorBoundary>
            {startup.status === 'failed' && (
              <ErrorState
                title="Couldn't open your book"
                error={startup.error}
                onRetry={startup.retryStartup}
              />
            )}
            {startup.status === 'ready' && (
              <DataProviders context={startup.context}>
                <AppNavigator />
              </DataProviders>
            )}
          </ErrorBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
