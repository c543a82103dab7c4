import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
  /** A future timestamp, or null to show the notification at once. */
  triggerTime: number | null;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the platform still allows it, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  listScheduled(): Promise<Pick<LocalNotification, 'id' | 'title'>[]>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /** Reports the `url` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}

// Without a handler, a notification that arrives while the app is open is not shown.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and nudges',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

// On Android 13 and later, `granted` ignores the app's notification switch and `status` does not.
function isGranted({ status }: ExpoNotifications.NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

export const expoNotifications: Notifications = {
  hasPermission: async () => isGranted(await ExpoNotifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    return isGranted(await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },
  openSettings: () => Linking.openSettings(),
  async listScheduled() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({ id: identifier, title: content.title ?? '' }));
  },
  async scheduleNotification({ id, title, body, url, triggerTime }) {
    // Before Android 13 permission is granted without a request, so the channel may not exist yet.
    await createChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { url } },
      trigger:
        triggerTime === null
          ? { channelId: CHANNEL_ID }
          : { channelId: CHANNEL_ID, type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: triggerTime },
    });
  },
  cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  async clearAll() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },
  subscribeToTaps(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(url);
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
