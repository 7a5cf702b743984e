import { z } from 'zod';

import { instantSchema } from './date-time';
import { userDataSchema, type UserData } from './user-data';

/** See docs/backup-format.md before changing it. */
const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.int() });

const snapshotSchema = userDataSchema.extend({
  schemaVersion: z.literal(SCHEMA_VERSION),
  updatedAt: instantSchema,
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export type SnapshotErrorReason = 'newerVersion' | 'invalidContent';

export class SnapshotError extends Error {
  readonly reason: SnapshotErrorReason;

  constructor(reason: SnapshotErrorReason, cause?: unknown) {
    super(`snapshot is unreadable: reason=${reason}`, { cause });
    this.reason = reason;
  }
}

export function createSnapshot(data: UserData, updatedAt: string): Snapshot {
  return { schemaVersion: SCHEMA_VERSION, updatedAt, ...data };
}

/** Throws for a snapshot that `parseSnapshot` would reject, so that it never replaces a valid one. */
export function serializeSnapshot(snapshot: Snapshot): string {
  return JSON.stringify(snapshotSchema.parse(snapshot));
}

/** Validates each record or throws `SnapshotError`. SQLite checks keys and references on insert. */
export function parseSnapshot(content: unknown): Snapshot {
  const version = versionSchema.safeParse(content);
  if (version.success && version.data.schemaVersion > SCHEMA_VERSION) {
    throw new SnapshotError('newerVersion');
  }
  const result = snapshotSchema.safeParse(content);
  if (!result.success) throw new SnapshotError('invalidContent', result.error);
  return result.data;
}
