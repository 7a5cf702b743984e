import { create } from 'zustand';

import type { Toast } from '@/core/device/toast';

const TOAST_DURATION_MS = 3500;

export const useToastMessage = create<{ message: string | null }>(() => ({ message: null }));

let timeoutId: ReturnType<typeof setTimeout> | undefined;

export const previewToast: Toast = {
  show(message) {
    clearTimeout(timeoutId);
    useToastMessage.setState({ message });
    timeoutId = setTimeout(() => useToastMessage.setState({ message: null }), TOAST_DURATION_MS);
  },
};
