import type { Clock } from '@/core/device/clock';
import {
  isSchedulable,
  type NotificationPermission,
  type NotificationTapListener,
  type Notifier,
} from '@/core/device/notifier';

/** iOS drops requests above this count without an error. */
const MAX_PENDING_COUNT = 64;

interface FakeNotification {
  id: string;
  /** UTC instant as `Date.toISOString` formats it. */
  fireAt: string;
  title: string;
  body: string;
}

export interface FakeNotifier extends Notifier {
  /** Returns the pending notifications, earliest first. */
  listPending(): FakeNotification[];
  /** Removes the notifications due at the clock's time and returns those that the user sees. */
  fireDue(): FakeNotification[];
  /** Without a subscriber the tap is stored, like the tap that launches the app. */
  tapNotification(id: string): void;
  /** Changes the permission as the system settings do. It starts as `undetermined`. */
  setPermission(permission: NotificationPermission): void;
  /** Sets the user's answer to the permission prompt. It starts as `granted`. */
  setPromptResult(result: 'granted' | 'denied'): void;
  /** Makes `schedule` reject with `error`, or succeed again when `error` is null. */
  setScheduleError(error: Error | null): void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const pendingById = new Map<string, FakeNotification>();
  const listeners = new Set<NotificationTapListener>();
  let permission: NotificationPermission = 'undetermined';
  let promptResult: NotificationPermission = 'granted';
  let scheduleError: Error | null = null;
  let unreportedTapId: string | null = null;

  function listPending(): FakeNotification[] {
    return [...pendingById.values()].sort(
      (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
    );
  }

  function tapNotification(id: string): void {
    unreportedTapId = listeners.size === 0 ? id : null;
    listeners.forEach((listener) => listener(id));
  }

  return {
    async schedule(id, fireAt, title, body) {
      if (scheduleError) throw scheduleError;
      if (!isSchedulable(fireAt, clock.getNow())) return null;
      if (pendingById.has(id) || pendingById.size < MAX_PENDING_COUNT) {
        pendingById.set(id, { id, fireAt: fireAt.toISOString(), title, body });
      }
      return id;
    },
    async cancel(id) {
      pendingById.delete(id);
    },
    listScheduledIds: async () => [...pendingById.keys()],
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptResult;
      return permission;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (unreportedTapId !== null) tapNotification(unreportedTapId);
      return () => {
        listeners.delete(listener);
      };
    },
    listPending,
    fireDue() {
      const dueNotifications = listPending().filter(
        ({ fireAt }) => new Date(fireAt) <= clock.getNow(),
      );
      dueNotifications.forEach(({ id }) => pendingById.delete(id));
      return permission === 'granted' ? dueNotifications : [];
    },
    tapNotification,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(result) {
      promptResult = result;
    },
    setScheduleError(error) {
      scheduleError = error;
    },
  };
}
