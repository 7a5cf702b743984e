import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { UploadStatus } from '@/components/UploadStatus';
import { SNAPSHOT_FAILURES } from '@/hooks/describe-error';
import { useInstantFormatter } from '@/hooks/use-instant-formatter';
import { isConflicting, type ServerBackup } from '@/services/backup.service';
import { spacing } from '@/theme/metrics';

import { useBackupChoice } from '../hooks/use-backup-choice';
import type { LocalSummary } from '../hooks/use-local-summary';
import { DataSummaryCard } from './DataSummaryCard';
import { SnapshotCard } from './SnapshotCard';

interface BackupComparisonProps {
  backup: ServerBackup;
  local: LocalSummary;
  onOutdated: () => void;
}

/** Shows the backup beside the local data. An empty phone is never offered as a replacement. */
export function BackupComparison({ backup, local, onOutdated }: BackupComparisonProps): ReactNode {
  const formatInstant = useInstantFormatter();
  const { requestRestore, requestReplacement, isRestoring, replacement, hasRestoreFailed } =
    useBackupChoice(backup, local, onOutdated);
  const canReplace = isConflicting(backup) && !local.isEmpty;

  function getIntroduction(): { title: string; hint: string } {
    if (!backup.snapshot) return SNAPSHOT_FAILURES.invalidContent;
    return canReplace
      ? {
          title: 'Which one do you keep?',
          hint: 'The backup differs from this phone, and may come from another one. Backups wait until you choose.',
        }
      : { title: 'Ready to restore', hint: `This is the backup of ${local.state.accountEmail}.` };
  }

  const { title, hint } = getIntroduction();
  const { lastChangeAt } = local.state;
  const footer = (
    <>
      {hasRestoreFailed && (
        <Banner tone="danger" message="Couldn't restore. Nothing on this phone was changed." />
      )}
      <UploadStatus upload={replacement} />
      {backup.snapshot && (
        <Button
          label={isRestoring ? 'Restoring…' : 'Restore this backup'}
          isBusy={isRestoring}
          isDisabled={replacement.isPending}
          onPress={requestRestore}
        />
      )}
      {canReplace && (
        <Button
          label="Back up this phone instead"
          variant="secondary"
          size="compact"
          isBusy={replacement.isPending}
          isDisabled={isRestoring}
          onPress={requestReplacement}
        />
      )}
    </>
  );

  return (
    <StackScreen
      title="Backup"
      dismissAction="close"
      footer={(backup.snapshot || canReplace) && footer}
    >
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text>{hint}</Text>
        </View>
        {backup.snapshot && <SnapshotCard snapshot={backup.snapshot} />}
        <DataSummaryCard
          title="This phone"
          subtitle={
            local.isEmpty || lastChangeAt === null
              ? 'Nothing here yet'
              : `Last changed ${formatInstant(lastChangeAt)}`
          }
          icon="phone-portrait-outline"
          tone="slate"
          counts={local.counts}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
