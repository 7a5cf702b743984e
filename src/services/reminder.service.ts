import { Mutex } from 'async-mutex';

import { getLocalNow } from '@/core/device/clock';
import type { Notifier } from '@/core/device/notifier';
import { listUpcomingReminders, replaceNotificationIds } from '@/database/reminder.repository';
import { getDataRevision, getSettings } from '@/database/settings.repository';
import { convertToInstant, getDate } from '@/domain/date-time';
import { createFormatter } from '@/domain/formatter';
import {
  createNotificationId,
  createNotificationRequests,
  MAX_SCHEDULED_REMINDERS,
  type NotificationRequest,
} from '@/domain/reminder';

import type { ServiceContext } from './service-context';

interface SyncState {
  mutex: Mutex;
  /** The data revision at the previous sync; null at cold start. */
  dataRevision: number | null;
  /** The requests that this process has scheduled, as JSON by notification id. */
  scheduledRequests: Map<string, string>;
}

/**
 * The state is in memory, so that a cold start schedules every notification again: Android still
 * lists a notification after a force-stop has cancelled its alarm.
 */
const syncStates = new WeakMap<ServiceContext, SyncState>();

function getSyncState(context: ServiceContext): SyncState {
  const state = syncStates.get(context) ?? {
    mutex: new Mutex(),
    dataRevision: null,
    scheduledRequests: new Map(),
  };
  syncStates.set(context, state);
  return state;
}

/** Cancels the notifications that differ from `requests` and returns the requests to schedule. */
async function cancelObsoleteNotifications(
  notifier: Notifier,
  { scheduledRequests }: SyncState,
  requests: NotificationRequest[],
): Promise<NotificationRequest[]> {
  const expectedRequests = new Map(
    requests.map((request) => [request.id, JSON.stringify(request)]),
  );
  const pendingIds = await notifier.listScheduledIds();
  const obsoleteIds = pendingIds.filter(
    (id) =>
      !expectedRequests.has(id) ||
      (scheduledRequests.has(id) && scheduledRequests.get(id) !== expectedRequests.get(id)),
  );
  await Promise.all(obsoleteIds.map((id) => notifier.cancel(id)));

  for (const id of scheduledRequests.keys()) {
    if (obsoleteIds.includes(id) || !pendingIds.includes(id)) scheduledRequests.delete(id);
  }
  return requests.filter(({ id }) => !scheduledRequests.has(id));
}

/** One rejected request does not stop the others, and the next sync repeats it. */
async function scheduleNotifications(
  notifier: Notifier,
  { scheduledRequests }: SyncState,
  requests: NotificationRequest[],
): Promise<PromiseRejectedResult[]> {
  const results = await Promise.allSettled(
    requests.map(async (request) => {
      const { id, remindAt, timeZone, title, body } = request;
      const fireAt = convertToInstant(remindAt, timeZone);
      const notificationId = await notifier.schedule(id, fireAt, title, body);
      if (notificationId !== null) scheduledRequests.set(notificationId, JSON.stringify(request));
    }),
  );
  return results.filter((result) => result.status === 'rejected');
}

async function reconcileNotifications(context: ServiceContext, state: SyncState): Promise<void> {
  const { clock, database, notifier } = context;
  const now = getLocalNow(clock);
  const { reminders, settings, dataRevision } = await database.runTransaction(
    async (transaction) => ({
      reminders: await listUpcomingReminders(transaction, now, MAX_SCHEDULED_REMINDERS + 1),
      settings: await getSettings(transaction),
      dataRevision: await getDataRevision(transaction),
    }),
  );
  const isAfterEdit = state.dataRevision !== null && state.dataRevision !== dataRevision;
  state.dataRevision = dataRevision;

  const formatter = createFormatter(context.getLocale(), settings, getDate(now));
  const requests = createNotificationRequests(reminders, formatter, clock.getTimeZone());
  const newRequests = await cancelObsoleteNotifications(notifier, state, requests);
  if (
    isAfterEdit &&
    newRequests.length > 0 &&
    (await notifier.getPermission()) === 'undetermined'
  ) {
    await notifier.requestPermission();
  }
  const failures = await scheduleNotifications(notifier, state, newRequests);

  const scheduledReminders = reminders.filter((reminder) =>
    state.scheduledRequests.has(createNotificationId(reminder)),
  );
  await database.runTransaction((transaction) =>
    replaceNotificationIds(transaction, scheduledReminders),
  );

  // Without permission a rejection is expected, and the permission banner explains it.
  if (failures.length > 0 && (await notifier.getPermission()) === 'granted') {
    throw new Error(`scheduling failed for notificationCount=${failures.length}`, {
      cause: failures[0]?.reason,
    });
  }
}

/**
 * Makes the pending notifications match the nearest reminders in the database. It asks for
 * permission when an edit has added a reminder and the user has never been asked. Calls run one at
 * a time.
 */
export function syncReminders(context: ServiceContext): Promise<void> {
  const state = getSyncState(context);
  return state.mutex.runExclusive(() => reconcileNotifications(context, state));
}
