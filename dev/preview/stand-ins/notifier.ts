import { create } from 'zustand';

import type { Clock } from '@/core/device/clock';
import {
  isSchedulable,
  type NotificationPermission,
  type NotificationTapListener,
  type Notifier,
} from '@/core/device/notifier';

import { usePreviewOptions } from '../preview-options.store';

interface PreviewNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

const POLL_INTERVAL_MS = 1000;
const MAX_BANNER_COUNT = 3;

/** Newest first. The preview has no notification centre, so a banner stays until it is dismissed. */
export const useBanners = create<{ banners: PreviewNotification[] }>(() => ({ banners: [] }));

const tapListeners = new Set<NotificationTapListener>();

export function dismissBanner(id: string): void {
  useBanners.setState(({ banners }) => ({ banners: banners.filter((banner) => banner.id !== id) }));
}

export function tapBanner(id: string): void {
  dismissBanner(id);
  tapListeners.forEach((listener) => listener(id));
}

function getPermission(): NotificationPermission {
  return usePreviewOptions.getState().notifications;
}

function showBanner(notification: PreviewNotification): void {
  dismissBanner(notification.id);
  useBanners.setState(({ banners }) => ({
    banners: [notification, ...banners].slice(0, MAX_BANNER_COUNT),
  }));
}

export function createPreviewNotifier(clock: Clock): Notifier {
  const pendingById = new Map<string, PreviewNotification>();

  // Polls because setTimeout overflows above 24 days and pauses while the computer sleeps.
  setInterval(() => {
    for (const notification of pendingById.values()) {
      if (notification.fireAt > clock.getNow()) continue;
      pendingById.delete(notification.id);
      if (getPermission() === 'granted') showBanner(notification);
    }
  }, POLL_INTERVAL_MS);

  return {
    async schedule(id, fireAt, title, body) {
      if (!isSchedulable(fireAt, clock.getNow())) return null;
      pendingById.set(id, { id, fireAt, title, body });
      return id;
    },
    async cancel(id) {
      pendingById.delete(id);
    },
    listScheduledIds: async () => [...pendingById.keys()],
    getPermission: async () => getPermission(),
    requestPermission: async () => getPermission(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
  };
}
