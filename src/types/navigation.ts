import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MainTabParamList = {
  Calendar: undefined;
  Clients: undefined;
  Notes: undefined;
  Finance: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  Paywall: undefined;

  SignIn: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Backup: undefined;

  ClientDetail: { clientId: string };
  ClientEditor: { clientId: string } | undefined;
  DeletedClients: undefined;
  ImportContacts: undefined;
  ImportList: undefined;
  Export: undefined;

  Mailings: undefined;
  MailingDetail: { mailingId: string };
  MailingEditor: { sourceMailingId: string } | undefined;
  TemplateEditor: { kind: 'confirmation' | 'reminder' | 'birthday' | 'rebooking' };

  AppointmentDetail: { appointmentId: string };
  EditAppointment: { appointmentId: string; scope: 'single' | 'following' };
  NewAppointment: {
    /** Defaults to the first available slot on `date` or, without a date, in the coming days. */
    start?: string;
    date?: string;
    clientId?: string;
    /** Defaults to the services of the client's last appointment. */
    serviceIds?: string[];
  };

  NoteEditor: { noteId: string } | undefined;

  /** `date` is the initial date of a new expense. */
  ExpenseEditor: { expenseId: string } | { date: string };
  /** `endDate` is exclusive. */
  CompletedAppointments: { startDate: string; endDate: string };
  /** `endDate` is exclusive. */
  MaterialTotals: { startDate: string; endDate: string };
  OverdueAppointments: undefined;

  Catalog: undefined;
  ServiceEditor: { serviceId: string } | undefined;
  MaterialEditor: { materialId: string } | undefined;

  WorkSchedule: undefined;
  WeekdayEditor: { weekday: number };
  /** `endDate` is exclusive. */
  OverrideEditor: { startDate: string; endDate: string } | undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
