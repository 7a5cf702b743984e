import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { isBackupOverdue } from '@/domain/backup-state';
import { convertToInstant } from '@/domain/date-time';
import { useBackupState } from '@/hooks/use-backup-state';
import { useNow } from '@/hooks/use-now';
import { useServiceContext } from '@/hooks/use-service-context';

export function BackupNotice(): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServiceContext();
  const { data: state } = useBackupState();
  const now = convertToInstant(useNow(), clock.getTimeZone());
  // Working without an account is a valid choice; More explains what it means.
  if (!state?.accountUserId) return null;

  const isOverdue = isBackupOverdue(state, now);
  const isPaused = state.isSignInExpired || state.hasBackupConflict;
  if (!isOverdue && !isPaused) return null;
  return (
    <Notice
      label={isOverdue ? 'No backup for over a week' : 'Backups are paused'}
      icon="cloud-offline-outline"
      tone="warning"
      onPress={() => navigation.navigate('MainTabs', { screen: 'More' })}
    />
  );
}
