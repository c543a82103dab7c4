import { expect, type Page } from '@playwright/test';

import { OWNER } from '@test/database';
import { chooseFiles, pickDate, pressButton } from './device';

type Files = Parameters<typeof chooseFiles>[1];

/** As long as the app waits for an extraction. */
export const EXTRACTION_TIMEOUT_MS = 180_000;

/** Opens Scan for a single member who has agreed to uploads. */
export const SCAN_OPTIONS = { url: '/scan', seeds: [OWNER], preferences: { hasUploadConsent: true } };

export async function addFiles(page: Page, files: Files, source = 'PDF or file') {
  await chooseFiles(page, files, () => pressButton(page, source));
  await expect(page.getByText('Adding pages…')).toBeHidden();
}

export async function scanFiles(page: Page, files: Files, source?: string) {
  await addFiles(page, files, source);
  await pressButton(page, 'Read report');
}

export async function waitForReview(page: Page) {
  await expect(page.getByRole('heading', { name: 'Review results' })).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
}

export async function chooseReportDate(page: Page, date: string) {
  await pressButton(page, /^Report date/);
  await pickDate(page, date);
}

/** Types into the open row sheet. The keys of `texts` are field labels. */
export async function fillRowFields(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('dialog').getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function addResult(page: Page, texts: Record<string, string>) {
  await pressButton(page, 'Add a result');
  await fillRowFields(page, texts);
  await pressButton(page, 'Done');
}
