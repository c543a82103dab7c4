import { getTableName } from 'drizzle-orm';

import { toLocalDate } from '@/domain/dates';
import { planNotifications } from '@/domain/reminders/notificationPlan';
import type { Notifications } from '@/platform/notifications';

import type { Database } from './database';
import { loadPlanInput } from './repositories/reminders';
import { dailyLogs, members } from './schema/records';
import { reminders } from './schema/reminders';

// iOS rejects a trigger that is no longer in the future when the call arrives.
const MIN_LEAD_TIME_MS = 2000;

export const NOTIFICATION_SOURCE_TABLES = [members, dailyLogs, reminders].map(getTableName);

/** Makes the system's scheduled notifications match those that the database implies. Calls must not overlap. */
export async function reconcileNotifications(
  database: Database,
  notifications: Notifications,
  getTime: () => number,
  { reschedulesAll = false } = {},
): Promise<void> {
  const today = toLocalDate(new Date(getTime()));
  const planned = planNotifications(await database.read((session) => loadPlanInput(session, today)), today);
  const plannedIds = new Set(planned.map(({ id }) => id));
  const scheduledTitles = new Map((await notifications.listScheduled()).map(({ id, title }) => [id, title]));

  // The plan includes earlier times of today, so a notification that Android is delivering late is not cancelled.
  for (const id of scheduledTitles.keys()) {
    if (!plannedIds.has(id)) await notifications.cancelNotification(id);
  }

  if (!(await notifications.hasPermission())) return;
  for (const notification of planned) {
    const isUpToDate = !reschedulesAll && scheduledTitles.get(notification.id) === notification.title;
    if (!isUpToDate && notification.triggerTime >= getTime() + MIN_LEAD_TIME_MS) {
      await notifications.scheduleNotification(notification);
    }
  }
}
