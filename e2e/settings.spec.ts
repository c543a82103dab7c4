import { expect } from '@playwright/test';

import { OWNER } from '@test/database';
import type { MemberSeed } from '../dev/samples/seed';
import { pressButton, test } from './support/device';
import { completeOnboarding } from './support/onboarding';

const seeds: MemberSeed[] = [OWNER];

test('a preference survives a restart', async ({ openDevice }) => {
  const { page, restartApp } = await openDevice({ seeds, url: '/settings/appearance' });
  await page.getByRole('radio', { name: 'Purple' }).click();

  await restartApp();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByRole('button', { name: 'Appearance, System · Purple' })).toBeVisible();
});

test('a new owner can start after all local data is deleted', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds, url: '/settings', isOnline: false });
  await pressButton(page, 'Delete all local data');
  await pressButton(page, 'Delete everything');

  await completeOnboarding(page, { name: 'Noor' });

  await expect(page.getByText('Noor', { exact: true })).toBeVisible();
  await expect(page.getByText('Maya')).toHaveCount(0);
});

test('the app lock covers a deep link until authentication succeeds', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds, url: '/settings' });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await page.evaluate(() => localStorage.setItem('preview.deviceAuthentication', 'rejected'));

  await page.goto('/settings/units');
  await expect(page.getByRole('heading')).toHaveText(['Labkin is locked']);

  await page.evaluate(() => localStorage.removeItem('preview.deviceAuthentication'));
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('heading', { name: 'Units' })).toBeVisible();
});
