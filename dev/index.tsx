import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';

// Loaded at run time because some of the phone's adapters throw when a browser imports them.
const PlatformRoot = lazy(() =>
  Platform.OS === 'web' ? import('./preview/PreviewRoot') : import('./PhoneRoot'),
);

function DevRoot(): ReactNode {
  return (
    <Suspense>
      <PlatformRoot />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
