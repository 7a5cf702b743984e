import { Mutex, tryAcquire } from 'async-mutex';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsComposer } from './sms-composer';

export function createDeviceSmsComposer(): SmsComposer {
  // On Android a second call replaces the promise of the first, which then never settles.
  const mutex = tryAcquire(
    new Mutex(),
    new Error('composeMessage called while an earlier call is pending'),
  );

  return {
    isAvailable: isAvailableAsync,
    async composeMessage(phones, text) {
      const { result } = await mutex.runExclusive(() => sendSMSAsync(phones, text));
      return result;
    },
  };
}
