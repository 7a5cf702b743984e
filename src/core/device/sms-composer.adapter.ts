import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsComposer } from './sms-composer';

export function createDeviceSmsComposer(): SmsComposer {
  let isOpen = false;

  return {
    isAvailable: isAvailableAsync,
    async composeMessage(phones, text) {
      // On Android a second call replaces the promise of the first, which then never settles.
      if (isOpen) throw new Error('composeMessage called while an earlier call is pending');
      isOpen = true;
      try {
        const { result } = await sendSMSAsync(phones, text);
        return result;
      } finally {
        isOpen = false;
      }
    },
  };
}
