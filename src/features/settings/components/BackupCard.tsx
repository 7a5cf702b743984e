import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, CARD_PADDING } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { UploadStatus } from '@/components/UploadStatus';
import type { BackupState } from '@/domain/backup-state';
import { useAuthenticatedMutation } from '@/hooks/use-authenticated-mutation';
import { useBackupState } from '@/hooks/use-backup-state';
import { useServiceContext } from '@/hooks/use-service-context';
import { uploadBackup } from '@/services/backup.service';
import { spacing } from '@/theme/metrics';

import { BackupStatusRow } from './BackupStatusRow';

function BackupActions({ state }: { state: BackupState }): ReactNode {
  const navigation = useNavigation();
  const { toast } = useServiceContext();
  const openSignIn = (): void => navigation.navigate('SignIn');
  const openBackup = (): void => navigation.navigate('Backup');
  const upload = useAuthenticatedMutation(uploadBackup, (result) => {
    if (result === 'stored') toast.show('Backed up');
    else if (navigation.isFocused()) openBackup();
  });
  const isSignedIn = state.accountUserId !== null;

  return (
    <View style={styles.actions}>
      {state.isSignInExpired && (
        <Banner tone="warning" message="Sign in again to keep backing up" onPress={openSignIn} />
      )}
      {isSignedIn && state.hasBackupConflict && (
        <Banner
          tone="warning"
          message="Your backup differs from this phone. Choose which to keep."
          onPress={openBackup}
        />
      )}
      <UploadStatus upload={upload} />
      {!upload.isPending && (
        <View style={styles.buttons}>
          <Button
            label="Back up now"
            size="compact"
            onPress={isSignedIn ? upload.startMutation : openSignIn}
            style={styles.button}
          />
          <Button
            label="Restore from backup"
            variant="secondary"
            size="compact"
            onPress={isSignedIn ? openBackup : openSignIn}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

export function BackupCard(): ReactNode {
  return (
    <QueryView query={useBackupState()}>
      {(state) => (
        <Card style={styles.card}>
          <BackupStatusRow state={state} />
          {/* The key clears an error once a later backup succeeds or the account changes. */}
          <BackupActions key={`${state.accountUserId} ${state.lastBackupAt}`} state={state} />
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: spacing.xs, gap: 0 },
  actions: { gap: spacing.lg, padding: CARD_PADDING, paddingTop: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
