import type { Page } from '@playwright/test';

import type { LocalNotification } from '@/platform/notifications';

/** Returns the notifications that the app has scheduled or shown. */
export function listNotifications(page: Page): Promise<LocalNotification[]> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('preview.notifications') ?? '[]'));
}

export async function tapNotification(page: Page, { url }: LocalNotification) {
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('preview.notificationTap', { detail })), url);
}
