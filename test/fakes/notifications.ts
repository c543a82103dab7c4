import type { LocalNotification } from '@/platform/notifications';

export function createFakeNotifications() {
  const tapListeners = new Set<(url: string) => void>();
  const fake = {
    isPermissionGranted: true,
    scheduledById: new Map<string, LocalNotification>(),
    /** The notifications that were shown at once. */
    delivered: [] as LocalNotification[],
    tapNotification: (url: string) => tapListeners.forEach((listener) => listener(url)),

    hasPermission: async () => fake.isPermissionGranted,
    requestPermission: jest.fn(async () => fake.isPermissionGranted),
    openSettings: jest.fn(async () => {}),
    listScheduled: async () => [...fake.scheduledById.values()],
    scheduleNotification: jest.fn(async (notification: LocalNotification) => {
      if (notification.triggerTime === null) fake.delivered.push(notification);
      else fake.scheduledById.set(notification.id, notification);
    }),
    async cancelNotification(id: string) {
      fake.scheduledById.delete(id);
    },
    async clearAll() {
      fake.scheduledById.clear();
      fake.delivered = [];
    },
    subscribeToTaps(listener: (url: string) => void) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return fake;
}
