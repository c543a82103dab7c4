import type { LocalNotification, Notifications } from '@/platform/notifications';

const SCHEDULE_KEY = 'preview.notifications';
const PERMISSION_KEY = 'preview.notificationPermission';
const TAP_EVENT = 'preview.notificationTap';

function readSchedule(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]') as LocalNotification[];
}

function replaceInSchedule(id: string, replacements: LocalNotification[]): void {
  const others = readSchedule().filter((notification) => notification.id !== id);
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify([...others, ...replacements]));
}

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(PERMISSION_KEY) !== 'denied';
}

/**
 * Records notifications in `preview.notifications` and shows none. Set `preview.notificationPermission` to `denied`
 * to refuse permission until settings are opened. A `preview.notificationTap` event with a route as its detail is a tap.
 */
export const previewNotifications: Notifications = {
  hasPermission,
  requestPermission: hasPermission,
  async openSettings() {
    localStorage.removeItem(PERMISSION_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },
  listScheduled: async () => readSchedule().filter(({ triggerTime }) => triggerTime !== null),
  scheduleNotification: async (notification) => replaceInSchedule(notification.id, [notification]),
  cancelNotification: async (id) => replaceInSchedule(id, []),
  clearAll: async () => localStorage.removeItem(SCHEDULE_KEY),
  subscribeToTaps(listener) {
    const handleEvent = (event: Event): void => listener((event as CustomEvent<string>).detail);
    addEventListener(TAP_EVENT, handleEvent);
    return () => removeEventListener(TAP_EVENT, handleEvent);
  },
};
