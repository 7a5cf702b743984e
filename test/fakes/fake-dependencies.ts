import type { Dependencies } from '@/core/dependencies';
import type { DeviceLocale } from '@/domain/locale';

import { createFakeBilling, type FakeBilling } from '../../dev/billing/fake-billing';
import { createFakeApiTransport, type FakeApiTransport } from './fake-api-transport';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeContacts, type FakeContacts } from './fake-contacts';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeFileSharer, type FakeFileSharer } from './fake-file-sharer';
import { createFakeLinkOpener, type FakeLinkOpener } from './fake-link-opener';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';
import {
  createFakeSmsComposer,
  type FakeSmsComposer,
  type PlatformName,
} from './fake-sms-composer';
import { createFakeSqlite, type FakeSqlite } from './fake-sqlite';
import { createFakeToast, type FakeToast } from './fake-toast';
import { createFakeTokenStorage } from './fake-token-storage';

export interface FakeDependencies extends Dependencies {
  sqlite: FakeSqlite;
  clock: FakeClock;
  billing: FakeBilling;
  toast: FakeToast;
  dateTimePicker: FakeDateTimePicker;
  linkOpener: FakeLinkOpener;
  notifier: FakeNotifier;
  smsComposer: FakeSmsComposer;
  contacts: FakeContacts;
  fileSharer: FakeFileSharer;
  apiTransport: FakeApiTransport;
  setLocale(changes: Partial<DeviceLocale>): void;
}

const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
};

/** Creates one device with a fresh install. `platform` selects the SMS composer's results. */
export function createFakeDependencies(platform: PlatformName = 'ios'): FakeDependencies {
  const sqlite = createFakeSqlite();
  const clock = createFakeClock();
  let locale = DEFAULT_LOCALE;
  let idCount = 0;

  return {
    config: {
      version: '1.0.0',
      apiBaseUrl: 'https://api.regulars.test',
      termsUrl: null,
      privacyUrl: null,
    },
    sqlite,
    openDatabaseConnection: sqlite.openConnection,
    clock,
    // Zero padding makes string order equal creation order.
    generateId: () => `id-${String(++idCount).padStart(6, '0')}`,
    getLocale: () => locale,
    setLocale(changes) {
      locale = { ...locale, ...changes };
    },
    billing: createFakeBilling(clock),
    toast: createFakeToast(),
    dateTimePicker: createFakeDateTimePicker(),
    linkOpener: createFakeLinkOpener(),
    notifier: createFakeNotifier(clock),
    smsComposer: createFakeSmsComposer(platform),
    tokenStorage: createFakeTokenStorage(),
    contacts: createFakeContacts(),
    fileSharer: createFakeFileSharer(),
    apiTransport: createFakeApiTransport(),
  };
}
