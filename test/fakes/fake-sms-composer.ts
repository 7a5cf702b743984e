import type { SmsComposer, SmsResult } from '@/core/device/sms-composer';

export type PlatformName = 'ios' | 'android';

/** What happens in one composer. `fail` rejects, as Android does without a default SMS app. */
type ComposerAction = 'send' | 'cancel' | 'fail';

export interface FakeSmsComposer extends SmsComposer {
  /** Every draft that opened, whether or not the user sent it. */
  messages: { phones: string[]; text: string }[];
  setAvailable(isAvailable: boolean): void;
  /** Queues the action for one composer; the default is `send`. A promise keeps it open. */
  queueAction(action: ComposerAction | Promise<ComposerAction>): void;
}

const RESULTS: Record<PlatformName, Record<'send' | 'cancel', SmsResult>> = {
  ios: { send: 'sent', cancel: 'cancelled' },
  android: { send: 'unknown', cancel: 'unknown' },
};

export function createFakeSmsComposer(platform: PlatformName): FakeSmsComposer {
  const messages: FakeSmsComposer['messages'] = [];
  const queuedActions: (ComposerAction | Promise<ComposerAction>)[] = [];
  let isAvailable = true;
  let isOpen = false;

  return {
    messages,
    isAvailable: async () => isAvailable,
    async composeMessage(phones, text) {
      if (!isAvailable) throw new Error('composeMessage called with isAvailable=false');
      if (isOpen) throw new Error('composeMessage called while an earlier call is pending');
      const queuedAction = queuedActions.shift() ?? 'send';
      if (queuedAction !== 'fail') messages.push({ phones, text });

      isOpen = true;
      const action = await queuedAction;
      isOpen = false;
      if (action === 'fail') throw new Error('composeMessage failed: action=fail');
      return RESULTS[platform][action];
    },
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    queueAction(action) {
      queuedActions.push(action);
    },
  };
}
