import { expect, type Page } from '@playwright/test';

import type { Credentials } from '@/api/accountStore';

import { pressButton } from './device';
import { receiveSignInCode } from './email';

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  return receiveSignInCode(email, () => pressButton(page, 'Email me a code'));
}

/** Completes the open sign-in screen with the code from the delivered email, and waits for the first sync. */
export async function signIn(page: Page, email: string) {
  const code = await requestCode(page, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
}

export async function signInFromSettings(page: Page, email: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Sign in,/);
  await signIn(page, email);
}

/** Returns the `storage` option of a device that starts signed in. */
export function createSignedInStorage(credentials: Credentials) {
  return { 'keychain.credentials': JSON.stringify(credentials) };
}

export async function createInviteCode(page: Page) {
  await pressButton(page, 'Create invitation');
  return page.getByText(/^\w{5}-\w{5}$/).innerText();
}
