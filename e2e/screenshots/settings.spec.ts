import { expect } from '@playwright/test';

import { OWNER } from '@test/database';
import type { MemberSeed } from '../../dev/samples/seed';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/device';

const seeds: MemberSeed[] = [OWNER];

test('settings', async ({ openDevice }) => {
  const { page } = await openDevice({
    seeds,
    url: '/settings',
    storage: { 'preview.deviceAuthentication': 'unavailable' },
  });
  await expect(page.getByText('Your profile and goals')).toBeVisible();
  await captureScreen(page, 'settings', { height: 1600 });

  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByText(/^First set a passcode/)).toBeVisible();
  await captureScreen(page, 'settings-no-passcode');

  await pressButton(page, 'Delete all local data');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'settings-delete-local-data');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Units/);
  await captureScreen(page, 'settings-units');
  await pressButton(page, 'Back');

  await pressButton(page, 'Medical disclaimer');
  await captureScreen(page, 'settings-disclaimer');
  await pressButton(page, 'Back');

  await pressButton(page, 'Your privacy');
  await captureScreen(page, 'settings-privacy', { height: 1340 });
  await pressButton(page, 'Back');

  await pressButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Purple' }).click();
  await captureScreen(page, 'settings-appearance');
});

test('app lock', async ({ openDevice }) => {
  const { page } = await openDevice({
    seeds,
    preferences: { isAppLockEnabled: true },
    storage: { 'preview.deviceAuthentication': 'rejected' },
  });
  await expect(page.getByText('Labkin is locked')).toBeVisible();
  await captureScreen(page, 'app-lock');
});
