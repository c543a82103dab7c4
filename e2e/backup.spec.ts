import { expect } from '@playwright/test';

import { toLocalDate } from '@/domain/dates';

import { createSampleFamily } from '../dev/samples/sampleFamily';
import { chooseBackup, exportBackup } from './support/backup';
import { pressButton, test } from './support/device';
import { chooseExistingData } from './support/onboarding';

const OLD_PHONE = { url: '/settings', seeds: createSampleFamily(toLocalDate(new Date())), isOnline: false };

test('restores every exported record on a new phone, from Welcome and offline', async ({ openDevice }) => {
  const text = await exportBackup((await openDevice(OLD_PHONE)).page);
  const { page } = await openDevice({ isOnline: false });

  await chooseExistingData(page, 'Restore a backup');
  await chooseBackup(page, text);
  await pressButton(page, 'Restore');
  await pressButton(page, 'See your family');

  await page.getByRole('tab', { name: 'Settings' }).click();
  expect(JSON.parse(await exportBackup(page)).records).toEqual(JSON.parse(text).records);
});

test('explains a truncated backup and changes nothing', async ({ openDevice }) => {
  const { page } = await openDevice(OLD_PHONE);
  const text = await exportBackup(page);

  await pressButton(page, 'Restore a backup');
  await chooseBackup(page, text.slice(0, -100));

  await expect(page.getByText('This backup is incomplete or damaged')).toBeVisible();
  await pressButton(page, 'Back');
  expect(JSON.parse(await exportBackup(page)).records).toEqual(JSON.parse(text).records);
});
