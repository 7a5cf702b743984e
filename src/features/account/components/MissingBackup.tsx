import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { UploadStatus } from '@/components/UploadStatus';
import { useAuthenticatedMutation } from '@/hooks/use-authenticated-mutation';
import { useServiceContext } from '@/hooks/use-service-context';
import { uploadBackup } from '@/services/backup.service';
import { usePreferencesStore } from '@/store/preferences.store';
import { spacing } from '@/theme/metrics';

import type { LocalSummary } from '../hooks/use-local-summary';

interface MissingBackupProps {
  local: LocalSummary;
  /** Another phone has stored a backup in the meantime. */
  onOutdated: () => void;
}

function describeNextBackup({ isEmpty, state }: LocalSummary, isAutomatic: boolean): string {
  if (!state.isUploadApproved)
    return 'Nothing on this phone goes to this account until you back it up.';
  if (!isEmpty) return 'Make the first one now, and your book is safe if you lose this phone.';
  return isAutomatic
    ? 'Your book is backed up automatically once you start filling it.'
    : 'You can back up your book in More.';
}

export function MissingBackup({ local, onOutdated }: MissingBackupProps): ReactNode {
  const navigation = useNavigation();
  const { toast } = useServiceContext();
  const isAutomatic = usePreferencesStore((state) => state.isAutomaticBackupEnabled);
  const upload = useAuthenticatedMutation(uploadBackup, (result) => {
    if (result === 'conflict') return onOutdated();
    toast.show('Backed up');
    navigation.goBack();
  });

  return (
    <EmptyState
      icon="cloud-upload-outline"
      title="No backup yet"
      hint={`You're signed in as ${local.state.accountEmail}. ${describeNextBackup(local, isAutomatic)}`}
    >
      {local.isEmpty ? (
        <Button label="Continue" onPress={navigation.goBack} />
      ) : (
        <View style={styles.actions}>
          <UploadStatus upload={upload} />
          <Button label="Back up now" isBusy={upload.isPending} onPress={upload.startMutation} />
          <Button label="Not now" variant="link" size="compact" onPress={navigation.goBack} />
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
});
