import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { useAuthenticatedMutation } from '@/hooks/use-authenticated-mutation';
import { useBackupState } from '@/hooks/use-backup-state';
import { useServiceContext } from '@/hooks/use-service-context';
import { deleteAccount } from '@/services/account.service';
import { requestConfirmation } from '@/store/dialog.store';
import type { RootScreenProps } from '@/types/navigation';

import { SnapshotCard } from '../components/SnapshotCard';
import { useServerBackup } from '../hooks/use-server-backup';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactNode {
  const { toast } = useServiceContext();
  const { data: state } = useBackupState();
  const { data: backup, isFetching } = useServerBackup().query;
  const deletion = useAuthenticatedMutation(deleteAccount, () => {
    toast.show('Account deleted. Your book is still on this phone.');
    navigation.popToTop();
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `${state?.accountEmail} and its backup are deleted for good. What's on this phone stays.`,
      confirmLabel: 'Delete for good',
      dismissLabel: 'Keep account',
    });
    if (isConfirmed) deletion.startMutation();
  }

  return (
    <StackScreen
      title="Delete account"
      footer={
        <>
          {deletion.errorMessage !== null && (
            <Banner tone="danger" message={deletion.errorMessage} />
          )}
          <Button
            label="Delete account and backup"
            variant="destructive"
            isBusy={isFetching || deletion.isPending}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <ScreenScrollView>
        {state?.hasBackupConflict && (
          <Banner
            tone="warning"
            message="Your backup isn't on this phone. Restore it first if you want to keep it."
            onPress={() => navigation.navigate('Backup')}
          />
        )}
        <Section title="Deleted for good">
          <RowGroup>
            <ListRow
              title="Your account"
              subtitle={state?.accountEmail}
              leading={<IconTile icon="person-outline" tone="danger" />}
            />
          </RowGroup>
          {backup?.snapshot && <SnapshotCard snapshot={backup.snapshot} />}
        </Section>
        <Section title="What stays">
          <RowGroup>
            <ListRow
              title="Your book on this phone"
              subtitle="It keeps working, without a backup."
              leading={<IconTile icon="phone-portrait-outline" tone="success" />}
            />
            <ListRow
              title="Your subscription"
              subtitle="If you have one, cancel it separately in your phone's app store."
              leading={<IconTile icon="infinite-outline" tone="blue" />}
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </StackScreen>
  );
}
