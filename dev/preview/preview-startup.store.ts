import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import { databaseLock } from './database-lock';

export type PreviewStatus = 'locked' | 'loading' | 'failed' | 'ready';

export const usePreviewStartup = create<{ status: PreviewStatus }>(() => ({ status: 'loading' }));

/** After a reload the previous page can hold the lock briefly. */
const LOCK_NOTICE_DELAY_MS = 500;

async function waitForDatabaseLock(): Promise<void> {
  const timeoutId = setTimeout(
    () => usePreviewStartup.setState({ status: 'locked' }),
    LOCK_NOTICE_DELAY_MS,
  );
  await databaseLock.finally(() => clearTimeout(timeoutId));
  usePreviewStartup.setState({ status: 'loading' });
}

/**
 * Does nothing once the preview is ready: `prepareData` would close the connection that the app
 * uses. It is a parameter so that Fast Refresh of the app's modules does not reset the status.
 */
export async function startPreview(prepareData: () => Promise<void>): Promise<void> {
  if (usePreviewStartup.getState().status === 'ready') return;
  try {
    await loadAsync({ Inter_400Regular, Inter_600SemiBold });
    await waitForDatabaseLock();
    await prepareData();
    usePreviewStartup.setState({ status: 'ready' });
  } catch (error) {
    console.error(error);
    usePreviewStartup.setState({ status: 'failed' });
  }
}
