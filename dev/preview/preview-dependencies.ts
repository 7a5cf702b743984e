import { randomUUID } from 'expo-crypto';

import { readAppConfig } from '@/core/config/app-config.adapter';
import type { Dependencies } from '@/core/dependencies';
import { deviceClock } from '@/core/device/clock.adapter';

import { previewApiTransport } from './stand-ins/api-transport';
import { createPreviewBilling } from './stand-ins/billing';
import { previewContacts } from './stand-ins/contacts';
import { openPreviewConnection } from './stand-ins/database-connection';
import { previewFileSharer } from './stand-ins/file-sharer';
import { previewLinkOpener } from './stand-ins/link-opener';
import { getBrowserLocale } from './stand-ins/locale';
import { createPreviewNotifier } from './stand-ins/notifier';
import { InlinePicker } from './stand-ins/picker/InlinePicker';
import { previewSmsComposer } from './stand-ins/sms-composer';
import { previewToast } from './stand-ins/toast';
import { previewTokenStorage } from './stand-ins/token-storage';

export const previewDependencies: Dependencies = {
  config: readAppConfig(),
  openDatabaseConnection: openPreviewConnection,
  clock: deviceClock,
  generateId: randomUUID,
  getLocale: getBrowserLocale,
  billing: createPreviewBilling(deviceClock),
  toast: previewToast,
  dateTimePicker: { presentation: 'inline', InlinePicker },
  linkOpener: previewLinkOpener,
  notifier: createPreviewNotifier(deviceClock),
  smsComposer: previewSmsComposer,
  tokenStorage: previewTokenStorage,
  contacts: previewContacts,
  fileSharer: previewFileSharer,
  apiTransport: previewApiTransport,
};
