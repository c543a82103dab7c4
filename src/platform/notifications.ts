export interface Notifications {}

export const expoNotifications: Notifications = {};
