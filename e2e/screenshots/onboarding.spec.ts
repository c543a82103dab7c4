import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { pickDate, pressButton, test } from '../support/device';

test('welcome and onboarding', async ({ openDevice }) => {
  const { page } = await openDevice();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Sign in or restore a backup');
  await captureScreen(page, 'onboarding-disclaimer');

  await pressButton(page, 'Accept and continue');
  await captureScreen(page, 'onboarding-existing-data');

  await pressButton(page, 'Start with a new profile');
  await pressButton(page, 'Create my profile');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen(page, 'onboarding-profile-invalid');

  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await pressButton(page, /^Birth date/);
  await pickDate(page, '1988-05-14');
  await page.getByRole('radio', { name: 'Female' }).click();
  await captureScreen(page, 'onboarding-profile');

  await pressButton(page, 'Back');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'discard-changes');
});
