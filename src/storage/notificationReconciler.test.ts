import { deriveDailyLogId } from '@/domain/ids';
import { createTestDatabase, OWNER } from '@test/database';
import { createFakeNotifications } from '@test/fakes/notifications';

import { reconcileNotifications } from './notificationReconciler';
import { deleteRecords, saveRecords, updateRecord } from './records/changes';
import { saveSingleReminder } from './repositories/reminders';

const TODAY = '2027-01-09';
const MEMBER_ID = '7b0f3c52-3a0c-4c53-9d57-5f1f6d0a8a11';
const REMINDER = { memberId: MEMBER_ID, kind: 'log', date: TODAY, time: '20:00' } as const;

async function createDevice() {
  const database = await createTestDatabase([{ ...OWNER, id: MEMBER_ID }]);
  await database.write((transaction) => saveSingleReminder(transaction, REMINDER));
  const notifications = createFakeNotifications();
  async function reconcileAt(time: string, options?) {
    await reconcileNotifications(database, notifications, () => new Date(`${TODAY}T${time}`).getTime(), options);
    return notifications.listScheduled();
  }
  return { database, notifications, reconcileAt };
}

/** Schedules the reminder, applies `mutation`, and returns what is scheduled afterwards. */
async function reconcileAfter(mutation) {
  const { database, reconcileAt } = await createDevice();
  await reconcileAt('12:00');
  await database.write(mutation);
  return reconcileAt('12:01');
}

test('schedules an unchanged reminder once', async () => {
  const { notifications, reconcileAt } = await createDevice();

  await reconcileAt('12:00');
  await reconcileAt('12:01');

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('schedules an unchanged reminder again with reschedulesAll', async () => {
  const { notifications, reconcileAt } = await createDevice();

  await reconcileAt('12:00');
  await reconcileAt('12:01', { reschedulesAll: true });

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(2);
});

test('does not schedule a time that has passed', async () => {
  const { reconcileAt } = await createDevice();

  expect(await reconcileAt('20:01')).toEqual([]);
});

test('keeps a due notification that the system has not delivered yet', async () => {
  const { reconcileAt } = await createDevice();
  await reconcileAt('12:00');

  expect(await reconcileAt('20:05')).toHaveLength(1);
});

test('schedules nothing without permission', async () => {
  const { notifications, reconcileAt } = await createDevice();
  notifications.isPermissionGranted = false;

  expect(await reconcileAt('12:00')).toEqual([]);
});

test('cancels the notifications of a deleted member', async () => {
  expect(await reconcileAfter((transaction) => deleteRecords(transaction, 'member', [MEMBER_ID]))).toEqual([]);
});

test('cancels a log reminder once the day is logged', async () => {
  const log = { memberId: MEMBER_ID, date: TODAY, sleepHours: 7, waterMl: null, steps: null, weightKg: null };
  const id = deriveDailyLogId(MEMBER_ID, TODAY);

  expect(await reconcileAfter((transaction) => saveRecords(transaction, 'dailyLog', [{ ...log, id }]))).toEqual([]);
});

test('updates the title after the member is renamed', async () => {
  const scheduled = await reconcileAfter((transaction) =>
    updateRecord(transaction, 'member', MEMBER_ID, { name: 'May' }),
  );

  expect(scheduled).toMatchObject([{ title: 'Daily log for May' }]);
});

test('replaces a reminder with a newer one of the same kind', async () => {
  const scheduled = await reconcileAfter((transaction) =>
    saveSingleReminder(transaction, { ...REMINDER, time: '21:00' }),
  );

  expect(scheduled).toMatchObject([{ triggerTime: new Date(`${TODAY}T21:00`).getTime() }]);
});
