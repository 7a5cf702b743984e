import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { isBackupOverdue, type BackupState } from '@/domain/backup-state';
import { useInstantFormatter } from '@/hooks/use-instant-formatter';
import { useServiceContext } from '@/hooks/use-service-context';
import type { ToneName } from '@/theme/colors';

interface BackupStatus {
  title: string;
  subtitle: string | null;
  icon: IconName;
  tone: ToneName;
}

function describeBackupStatus(
  state: BackupState,
  now: Date,
  formatInstant: (instant: string) => string,
): BackupStatus {
  if (state.accountUserId === null) {
    return {
      title: 'Sign in to back up',
      subtitle: 'Your book is only on this phone',
      icon: 'cloud-offline-outline',
      tone: 'slate',
    };
  }
  if (state.lastBackupAt === null) {
    return {
      title: 'Not backed up yet',
      subtitle: state.accountEmail,
      icon: 'cloud-upload-outline',
      tone: 'warning',
    };
  }
  const title = `Backed up ${formatInstant(state.lastBackupAt)}`;
  if (state.changedSince === null) {
    return { title, subtitle: state.accountEmail, icon: 'cloud-done-outline', tone: 'success' };
  }
  return {
    title,
    subtitle: `${state.accountEmail}\nChanged since then`,
    icon: 'cloud-upload-outline',
    tone: isBackupOverdue(state, now) ? 'warning' : 'accent',
  };
}

export function BackupStatusRow({ state }: { state: BackupState }): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServiceContext();
  const { title, subtitle, icon, tone } = describeBackupStatus(
    state,
    clock.getNow(),
    useInstantFormatter(),
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(state.accountUserId === null ? 'SignIn' : 'Account')}
    />
  );
}
