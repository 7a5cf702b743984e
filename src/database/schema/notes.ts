import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    body: text().notNull(),
    dueAt: text(),
    remind: integer({ mode: 'boolean' }).notNull(),
    reminderMin: integer().notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
    notificationId: text(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('notes_due_index').on(table.done, table.dueAt),
    index('notes_notification_index')
      .on(table.notificationId)
      .where(sql`notification_id is not null`),
    check('notes_title_check', sql`length(title) between 1 and 120`),
    check('notes_reminder_check', sql`reminder_min >= 0`),
  ],
);
