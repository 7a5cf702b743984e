import { and, eq, gt, inArray, isNotNull, isNull, lte, notInArray, sql } from 'drizzle-orm';

import { addMinutes, type LocalDateTime } from '@/domain/date-time';
import {
  createNotificationId,
  REMINDER_KINDS,
  type Reminder,
  type ReminderKind,
  type ReminderTarget,
} from '@/domain/reminder';
import { MAX_REMINDER_MIN } from '@/domain/reminder-offset';

import { visibleClientName } from './client-expressions';
import type { Reader, Transaction } from './database';
import { addMinutesInSql } from './date-time-sql';
import { appointments, appointmentServices } from './schema/appointments';
import { clients } from './schema/clients';
import { notes } from './schema/notes';

const REMINDER_SOURCES = {
  appointment: {
    table: appointments,
    dueAt: appointments.start,
    isActive: eq(appointments.status, 'scheduled'),
    title: sql<string>`(
      select ${visibleClientName} from ${clients} where ${eq(clients.id, appointments.clientId)}
    )`,
    serviceNames: sql<string | null>`(
      select group_concat(${appointmentServices.nameAtBooking}, ', ' order by ${appointmentServices.sortIndex})
      from ${appointmentServices} where ${eq(appointmentServices.appointmentId, appointments.id)}
    )`,
  },
  note: {
    table: notes,
    dueAt: notes.dueAt,
    isActive: and(eq(notes.done, false), eq(notes.remind, true)),
    title: sql<string>`${notes.title}`,
    serviceNames: sql<string | null>`null`,
  },
};

async function listRemindersOfKind(
  reader: Reader,
  kind: ReminderKind,
  now: LocalDateTime,
  limit: number,
): Promise<Reminder[]> {
  const { table, isActive, title, serviceNames, ...source } = REMINDER_SOURCES[kind];
  const dueAt = sql<LocalDateTime>`${source.dueAt}`;
  const remindAt = addMinutesInSql(dueAt, sql`-${table.reminderMin}`);
  const isUpcoming = and(isActive, gt(dueAt, now), gt(remindAt, now));

  // The index is on `dueAt`, not `remindAt`. A record that is due more than the largest offset after
  // the first `limit` records cannot fire before any of them, which bounds the range to sort.
  const [boundary] = await reader
    .select({ dueAt })
    .from(table)
    .where(isUpcoming)
    .orderBy(dueAt)
    .limit(1)
    .offset(limit - 1);
  const rows = await reader
    .select({
      recordId: table.id,
      dueAt,
      remindAt,
      title,
      serviceNames,
    })
    .from(table)
    .where(and(isUpcoming, boundary && lte(dueAt, addMinutes(boundary.dueAt, MAX_REMINDER_MIN))))
    .orderBy(remindAt)
    .limit(limit);
  return rows.map((row) => ({ ...row, kind }));
}

/** Lists the first `limit` reminders of appointments and notes that fire after `now`. */
export async function listUpcomingReminders(
  reader: Reader,
  now: LocalDateTime,
  limit: number,
): Promise<Reminder[]> {
  const reminderLists = await Promise.all(
    REMINDER_KINDS.map((kind) => listRemindersOfKind(reader, kind, now, limit)),
  );
  return reminderLists
    .flat()
    .sort((first, second) => Date.parse(`${first.remindAt}Z`) - Date.parse(`${second.remindAt}Z`))
    .slice(0, limit);
}

/** Stores the notification id of each of `targets` and clears that of every other record. */
export async function replaceNotificationIds(
  transaction: Transaction,
  targets: ReminderTarget[],
): Promise<void> {
  for (const kind of REMINDER_KINDS) {
    const { table } = REMINDER_SOURCES[kind];
    const recordIds = targets
      .filter((target) => target.kind === kind)
      .map(({ recordId }) => recordId);
    const idPrefix = createNotificationId({ kind, recordId: '' });
    await transaction
      .update(table)
      .set({ notificationId: null })
      .where(and(isNotNull(table.notificationId), notInArray(table.id, recordIds)));
    await transaction
      .update(table)
      .set({ notificationId: sql`${idPrefix} || ${table.id}` })
      .where(and(isNull(table.notificationId), inArray(table.id, recordIds)));
  }
}
