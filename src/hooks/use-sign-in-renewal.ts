import { useNavigation } from '@react-navigation/native';

import { getBackupState } from '@/database/settings.repository';

import { useBackupState } from './use-backup-state';
import { useServiceContext } from './use-service-context';

/**
 * Returns a function that opens sign-in for an expired account. It calls `onRenewed` when the user
 * comes back signed in to the same account.
 */
export function useSignInRenewal(): (onRenewed: () => void) => void {
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const expiredUserId = useBackupState().data?.accountUserId;

  return (onRenewed) => {
    const unsubscribe = navigation.addListener('focus', async () => {
      unsubscribe();
      const state = await getBackupState(database.reader);
      if (state.accountUserId === expiredUserId && !state.isSignInExpired) onRenewed();
    });
    navigation.navigate('SignIn');
  };
}
