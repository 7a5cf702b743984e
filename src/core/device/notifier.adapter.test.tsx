import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { Platform } from 'react-native';

import { createFakeClock } from '../../../test/fakes/fake-clock';
import type { Notifier } from './notifier';
import { createDeviceNotifier } from './notifier.adapter';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const FIRE_AT = new Date('2027-01-12T13:30:00Z');

function mockPermission(status: string, canAskAgain: boolean) {
  library.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
  } as Notifications.NotificationPermissionsStatus);
}

function createResponse(identifier: string, date: number) {
  return { notification: { date, request: { identifier } } } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

let notifier: Notifier;

beforeEach(async () => {
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mockFunction) => (mockFunction as jest.Mock).mockReset());
  await AsyncStorage.clear();
  notifier = createDeviceNotifier(createFakeClock());
});

describe('scheduling', () => {
  it('passes a trigger that the library parses as a date on the reminders channel', async () => {
    await notifier.schedule('note-1', FIRE_AT, 'Buy foils', '13:45');

    const trigger = library.scheduleNotificationAsync.mock.lastCall?.[0].trigger ?? null;
    expect(parseTrigger(trigger)).toEqual({
      type: 'date',
      timestamp: FIRE_AT.getTime(),
      channelId: 'reminders',
    });
  });

  it('schedules the content under the given id', async () => {
    await notifier.schedule('note-1', FIRE_AT, 'Buy foils', '13:45');

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      identifier: 'note-1',
      content: { title: 'Buy foils', body: '13:45', sound: true },
    });
  });

  it.each(['2027-01-12T11:00:00Z', '2027-01-12T11:30:01.999Z'])(
    'skips %s at 11:30',
    async (instant) => {
      expect(await notifier.schedule('note-1', new Date(instant), 'Buy foils', '')).toBeNull();
      expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
    },
  );

  it('cancels by id', async () => {
    await notifier.cancel('note-1');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('note-1');
  });

  it('lists the ids of the pending requests', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'note-1' } as Notifications.NotificationRequest,
    ]);

    expect(await notifier.listScheduledIds()).toEqual(['note-1']);
  });

  it('shows a banner with sound while the app is in the foreground', async () => {
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(
      await handler?.handleNotification(createResponse('note-1', 1).notification),
    ).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe('permission', () => {
  it.each([
    { status: 'granted', canAskAgain: true, expectedPermission: 'granted' },
    { status: 'undetermined', canAskAgain: true, expectedPermission: 'undetermined' },
    { status: 'denied', canAskAgain: true, expectedPermission: 'undetermined' },
    { status: 'denied', canAskAgain: false, expectedPermission: 'denied' },
  ])(
    'is $expectedPermission before any request for status=$status, canAskAgain=$canAskAgain',
    async ({ status, canAskAgain, expectedPermission }) => {
      mockPermission(status, canAskAgain);

      expect(await notifier.getPermission()).toBe(expectedPermission);
    },
  );

  it('is denied after one refusal although the system can ask again', async () => {
    mockPermission('denied', true);

    await notifier.requestPermission();

    expect(await notifier.getPermission()).toBe('denied');
  });

  it('is requested after a high-importance channel exists, on Android only', async () => {
    mockPermission('granted', true);
    library.requestPermissionsAsync.mockRejectedValue(new Error('prompt reached'));

    await expect(notifier.requestPermission()).rejects.toThrow('prompt reached');

    const channelCall = [
      'reminders',
      { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH },
    ];
    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [channelCall], ios: [] }),
    );
  });
});

describe('subscribeToTaps', () => {
  it('reports the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('note-1', 1));
    const listener = jest.fn();

    notifier.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['note-1']]);
  });

  it('clears a reported tap, so that a later subscriber does not receive it', () => {
    notifier.subscribeToTaps(jest.fn());

    emitResponse(createResponse('note-1', 1));

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a launch tap once when it also arrives as an event', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse('note-1', 1));
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);

    emitResponse(createResponse('note-1', 1));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a later notification with the same id', () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);

    emitResponse(createResponse('note-1', 1));
    emitResponse(createResponse('note-1', 2));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('removes the listener on unsubscribe', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = notifier.subscribeToTaps(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
