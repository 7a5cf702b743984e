import type { DeviceLocale } from '@/domain/locale';

import type { ApiTransport } from './api/api-transport';
import type { AppConfig } from './config/app-config';
import type { Billing } from './device/billing';
import type { Clock } from './device/clock';
import type { Contacts } from './device/contacts';
import type { DatabaseConnection } from './device/database-connection';
import type { DateTimePicker } from './device/date-time-picker';
import type { FileSharer } from './device/file-sharer';
import type { LinkOpener } from './device/link-opener';
import type { Notifier } from './device/notifier';
import type { SmsComposer } from './device/sms-composer';
import type { Toast } from './device/toast';
import type { TokenStorage } from './device/token-storage';

/** Everything that the app takes from outside. Each entry point supplies its own implementations. */
export interface Dependencies {
  config: AppConfig;
  openDatabaseConnection: () => Promise<DatabaseConnection>;
  clock: Clock;
  generateId: () => string;
  getLocale: () => DeviceLocale;
  billing: Billing;
  toast: Toast;
  dateTimePicker: DateTimePicker;
  linkOpener: LinkOpener;
  notifier: Notifier;
  smsComposer: SmsComposer;
  tokenStorage: TokenStorage;
  contacts: Contacts;
  fileSharer: FileSharer;
  apiTransport: ApiTransport;
}
