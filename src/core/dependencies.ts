import type { DeviceLocale } from '@/domain/locale';

import type { AppConfig } from './config/app-config';
import type { Billing } from './device/billing';
import type { Clock } from './device/clock';
import type { DatabaseConnection } from './device/database-connection';
import type { DateTimePicker } from './device/date-time-picker';
import type { LinkOpener } from './device/link-opener';
import type { Toast } from './device/toast';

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
}
