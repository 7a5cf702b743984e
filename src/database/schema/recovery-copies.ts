import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecoveryCopy } from '@/domain/recovery-copy';
import type { RecordCounts } from '@/domain/user-data';

export const recoveryCopies = sqliteTable('recovery_copies', {
  id: text().primaryKey(),
  source: text().$type<RecoveryCopy['source']>().notNull(),
  updatedAt: text().notNull(),
  counts: text({ mode: 'json' }).$type<RecordCounts>().notNull(),
  expiresAt: text().notNull(),
  /** Last, so that SQLite reads the other columns without its overflow pages. */
  snapshotJson: text().notNull(),
});
