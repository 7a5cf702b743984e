import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DialogHost } from '@/components/overlay/DialogHost';
import { PickerHost } from '@/components/overlay/PickerHost';
import { PortalHost } from '@/components/overlay/Portal';
import { SnackbarHost } from '@/components/overlay/SnackbarHost';
import { useTheme } from '@/theme/theme';

import { BackgroundTasks } from './BackgroundTasks';
import { RootStack } from './RootStack';

export function AppNavigator(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background, primary: colors.accent },
      }}
      documentTitle={{ enabled: false }}
    >
      <PortalHost>
        <RootStack />
        <SnackbarHost />
      </PortalHost>
      <PickerHost />
      <DialogHost />
      <BackgroundTasks />
    </NavigationContainer>
  );
}
