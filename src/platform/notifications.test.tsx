import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const library = jest.mocked(ExpoNotifications);
const notification = { id: 'id', title: 'Title', body: 'Body', url: '/member/1/log' };

beforeEach(() => jest.clearAllMocks());

test('creates a channel before requesting permission on Android only', async () => {
  await expoNotifications.requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('reports no permission when notifications are switched off for the app', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });

  expect(await expoNotifications.hasPermission()).toBe(false);
});

test.each([
  [1_800_000_000_000, { channelId: 'reminders', type: 'date', date: 1_800_000_000_000 }],
  [null, { channelId: 'reminders' }],
])('maps triggerTime=%s to a trigger', async (triggerTime, expectedTrigger) => {
  await expoNotifications.scheduleNotification({ ...notification, triggerTime });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'id', trigger: expectedTrigger }),
  );
});

test('consumes the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { url: notification.url } } } },
  });
  const listener = jest.fn();

  expoNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(notification.url);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
