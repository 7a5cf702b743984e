import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import type { Dependencies } from '@/core/dependencies';

import { databaseLock } from './database-lock';
import { preparePreviewData } from './preview-data';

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

export async function startPreview(dependencies: Dependencies): Promise<void> {
  try {
    await loadAsync({ Inter_400Regular, Inter_600SemiBold });
    await waitForDatabaseLock();
    await preparePreviewData(dependencies);
    usePreviewStartup.setState({ status: 'ready' });
  } catch (error) {
    console.error(error);
    usePreviewStartup.setState({ status: 'failed' });
  }
}
