import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import type { BackupState } from '@/domain/backup-state';
import { useBackupState } from '@/hooks/use-backup-state';
import { useInstantFormatter } from '@/hooks/use-instant-formatter';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { signOut } from '@/services/account.service';
import { requestConfirmation } from '@/store/dialog.store';

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { toast } = useServiceContext();
  const formatInstant = useInstantFormatter();
  const query = useBackupState();
  const signOutMutation = useServiceMutation(signOut);

  function handleSignedOut(): void {
    toast.show('Signed out. Your book is still on this phone.');
    navigation.goBack();
  }

  async function requestSignOut({ changedSince }: BackupState): Promise<void> {
    const warning = changedSince === null ? '' : " Your latest changes aren't backed up yet.";
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: `Your book stays on this phone, and your backup stays in your account. Backups stop until you sign in again.${warning}`,
      confirmLabel: 'Sign out',
      dismissLabel: 'Stay signed in',
    });
    if (isConfirmed) signOutMutation.mutate(undefined, { onSuccess: handleSignedOut });
  }

  return (
    <StackScreen title="Account">
      <QueryView query={query}>
        {(state) => (
          <ScreenScrollView>
            <RowGroup>
              <ListRow
                title="Signed in as"
                subtitle={state.accountEmail}
                leading={<IconTile icon="mail-outline" />}
              />
              <ListRow
                title="Last backup"
                subtitle={
                  state.lastBackupAt === null
                    ? 'None from this phone'
                    : `Made ${formatInstant(state.lastBackupAt)}`
                }
                leading={<IconTile icon="cloud-outline" tone="teal" />}
              />
            </RowGroup>
            <Text variant="caption">
              On a new phone, sign in with this address and restore to get everything back: clients,
              visits, services, expenses, notes and mailings.
            </Text>
            <RowGroup>
              <ListRow
                title="Sign out"
                leading={<IconTile icon="log-out-outline" tone="slate" />}
                trailing={null}
                disabled={signOutMutation.isPending}
                onPress={() => requestSignOut(state)}
              />
              <ListRow
                title="Delete account"
                titleColor="danger"
                leading={<IconTile icon="trash-outline" tone="danger" />}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </RowGroup>
          </ScreenScrollView>
        )}
      </QueryView>
    </StackScreen>
  );
}
