import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import type { Dependencies } from '@/core/dependencies';

import { preparePreviewData } from './preview-data';

export type PreviewStatus = 'locked' | 'loading' | 'failed' | 'ready';

export const usePreviewStartup = create<{ status: PreviewStatus }>(() => ({ status: 'loading' }));

/** After a reload the previous page can hold the lock briefly. */
const LOCK_NOTICE_DELAY_MS = 500;

/** Only one tab can open the database. The lock is held until this tab closes or reloads. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve) => {
    if (!isSecureContext)
      throw new Error(`origin=${location.origin} is not a secure context; use localhost`);
    const timeoutId = setTimeout(
      () => usePreviewStartup.setState({ status: 'locked' }),
      LOCK_NOTICE_DELAY_MS,
    );
    void navigator.locks.request('regulars-database', () => {
      clearTimeout(timeoutId);
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}

export async function startPreview(dependencies: Dependencies): Promise<void> {
  try {
    await loadAsync({ Inter_400Regular, Inter_600SemiBold });
    await acquireDatabaseLock();
    usePreviewStartup.setState({ status: 'loading' });
    await preparePreviewData(dependencies);
    usePreviewStartup.setState({ status: 'ready' });
  } catch (error) {
    console.error(error);
    usePreviewStartup.setState({ status: 'failed' });
  }
}
