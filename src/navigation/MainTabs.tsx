import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CalendarScreen } from '@/features/calendar/screens/CalendarScreen';
import { ClientsScreen } from '@/features/clients/screens/ClientsScreen';
import { FinanceScreen } from '@/features/finance/screens/FinanceScreen';
import { NotesScreen } from '@/features/notes/screens/NotesScreen';
import { MoreScreen } from '@/features/settings/screens/MoreScreen';
import { refetchInvalidatedQueries } from '@/hooks/query-client';
import type { MainTabParamList } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<MainTabParamList>();

export function MainTabs(): ReactNode {
  const queryClient = useQueryClient();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: () => void refetchInvalidatedQueries(queryClient) }}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Finance" component={FinanceScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
