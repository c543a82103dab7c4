import type { Notifications } from '@/platform/notifications';

export const previewNotifications: Notifications = {};
