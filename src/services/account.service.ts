import { ApiError, hasErrorCode } from '@/core/api/api-error';
import { getTimestamp } from '@/core/device/clock';
import type { Transaction } from '@/database/database';
import { getBackupState, updateBackupState } from '@/database/settings.repository';
import { hasRecords } from '@/database/user-data.repository';
import { UNLINKED_BACKUP_STATE, type BackupState } from '@/domain/backup-state';

import type { ServiceContext } from './service-context';

export interface SignInInput {
  email: string;
  code: string;
}

/** `renewed` when the account was already signed in on this device and only needed a new token. */
export type SignInResult = 'renewed' | 'signedIn';

const SIGNED_OUT_STATE = { accountUserId: null, accountEmail: null, isSignInExpired: false };

/** Runs `work` with the token while holding `backupMutex`. A refused token expires the sign-in. */
export function runAuthenticated<Result>(
  context: ServiceContext,
  work: (token: string) => Promise<Result>,
): Promise<Result> {
  return context.backupMutex.runExclusive(async () => {
    const { accountUserId } = await getBackupState(context.database.reader);
    if (accountUserId === null) throw new ApiError('invalid_token');
    try {
      const token = await context.tokenStorage.getToken();
      if (token === null) throw new ApiError('invalid_token');
      return await work(token);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        await saveBackupState(context, { isSignInExpired: true });
        await context.tokenStorage.deleteToken();
      }
      throw error;
    }
  });
}

export function saveBackupState(
  context: ServiceContext,
  changes: Partial<BackupState>,
): Promise<void> {
  return context.database.runTransaction((transaction) => updateBackupState(transaction, changes));
}

/** Clears the backup state, so that all local records count as not backed up. */
async function unlinkBackup(transaction: Transaction, timestamp: string): Promise<void> {
  const { changedSince } = await getBackupState(transaction);
  await updateBackupState(transaction, {
    ...UNLINKED_BACKUP_STATE,
    changedSince: (await hasRecords(transaction)) ? (changedSince ?? timestamp) : null,
  });
}

async function linkAccount(
  transaction: Transaction,
  userId: string,
  email: string,
  timestamp: string,
): Promise<SignInResult> {
  const { accountUserId, backupUserId } = await getBackupState(transaction);
  if (backupUserId !== userId) {
    await unlinkBackup(transaction, timestamp);
    const isUploadApproved = backupUserId === null || !(await hasRecords(transaction));
    await updateBackupState(transaction, { backupUserId: userId, isUploadApproved });
  }
  await updateBackupState(transaction, {
    accountUserId: userId,
    accountEmail: email,
    isSignInExpired: false,
  });
  return accountUserId === userId ? 'renewed' : 'signedIn';
}

/** The first sign-in with an address registers it. */
export async function signIn(context: ServiceContext, input: SignInInput): Promise<SignInResult> {
  const { token, userId } = await context.api.verifyCode(input);
  return context.backupMutex.runExclusive(async () => {
    // In this order, an interruption never pairs one account's token with another account's state.
    await context.tokenStorage.deleteToken();
    const result = await context.database.runTransaction((transaction) =>
      linkAccount(transaction, userId, input.email, getTimestamp(context.clock)),
    );
    await context.tokenStorage.setToken(token);
    return result;
  });
}

/** Keeps the local data and the server's snapshot. */
export function signOut(context: ServiceContext): Promise<void> {
  return context.backupMutex.runExclusive(async () => {
    await context.tokenStorage.deleteToken();
    await saveBackupState(context, SIGNED_OUT_STATE);
  });
}

/** Deletes the account and its snapshot on the server. Keeps the local data. */
export function deleteAccount(context: ServiceContext): Promise<void> {
  return runAuthenticated(context, async (token) => {
    await context.api.deleteAccount(token);
    await context.database.runTransaction(async (transaction) => {
      await unlinkBackup(transaction, getTimestamp(context.clock));
      await updateBackupState(transaction, SIGNED_OUT_STATE);
    });
    await context.tokenStorage.deleteToken();
  });
}

/** On iOS the token of a previous install is still in the keychain after a reinstall. */
export function discardOrphanedToken(context: ServiceContext): Promise<void> {
  return context.backupMutex.runExclusive(async () => {
    const { accountUserId } = await getBackupState(context.database.reader);
    if (accountUserId === null) await context.tokenStorage.deleteToken();
  });
}
