import type { ProgressListener } from '@/core/api/api-client';
import { hasErrorCode } from '@/core/api/api-error';
import { getTimestamp } from '@/core/device/clock';
import { getBackupState, getDataRevision, updateBackupState } from '@/database/settings.repository';
import { readUserData } from '@/database/user-data.repository';
import { isAutomaticBackupDue } from '@/domain/backup-state';
import {
  createSnapshot,
  parseSnapshot,
  serializeSnapshot,
  SnapshotError,
  type Snapshot,
} from '@/domain/snapshot';

import { runAuthenticated, saveBackupState } from './account.service';
import { saveRecoveryCopy } from './recovery-copy.service';
import type { ServiceContext } from './service-context';

export interface ServerBackup {
  etag: string;
  /** Null when the snapshot fails validation. Such a backup can only be replaced. */
  snapshot: Snapshot | null;
  /** The device's `backupEtag` at the time of the download. It differs from `etag` in a conflict. */
  deviceEtag: string | null;
}

/** After `conflict` the server's snapshot is unchanged, and the user must resolve the conflict. */
export type BackupResult = 'stored' | 'conflict';

function parseServerSnapshot(content: unknown): Snapshot | null {
  try {
    return parseSnapshot(content);
  } catch (error) {
    if (error instanceof SnapshotError && error.reason === 'invalidContent') return null;
    throw error;
  }
}

/** Downloads the snapshot and records whether it conflicts with the local data. */
async function fetchServerBackup(
  context: ServiceContext,
  token: string,
  onProgress?: ProgressListener,
): Promise<ServerBackup | null> {
  try {
    const { content, etag } = await context.api.getBackup(token, onProgress);
    const snapshot = parseServerSnapshot(content);
    const state = await getBackupState(context.database.reader);
    const isOwnUpload = snapshot !== null && state.pendingUploadTimes.includes(snapshot.updatedAt);
    const deviceEtag = isOwnUpload ? etag : state.backupEtag;
    await saveBackupState(context, {
      backupEtag: deviceEtag,
      hasBackupConflict: deviceEtag !== etag,
      pendingUploadTimes: [],
    });
    return { etag, snapshot, deviceEtag };
  } catch (error) {
    if (error instanceof SnapshotError) await saveBackupState(context, { hasBackupConflict: true });
    if (!hasErrorCode(error, 'snapshot_not_found')) throw error;
    await saveBackupState(context, { backupEtag: null, hasBackupConflict: false });
    return null;
  }
}

async function uploadSnapshot(
  context: ServiceContext,
  token: string,
  expectedEtag: string | null,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  const { database } = context;
  const updatedAt = getTimestamp(context.clock);
  const { pendingUploadTimes } = await getBackupState(database.reader);
  await saveBackupState(context, {
    isUploadApproved: true,
    lastBackupAttemptAt: updatedAt,
    pendingUploadTimes: [...pendingUploadTimes, updatedAt],
  });
  const { json, uploadedRevision } = await database.runTransaction(async (transaction) => ({
    json: serializeSnapshot(createSnapshot(await readUserData(transaction), updatedAt)),
    uploadedRevision: await getDataRevision(transaction),
  }));

  let backupEtag: string;
  try {
    backupEtag = await context.api.putBackup(token, json, expectedEtag, onProgress);
  } catch (error) {
    if (!hasErrorCode(error, 'precondition_failed')) throw error;
    await saveBackupState(context, { pendingUploadTimes });
    return 'conflict';
  }

  await database.runTransaction(async (transaction) => {
    const isEditedSince = (await getDataRevision(transaction)) !== uploadedRevision;
    await updateBackupState(transaction, {
      backupEtag,
      hasBackupConflict: false,
      pendingUploadTimes: [],
      lastBackupAt: updatedAt,
      changedSince: isEditedSince ? updatedAt : null,
    });
  });
  return 'stored';
}

async function uploadUnlessConflicting(
  context: ServiceContext,
  token: string,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  const { backupEtag } = await getBackupState(context.database.reader);
  if ((await uploadSnapshot(context, token, backupEtag, onProgress)) === 'stored') return 'stored';

  // The precondition also fails after a lost response, and when the server has lost its snapshot.
  const backup = await fetchServerBackup(context, token);
  if (backup && isConflicting(backup)) return 'conflict';
  return uploadSnapshot(context, token, backup?.etag ?? null, onProgress);
}

export function isConflicting(backup: ServerBackup): boolean {
  return backup.etag !== backup.deviceEtag;
}

/** Resolves to null when the account has no backup. */
export function downloadBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<ServerBackup | null> {
  return runAuthenticated(context, (token) => fetchServerBackup(context, token, onProgress));
}

/** Uploads the local data, unless that would replace a snapshot that it does not descend from. */
export function uploadBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  return runAuthenticated(context, (token) => uploadUnlessConflicting(context, token, onProgress));
}

/** Resolves a conflict in favor of the local data, and keeps `backup` as a recovery copy. */
export function replaceBackup(
  context: ServiceContext,
  { etag, snapshot }: ServerBackup,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  return runAuthenticated(context, async (token) => {
    if (snapshot) {
      // With the ETag as its id, a repeated attempt stores one copy.
      await context.database.runTransaction((transaction) =>
        saveRecoveryCopy(transaction, context.clock, { id: etag, source: 'server' }, snapshot),
      );
    }
    return uploadSnapshot(context, token, etag, onProgress);
  });
}

async function isBackupDue({ database, clock }: ServiceContext): Promise<boolean> {
  return isAutomaticBackupDue(await getBackupState(database.reader), clock.getNow());
}

/** The automatic backup. See `isAutomaticBackupDue` for its conditions. */
export async function uploadBackupIfDue(
  context: ServiceContext,
): Promise<BackupResult | 'skipped'> {
  if (!(await isBackupDue(context))) return 'skipped';
  // A restore or a sign-in can change the state while this call waits for the mutex.
  return runAuthenticated(context, async (token) =>
    (await isBackupDue(context)) ? uploadUnlessConflicting(context, token) : 'skipped',
  );
}
