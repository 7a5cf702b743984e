import { millisecondsInDay } from 'date-fns/constants';

import type { RecordCounts } from './user-data';

export const RECOVERY_COPY_RETENTION_DAYS = 7;

/** Describes a snapshot that is kept on the device because the user chose to replace its data. */
export interface RecoveryCopy {
  id: string;
  /** `device` for local data that a restore replaced, `server` for a replaced backup. */
  source: 'device' | 'server';
  /** The snapshot's `updatedAt`. */
  updatedAt: string;
  counts: RecordCounts;
  expiresAt: string;
}

export function getRecoveryCopyExpiry(now: Date): string {
  return new Date(now.getTime() + RECOVERY_COPY_RETENTION_DAYS * millisecondsInDay).toISOString();
}
