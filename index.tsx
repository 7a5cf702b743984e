import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createDeviceDependencies } from '@/core/device-dependencies';

const dependencies = createDeviceDependencies();

function Root(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
