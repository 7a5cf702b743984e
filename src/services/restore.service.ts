import { getTimestamp } from '@/core/device/clock';
import type { Transaction } from '@/database/database';
import {
  deleteExpiredRecoveryCopies,
  deleteRecoveryCopy,
  getRecoverySnapshot,
} from '@/database/recovery-copy.repository';
import {
  getBackupState,
  incrementDataRevision,
  updateBackupState,
} from '@/database/settings.repository';
import { hasRecords, readUserData, replaceUserData } from '@/database/user-data.repository';
import { UNLINKED_BACKUP_STATE } from '@/domain/backup-state';
import type { RecoveryCopy } from '@/domain/recovery-copy';
import { createSnapshot, SnapshotError } from '@/domain/snapshot';

import type { ServerBackup } from './backup.service';
import { saveRecoveryCopy } from './recovery-copy.service';
import { runEdit, type ServiceContext } from './service-context';

async function saveLocalDataCopy(
  transaction: Transaction,
  { clock, generateId }: ServiceContext,
): Promise<void> {
  if (!(await hasRecords(transaction))) return;
  const snapshot = createSnapshot(await readUserData(transaction), getTimestamp(clock));
  await saveRecoveryCopy(transaction, clock, { id: generateId(), source: 'device' }, snapshot);
}

/** Replaces the local data in one transaction, and keeps what it replaces as a recovery copy. */
export async function restoreBackup(
  context: ServiceContext,
  { etag, deviceEtag, snapshot }: ServerBackup,
): Promise<void> {
  if (!snapshot) throw new SnapshotError('invalidContent');
  const { backupMutex, clock } = context;

  await backupMutex.runExclusive(() =>
    context.database.runTransaction(async (transaction) => {
      await saveLocalDataCopy(transaction, context);
      await replaceUserData(transaction, snapshot);
      await incrementDataRevision(transaction, getTimestamp(clock));

      // After an upload since the download, the server no longer holds the restored data.
      const state = await getBackupState(transaction);
      if (state.backupEtag !== deviceEtag) return;
      await updateBackupState(transaction, {
        isUploadApproved: true,
        backupEtag: etag,
        hasBackupConflict: false,
        lastBackupAt: snapshot.updatedAt,
        changedSince: state.pendingUploadTimes.length > 0 ? state.changedSince : null,
      });
    }),
  );
}

/**
 * Replaces the local data with a recovery copy. The ETag is cleared, so the older data reaches the
 * server only by the user's choice.
 */
export function restoreRecoveryCopy(context: ServiceContext, copy: RecoveryCopy): Promise<void> {
  return context.backupMutex.runExclusive(() =>
    runEdit(context, async (transaction) => {
      await deleteExpiredRecoveryCopies(transaction, getTimestamp(context.clock));
      // Recovering a replaced backup is itself a restore, so it can be undone.
      if (copy.source === 'server') await saveLocalDataCopy(transaction, context);
      await replaceUserData(transaction, await getRecoverySnapshot(transaction, copy.id));
      await deleteRecoveryCopy(transaction, copy.id);
      const { backupEtag, hasBackupConflict } = await getBackupState(transaction);
      await updateBackupState(transaction, {
        ...UNLINKED_BACKUP_STATE,
        isUploadApproved: false,
        hasBackupConflict: hasBackupConflict || backupEtag !== null,
      });
    }),
  );
}
