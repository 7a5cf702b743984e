import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { BackupScreen } from '@/features/account/screens/BackupScreen';
import { DeleteAccountScreen } from '@/features/account/screens/DeleteAccountScreen';
import { OnboardingScreen } from '@/features/account/screens/OnboardingScreen';
import { SignInScreen } from '@/features/account/screens/SignInScreen';
import { AppointmentDetailScreen } from '@/features/appointments/screens/AppointmentDetailScreen';
import { EditAppointmentScreen } from '@/features/appointments/screens/EditAppointmentScreen';
import { NewAppointmentScreen } from '@/features/appointments/screens/NewAppointmentScreen';
import { CatalogScreen } from '@/features/catalog/screens/CatalogScreen';
import { MaterialEditorScreen } from '@/features/catalog/screens/MaterialEditorScreen';
import { ServiceEditorScreen } from '@/features/catalog/screens/ServiceEditorScreen';
import { ClientDetailScreen } from '@/features/clients/screens/ClientDetailScreen';
import { ClientEditorScreen } from '@/features/clients/screens/ClientEditorScreen';
import { DeletedClientsScreen } from '@/features/clients/screens/DeletedClientsScreen';
import { ImportContactsScreen } from '@/features/clients/screens/ImportContactsScreen';
import { ImportListScreen } from '@/features/clients/screens/ImportListScreen';
import { ExportScreen } from '@/features/export/screens/ExportScreen';
import { CompletedAppointmentsScreen } from '@/features/finance/screens/CompletedAppointmentsScreen';
import { ExpenseEditorScreen } from '@/features/finance/screens/ExpenseEditorScreen';
import { MaterialTotalsScreen } from '@/features/finance/screens/MaterialTotalsScreen';
import { OverdueAppointmentsScreen } from '@/features/finance/screens/OverdueAppointmentsScreen';
import { MailingDetailScreen } from '@/features/mailings/screens/MailingDetailScreen';
import { MailingEditorScreen } from '@/features/mailings/screens/MailingEditorScreen';
import { MailingsScreen } from '@/features/mailings/screens/MailingsScreen';
import { TemplateEditorScreen } from '@/features/mailings/screens/TemplateEditorScreen';
import { NoteEditorScreen } from '@/features/notes/screens/NoteEditorScreen';
import { OverrideEditorScreen } from '@/features/schedule/screens/OverrideEditorScreen';
import { WeekdayEditorScreen } from '@/features/schedule/screens/WeekdayEditorScreen';
import { WorkScheduleScreen } from '@/features/schedule/screens/WorkScheduleScreen';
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
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="DeletedClients" component={DeletedClientsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ImportContacts" component={ImportContactsScreen} />
      <Stack.Screen name="ImportList" component={ImportListScreen} />
      <Stack.Screen name="MailingDetail" component={MailingDetailScreen} />
      <Stack.Screen name="Mailings" component={MailingsScreen} />
      <Stack.Screen name="CompletedAppointments" component={CompletedAppointmentsScreen} />
      <Stack.Screen name="MaterialTotals" component={MaterialTotalsScreen} />
      <Stack.Screen name="OverdueAppointments" component={OverdueAppointmentsScreen} />
      <Stack.Screen name="WorkSchedule" component={WorkScheduleScreen} />

      <Stack.Group screenOptions={isMotionReduced ? undefined : EDITOR_OPTIONS}>
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
        <Stack.Screen name="EditAppointment" component={EditAppointmentScreen} />
        <Stack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />
        <Stack.Screen name="MailingEditor" component={MailingEditorScreen} />
        <Stack.Screen name="MaterialEditor" component={MaterialEditorScreen} />
        <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="OverrideEditor" component={OverrideEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="ServiceEditor" component={ServiceEditorScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="WeekdayEditor" component={WeekdayEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
