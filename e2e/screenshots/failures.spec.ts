import { expect, type Page } from '@playwright/test';

import { OWNER } from '@test/database';

import { captureScreen, captureWhenVisible } from '../support/capture';
import { pressButton, test } from '../support/device';

function setQueryFault(page: Page, fault: 'pending' | 'error') {
  return page.evaluate((value) => localStorage.setItem('preview.queryFault', value), fault);
}

test('database failure', async ({ openDevice }) => {
  const { page } = await openDevice({ storage: { 'preview.databaseFailure': 'true' } });
  await captureWhenVisible(page, 'database-failure', 'Labkin can’t open your data');
});

test('error boundary', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: [OWNER], storage: { 'preview.queryFault': 'error' } });
  await captureWhenVisible(page, 'error-boundary', 'Something went wrong');
});

test('a failed query and its retry', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: [OWNER] });
  await expect(page.getByText('Who else do you look after?')).toBeVisible();
  await setQueryFault(page, 'error');
  await pressButton(page, /^Maya,/);
  await captureWhenVisible(page, 'query-error', 'This couldn’t be loaded');

  await setQueryFault(page, 'pending');
  await pressButton(page, 'Try again');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'query-loading');
});
