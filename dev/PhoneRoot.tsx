import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createDeviceDependencies } from '@/core/device-dependencies';
import { deviceClock } from '@/core/device/clock.adapter';

import { createFakeBilling } from './billing/fake-billing';

const dependencies = { ...createDeviceDependencies(), billing: createFakeBilling(deviceClock) };

/** The root of a development build on a phone: the real adapters with a fake store. */
export default function PhoneRoot(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  );
}
