import { addMinutes, getDate, getMinuteOfDay, type LocalDateTime } from './date-time';
import type { Formatter } from './formatter';

/** iOS keeps 64 pending notifications and drops the others without an error. */
export const MAX_SCHEDULED_REMINDERS = 60;

export const REMINDER_KINDS = ['appointment', 'note'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface ReminderTarget {
  kind: ReminderKind;
  recordId: string;
}

export interface Reminder extends ReminderTarget {
  /** The start of the appointment or the due time of the note. */
  dueAt: LocalDateTime;
  /** The offset is wall-clock time, so "1 day before" keeps its time of day over a clock change. */
  remindAt: LocalDateTime;
  /** The client's name or the note's title. */
  title: string;
  serviceNames: string | null;
}

/** It keeps wall-clock time, because only a changed request needs the slow conversion to UTC. */
export interface NotificationRequest {
  id: string;
  remindAt: LocalDateTime;
  timeZone: string;
  title: string;
  body: string;
}

const RENEWAL_NOTIFICATION = {
  id: 'renewal',
  title: 'Keep your reminders coming',
  body: 'Open Regulars so that it can set your next reminders.',
};

export function createNotificationId({ kind, recordId }: ReminderTarget): string {
  return `${kind}:${recordId}`;
}

/** Returns null for a notification that belongs to no record. */
export function parseNotificationId(notificationId: string): ReminderTarget | null {
  const kind = REMINDER_KINDS.find((candidate) => notificationId.startsWith(`${candidate}:`));
  return kind ? { kind, recordId: notificationId.slice(kind.length + 1) } : null;
}

/** "Today" is relative to the date on which the notification fires. */
function formatNotificationBody(
  { dueAt, remindAt, serviceNames }: Reminder,
  formatter: Formatter,
): string {
  const dueDate = getDate(dueAt);
  const dateText =
    dueDate === getDate(remindAt) ? 'Today' : formatter.formatDate(dueDate, 'shortWeekdayDayMonth');
  const dueText = `${dateText}, ${formatter.formatTime(getMinuteOfDay(dueAt))}`;
  return serviceNames === null ? dueText : `${dueText} · ${serviceNames}`;
}

/**
 * `reminders` must be in ascending order of `remindAt`. The first one above the limit is replaced
 * by a request to open the app, which fires a minute after the last scheduled reminder.
 */
export function createNotificationRequests(
  reminders: Reminder[],
  formatter: Formatter,
  timeZone: string,
): NotificationRequest[] {
  const scheduledReminders = reminders.slice(0, MAX_SCHEDULED_REMINDERS);
  const requests = scheduledReminders.map((reminder) => ({
    id: createNotificationId(reminder),
    remindAt: reminder.remindAt,
    timeZone,
    title: reminder.title,
    body: formatNotificationBody(reminder, formatter),
  }));
  const lastReminder = scheduledReminders.at(-1);
  if (!lastReminder || reminders.length <= MAX_SCHEDULED_REMINDERS) return requests;

  const remindAt = addMinutes(lastReminder.remindAt, 1);
  return [...requests, { ...RENEWAL_NOTIFICATION, remindAt, timeZone }];
}
