import { expect, type Page } from '@playwright/test';

import { OWNER } from '@test/database';
import type { MemberSeed } from '../dev/samples/seed';
import { pressButton, readSharedText, test } from './support/device';
import { DAD } from './support/familySeeds';
import { listNotifications, tapNotification } from './support/notifications';

const DAD_ID = '7b0f3c52-3a0c-4c53-9d57-5f1f6d0a8a11';
const seeds: MemberSeed[] = [OWNER, { ...DAD, id: DAD_ID }];

async function waitForSingleNotification(page: Page) {
  await expect.poll(() => listNotifications(page)).toHaveLength(1);
  return (await listNotifications(page))[0];
}

async function saveCheckupInOneMonth(page: Page) {
  await pressButton(page, /^Next checkup/);
  await page.getByRole('radio', { name: '1 month' }).click();
  await pressButton(page, 'Save date');
  return waitForSingleNotification(page);
}

test('a nudge set offline opens the member’s daily log when tapped', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds, isOnline: false });
  await pressButton(page, 'Nudge Dad');
  await pressButton(page, 'Set reminder');

  await tapNotification(page, await waitForSingleNotification(page));

  await expect(page).toHaveURL(new RegExp(`/member/${DAD_ID}/log`));
});

test('a nudge can be sent as a message', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds, isOnline: false });
  await pressButton(page, 'Nudge Dad');

  expect(await readSharedText(page, () => pressButton(page, 'Send as a message'))).toContain('Hi Dad');
});

test('a reminder can be set after allowing notifications in the system settings', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds, storage: { 'preview.notificationPermission': 'denied' } });
  await pressButton(page, 'Nudge Dad');
  await pressButton(page, 'Set reminder');

  await pressButton(page, 'Open settings');
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await pressButton(page, 'Set reminder');

  expect(await waitForSingleNotification(page)).toMatchObject({ title: 'Daily log for Dad' });
});

test('a checkup shows on the member’s card once it is due', async ({ openDevice }) => {
  const { page, restartApp } = await openDevice({ seeds, url: `/member/${DAD_ID}`, isOnline: false });
  const { triggerTime } = await saveCheckupInOneMonth(page);

  await page.clock.setSystemTime(triggerTime);
  await restartApp();

  await expect(page.getByText('Checkup due')).toBeVisible();
});

test('deleting all local data cancels the reminders', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds, url: `/member/${DAD_ID}` });
  await saveCheckupInOneMonth(page);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();

  await pressButton(page, 'Delete all local data');
  await pressButton(page, 'Delete everything');

  await expect.poll(() => listNotifications(page)).toEqual([]);
});

test('a tap outside a sheet closes it', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds });
  await pressButton(page, 'Nudge Dad');
  await expect(page.getByRole('button', { name: 'Send as a message' })).toBeInViewport();

  await page.mouse.click(200, 80);

  await expect(page.getByRole('button', { name: 'Nudge Dad' })).toBeVisible();
});
