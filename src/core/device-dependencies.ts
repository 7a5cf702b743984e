import { randomUUID } from 'expo-crypto';

import { deviceApiTransport } from './api/api-transport.adapter';
import { readAppConfig } from './config/app-config.adapter';
import type { Dependencies } from './dependencies';
import { unavailableBilling } from './device/billing.adapter';
import { deviceClock } from './device/clock.adapter';
import { deviceContacts } from './device/contacts.adapter';
import { openDatabaseConnection } from './device/database-connection.adapter';
import { deviceDateTimePicker } from './device/date-time-picker.adapter';
import { createDeviceFileSharer } from './device/file-sharer.adapter';
import { deviceLinkOpener } from './device/link-opener.adapter';
import { getDeviceLocale } from './device/locale.adapter';
import { createDeviceNotifier } from './device/notifier.adapter';
import { createDeviceSmsComposer } from './device/sms-composer.adapter';
import { deviceToast } from './device/toast.adapter';
import { deviceTokenStorage } from './device/token-storage.adapter';

/** Creates the adapters for iOS and Android. Call it once, before the first render. */
export function createDeviceDependencies(): Dependencies {
  return {
    config: readAppConfig(),
    openDatabaseConnection,
    clock: deviceClock,
    generateId: randomUUID,
    getLocale: getDeviceLocale,
    billing: unavailableBilling,
    toast: deviceToast,
    dateTimePicker: deviceDateTimePicker,
    linkOpener: deviceLinkOpener,
    notifier: createDeviceNotifier(deviceClock),
    smsComposer: createDeviceSmsComposer(),
    tokenStorage: deviceTokenStorage,
    contacts: deviceContacts,
    fileSharer: createDeviceFileSharer(),
    apiTransport: deviceApiTransport,
  };
}
