import { expect, type Page } from '@playwright/test';

import { pickDate, pressButton } from './device';

/** Goes from the welcome screen to Family Overview. */
export async function completeOnboarding(page: Page, { name = 'Maya', birthDate = '1988-05-14', sex = 'Female' } = {}) {
  await pressButton(page, 'Get started');
  await pressButton(page, 'Accept and continue');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, /^Birth date/);
  await pickDate(page, birthDate);
  await page.getByRole('radio', { name: sex, exact: true }).click();
  await pressButton(page, 'Create my profile');
  await expect(page.getByRole('tab', { name: 'Family' })).toBeVisible();
}

/** Goes from the welcome screen to the sign-in or restore screen. */
export async function chooseExistingData(page: Page, source: 'Sign in' | 'Restore a backup') {
  await pressButton(page, 'Sign in or restore a backup');
  await pressButton(page, 'Accept and continue');
  await pressButton(page, new RegExp(`^${source},`));
}
