import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { RECOVERY_COPY_RETENTION_DAYS } from '@/domain/recovery-copy';
import { countRecords, formatRecordCounts } from '@/domain/user-data';
import {
  useAuthenticatedMutation,
  type AuthenticatedMutation,
} from '@/hooks/use-authenticated-mutation';
import { useServiceContext } from '@/hooks/use-service-context';
import { replaceBackup, type ServerBackup } from '@/services/backup.service';
import { restoreBackup } from '@/services/restore.service';
import { requestChoice, requestConfirmation } from '@/store/dialog.store';
import { hideSnackbar } from '@/store/snackbar.store';

import type { LocalSummary } from './use-local-summary';

interface BackupChoice {
  requestRestore: () => Promise<void>;
  requestReplacement: () => Promise<void>;
  isRestoring: boolean;
  replacement: AuthenticatedMutation;
  hasRestoreFailed: boolean;
}

/** The two confirmed choices about a downloaded backup. `onOutdated` reports that it has changed. */
export function useBackupChoice(
  backup: ServerBackup,
  local: LocalSummary,
  onOutdated: () => void,
): BackupChoice {
  const context = useServiceContext();
  const navigation = useNavigation();
  const localText = formatRecordCounts(local.counts);
  const backupText = backup.snapshot
    ? formatRecordCounts(countRecords(backup.snapshot))
    : 'unreadable';

  function closeScreen(message: string): void {
    context.toast.show(message);
    navigation.goBack();
  }

  const restoration = useMutation({ mutationFn: () => restoreBackup(context, backup) });
  const replacement = useAuthenticatedMutation(
    (_, onProgress) => replaceBackup(context, backup, onProgress),
    (result) => {
      if (result === 'stored') return closeScreen('Backed up');
      context.toast.show('The backup has just changed. Check it again.');
      onOutdated();
    },
  );

  async function requestRestore(): Promise<void> {
    const message = local.isEmpty
      ? `${backupText} will be put on this phone.`
      : `The backup (${backupText}) replaces everything on this phone (${localText}). You can undo this in More for ${RECOVERY_COPY_RETENTION_DAYS} days.`;
    const isConfirmed = await requestChoice(
      { title: 'Restore this backup?', message, dismissLabel: 'Cancel' },
      [{ label: 'Restore', isDestructive: !local.isEmpty, value: true }],
    );
    if (!isConfirmed) return;
    // Its Undo would write a record of the replaced data into the restored data.
    hideSnackbar();
    restoration.mutate(undefined, { onSuccess: () => closeScreen('Backup restored') });
  }

  async function requestReplacement(): Promise<void> {
    const recoveryText = backup.snapshot
      ? ` This phone keeps the old backup for ${RECOVERY_COPY_RETENTION_DAYS} days.`
      : '';
    const isConfirmed = await requestConfirmation({
      title: 'Replace your backup?',
      message: `What's on this phone (${localText}) replaces the backup (${backupText}).${recoveryText}`,
      confirmLabel: 'Replace backup',
      dismissLabel: 'Cancel',
    });
    if (!isConfirmed) return;
    restoration.reset();
    replacement.startMutation();
  }

  return {
    requestRestore,
    requestReplacement,
    isRestoring: restoration.isPending,
    replacement,
    hasRestoreFailed: restoration.isError,
  };
}
