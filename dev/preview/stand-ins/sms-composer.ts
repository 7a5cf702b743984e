import { create } from 'zustand';

import type { SmsComposer, SmsResult } from '@/core/device/sms-composer';

import { usePreviewOptions } from '../preview-options.store';

interface SmsDraft {
  phones: string[];
  text: string;
  closeComposer: (result: SmsResult) => void;
}

export const useSmsDraft = create<{ draft: SmsDraft | null }>(() => ({ draft: null }));

export const previewSmsComposer: SmsComposer = {
  isAvailable: async () => usePreviewOptions.getState().sms !== 'unavailable',
  async composeMessage(phones, text) {
    const { sms } = usePreviewOptions.getState();
    if (sms === 'unavailable') throw new Error('composeMessage called with sms=unavailable');
    if (useSmsDraft.getState().draft)
      throw new Error('composeMessage called while a draft is open');

    const result = await new Promise<SmsResult>((closeComposer) => {
      useSmsDraft.setState({ draft: { phones, text, closeComposer } });
    });
    useSmsDraft.setState({ draft: null });
    return sms === 'android' ? 'unknown' : result;
  },
};
