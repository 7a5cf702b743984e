/** `undetermined` means that the user has not been asked yet. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationTapListener = (notificationId: string) => void;

/** Local notifications. */
export interface Notifier {
  /**
   * Replaces the pending notification with the same `id`. Resolves to the notification id, which
   * equals `id`, or to null without scheduling when `isSchedulable` is false for `fireAt`.
   */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<string | null>;
  /** Does nothing when no notification with `id` is pending. */
  cancel(id: string): Promise<void>;
  /**
   * Android keeps listing a notification whose alarm the system has cancelled, so the result
   * identifies obsolete notifications but does not prove that a listed one will fire.
   */
  listScheduledIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Reports each tap once. A tap that precedes the subscription, such as the one that launched the
   * app, is reported during this call. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: NotificationTapListener): () => void;
}

/** iOS truncates the fire time to seconds and rejects an interval that is not positive. */
const MIN_DELAY_MS = 2000;

export function isSchedulable(fireAt: Date, now: Date): boolean {
  return fireAt.getTime() - now.getTime() >= MIN_DELAY_MS;
}
