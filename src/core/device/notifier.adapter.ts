import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from './clock';
import {
  isSchedulable,
  type NotificationPermission,
  type NotificationTapListener,
  type Notifier,
} from './notifier';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** Android needs the channel before it prompts for permission. Repeating the call has no effect. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` with `canAskAgain` both before the first prompt and after one refusal.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return status === 'undetermined' || (canAskAgain && !wasRequested) ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

function subscribeToTaps(listener: NotificationTapListener): () => void {
  let lastTapKey: string | null = null;

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The launch tap can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener(notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(clock: Clock): Notifier {
  // Without a handler a notification is hidden while the app is in the foreground. On Android
  // `shouldPlaySound: false` would also hide the banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, fireAt, title, body) {
      await createChannel();
      if (!isSchedulable(fireAt, clock.getNow())) return null;
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        // A trigger with `channelId` and no `type` passes validation and fires immediately.
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    getPermission,
    requestPermission,
    subscribeToTaps,
  };
}
