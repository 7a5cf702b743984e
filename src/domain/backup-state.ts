import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

const AUTOMATIC_BACKUP_INTERVAL_MS = 15 * millisecondsInMinute;

/** This device's relation to an account and its snapshot. It is not part of a backup. */
export interface BackupState {
  /** Null while signed out. */
  accountUserId: string | null;
  accountEmail: string | null;
  isSignInExpired: boolean;
  /** The account that the fields below describe. It outlives a sign-out. */
  backupUserId: string | null;
  /** False for data that belonged to another account, until the user backs up or restores. */
  isUploadApproved: boolean;
  /** The ETag of the server snapshot that the local data descends from. */
  backupEtag: string | null;
  /** True while the server holds a snapshot that the local data does not descend from. */
  hasBackupConflict: boolean;
  /** The `updatedAt` of each upload that the server may have stored without a response arriving. */
  pendingUploadTimes: string[];
  lastBackupAt: string | null;
  lastBackupAttemptAt: string | null;
  /** The time of the oldest edit that is not backed up, or null when there is none. */
  changedSince: string | null;
  lastChangeAt: string | null;
}

/** The state of an account whose snapshot this device has neither uploaded nor downloaded. */
export const UNLINKED_BACKUP_STATE = {
  backupEtag: null,
  hasBackupConflict: false,
  pendingUploadTimes: [],
  lastBackupAt: null,
  lastBackupAttemptAt: null,
} satisfies Partial<BackupState>;

export function isAutomaticBackupDue(state: BackupState, now: Date): boolean {
  if (state.accountUserId === null || state.isSignInExpired) return false;
  if (!state.isUploadApproved || state.hasBackupConflict || state.changedSince === null)
    return false;
  if (state.lastBackupAttemptAt === null) return true;
  // The absolute value keeps backups running after the clock is set back.
  return (
    Math.abs(now.getTime() - Date.parse(state.lastBackupAttemptAt)) >= AUTOMATIC_BACKUP_INTERVAL_MS
  );
}

/** True when an edit has gone a week without a backup. */
export function isBackupOverdue({ changedSince }: BackupState, now: Date): boolean {
  return changedSince !== null && now.getTime() - Date.parse(changedSince) >= millisecondsInWeek;
}
