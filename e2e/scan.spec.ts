import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { OWNER } from '@test/database';
import { pressButton, test } from './support/device';
import {
  buildReportPdf,
  createPdfFile,
  LANDSCAPE_PHOTO,
  MISPRINTED_PDF,
  SAMPLE_PDF,
  SAMPLE_PHOTO,
} from './support/reportFiles';
import { addFiles, EXTRACTION_TIMEOUT_MS, scanFiles, SCAN_OPTIONS, waitForReview } from './support/scan';

test('acceptance check 6: with the camera denied, Scan offers the photo library and a settings link', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ seeds: [OWNER], storage: { 'preview.cameraPermission': 'denied' } });
  await pressButton(page, 'Scan');

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await addFiles(page, SAMPLE_PHOTO, 'Photo library');
  await expect(page.getByRole('button', { name: 'View Page 1' })).toBeVisible();
});

test('a PDF becomes a graded report with its date and its page', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: [OWNER] });
  await pressButton(page, 'Scan');
  await scanFiles(page, SAMPLE_PDF);
  await pressButton(page, 'Allow sending pages');
  await pressButton(page, 'Confirm 24 results');

  await expect(page.getByRole('heading', { name: '14 December 2026' })).toBeVisible();
  await expect(page.getByText('Severe · 1')).toBeVisible();
  await pressButton(page, 'Report options');
  await pressButton(page, /^View pages/);
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
});

test('a photo from the camera is read', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await scanFiles(page, SAMPLE_PHOTO, 'Take photo');
  await waitForReview(page);

  await expect(page.getByRole('button', { name: /^Edit Fasting glucose, 6\.3 mmol\/L, 3\.9 – 6\.1/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm 24 results' })).toBeVisible();
});

test('a report scanned offline is read after reconnecting', async ({ openDevice }) => {
  const { page, setOnline } = await openDevice({ ...SCAN_OPTIONS, isOnline: false });
  await scanFiles(page, SAMPLE_PDF);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();

  await setOnline(true);
  await expect(page.getByRole('button', { name: 'Confirm 24 results' })).toBeVisible();
});

test('a queued report survives a restart', async ({ openDevice }) => {
  const { page, setOnline, restartApp } = await openDevice({ ...SCAN_OPTIONS, isOnline: false });
  await scanFiles(page, SAMPLE_PDF);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();

  await restartApp();
  await pressButton(page, /^New report/);
  await setOnline(true);
  await expect(page.getByRole('button', { name: 'Confirm 24 results' })).toBeVisible();
});

test.describe('bad input', () => {
  for (const [description, byteCount, expectedMessage] of [
    ['an empty file', 0, 'The file is empty'],
    ['an oversized file', 21 * 1024 * 1024, 'larger than 20 MB'],
  ] as const) {
    test(`${description} is refused at once, and the other pages stay`, async ({ openDevice }) => {
      const { page } = await openDevice(SCAN_OPTIONS);
      await addFiles(page, SAMPLE_PDF);
      await addFiles(page, createPdfFile(Buffer.alloc(byteCount)));

      await expect(page.getByText(expectedMessage)).toBeVisible();
      await expect(page.getByText('Pages · 1 file')).toBeVisible();
    });
  }

  test('a truncated photo is refused at once', async ({ openDevice }) => {
    const { page } = await openDevice(SCAN_OPTIONS);
    await addFiles(page, {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: readFileSync(SAMPLE_PHOTO).subarray(0, 100),
    });

    await expect(page.getByText('The file is damaged or incomplete')).toBeVisible();
  });

  test('a truncated PDF is named, and the other pages are read', async ({ openDevice }) => {
    const { page } = await openDevice(SCAN_OPTIONS);
    await addFiles(page, MISPRINTED_PDF);
    await scanFiles(page, createPdfFile(readFileSync(SAMPLE_PDF).subarray(0, 300)));

    await expect(page.getByText('Page 2 (results.pdf) couldn’t be read')).toBeVisible();
    await expect(page.getByText('The file is damaged or incomplete')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Confirm 4 results' })).toBeVisible();
  });

  test('a password-protected PDF fails with that cause, and offers Retry and Enter manually', async ({
    openDevice,
  }) => {
    const { page } = await openDevice(SCAN_OPTIONS);
    await scanFiles(page, buildReportPdf({ password: 'secret' }));

    await expect(page.getByText('The PDF is protected by a password')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Enter manually' })).toBeVisible();
  });

  test('an encrypted PDF that opens without a password is read', async ({ openDevice }) => {
    const { page } = await openDevice(SCAN_OPTIONS);
    await scanFiles(page, buildReportPdf({ password: '' }));

    await expect(page.getByRole('button', { name: 'Confirm 3 results' })).toBeVisible();
  });

  test('an 11-page PDF fails with that cause, and the other pages can be read without it', async ({ openDevice }) => {
    const { page } = await openDevice(SCAN_OPTIONS);
    await addFiles(page, MISPRINTED_PDF);
    await scanFiles(page, buildReportPdf({ pageCount: 11 }));
    await expect(page.getByText('A report can have up to 10 pages')).toBeVisible();

    await pressButton(page, 'Change pages');
    await pressButton(page, 'Remove results.pdf');
    await pressButton(page, 'Remove');
    await pressButton(page, 'Read report');
    await expect(page.getByRole('button', { name: 'Confirm 4 results' })).toBeVisible();
  });

  test('a photo without results fails with that cause', async ({ openDevice }) => {
    const { page } = await openDevice(SCAN_OPTIONS);
    await scanFiles(page, LANDSCAPE_PHOTO);

    await expect(page.getByText('No text was found')).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
  });

  test('an unreadable second page of three is named, and the other two are read', async ({ openDevice }) => {
    const lastPage = buildReportPdf({ rows: ['Ferritin|56||ug/L|15 - 150', 'TSH|2.15||mIU/L|0.40 - 4.00'] });
    const { page } = await openDevice(SCAN_OPTIONS);
    await scanFiles(page, [buildReportPdf(), LANDSCAPE_PHOTO, lastPage]);
    await waitForReview(page);

    await expect(page.getByText('Page 2 couldn’t be read')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Confirm 5 results' })).toBeVisible();
  });
});
