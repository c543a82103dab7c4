import { expect } from '@playwright/test';

import { OWNER } from '@test/database';
import type { MemberSeed } from '../../dev/samples/seed';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/device';
import { DAD } from '../support/familySeeds';

const DAD_ID = '7b0f3c52-3a0c-4c53-9d57-5f1f6d0a8a11';
const seeds: MemberSeed[] = [
  OWNER,
  { ...DAD, id: DAD_ID, nextCheckupDate: '2026-12-01' },
  {
    name: 'Maria Guadalupe Fernández de la Fuente',
    birthDate: '1960-02-11',
    sex: 'f',
    relation: 'parent',
    color: 'pink',
  },
];
const storage = { 'preview.notificationPermission': 'denied' };

test('nudges and reminders', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds, storage });
  await pressButton(page, 'Nudge Dad');
  await expect(page.getByRole('button', { name: 'Set reminder' })).toBeInViewport();
  await captureScreen(page, 'nudge');

  await pressButton(page, 'Set reminder');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'nudge-permission-denied');

  await pressButton(page, 'Open settings');
  await pressButton(page, 'Set reminder');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Reminders/);
  await expect(page.getByText('Daily log for Dad')).toBeVisible();
  await captureScreen(page, 'reminders-daily-off');

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(page.getByRole('switch', { name: 'Dad' })).toBeVisible();
  await captureScreen(page, 'reminders-daily-on');
});

test('next checkup', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds, storage, url: `/member/${DAD_ID}` });
  await pressButton(page, /^Next checkup/);
  await expect(page.getByRole('button', { name: 'Mark as done' })).toBeInViewport();
  await captureScreen(page, 'checkup-overdue');

  await page.getByRole('radio', { name: '3 months' }).click();
  await pressButton(page, 'Save date');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'checkup-permission-denied');

  await pressButton(page, 'Remove date');
  await pressButton(page, 'Next checkup, Set a date');
  await expect(page.getByRole('button', { name: 'Save date' })).toBeInViewport();
  await captureScreen(page, 'checkup-empty');
});
