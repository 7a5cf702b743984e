import type { Toast } from '@/core/device/toast';

export interface FakeToast extends Toast {
  messages: string[];
}

export function createFakeToast(): FakeToast {
  const messages: string[] = [];
  return {
    messages,
    show(message) {
      messages.push(message);
    },
  };
}
