import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { RECIPIENT_STATES, TEMPLATE_KINDS, type MailingFilter } from '@/domain/mailing';

import { clients } from './clients';

export const mailings = sqliteTable(
  'mailings',
  {
    id: text().primaryKey(),
    text: text().notNull(),
    filter: text({ mode: 'json' }).$type<MailingFilter>().notNull(),
    createdAt: text().notNull(),
    sentAt: text(),
  },
  () => [check('mailings_text_check', sql`length(text) between 1 and 1000`)],
);

export const mailingRecipients = sqliteTable(
  'mailing_recipients',
  {
    mailingId: text()
      .notNull()
      .references(() => mailings.id, { onDelete: 'cascade' }),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    sortIndex: integer().notNull(),
    state: text({ enum: RECIPIENT_STATES }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.mailingId, table.clientId] }),
    index('mailing_recipients_client_index').on(table.clientId),
    check(
      'mailing_recipients_state_check',
      sql`state in ('pending', 'sent', 'unknown', 'skipped')`,
    ),
  ],
);

export const messageTemplates = sqliteTable(
  'message_templates',
  {
    kind: text({ enum: TEMPLATE_KINDS }).primaryKey(),
    text: text().notNull(),
  },
  () => [check('message_templates_text_check', sql`length(text) between 1 and 1000`)],
);
