import { expect } from '@playwright/test';

import { OWNER } from '@test/database';
import type { MemberSeed } from '../../dev/samples/seed';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/device';
import { DAD } from '../support/familySeeds';
import { buildReportPdf, createPdfFile, MISPRINTED_PDF, SAMPLE_PDF, SAMPLE_PHOTO } from '../support/reportFiles';
import { addFiles, SCAN_OPTIONS, scanFiles } from '../support/scan';

const LONG_NAME = 'Grandmother Wilhelmina Featherstonehaugh';

const FAMILY: MemberSeed[] = [
  OWNER,
  DAD,
  { name: LONG_NAME, birthDate: '1938-08-21', sex: 'f', relation: 'other', color: 'purple' },
];

test('choosing pages and waiting for a connection', async ({ openDevice }) => {
  const { page, setOnline } = await openDevice({ seeds: FAMILY, storage: { 'preview.cameraPermission': 'denied' } });
  await pressButton(page, 'Scan');
  await pressButton(page, 'Photo library');
  await captureScreen(page, 'scan-camera-denied');

  await pressButton(page, 'Open settings');
  await page.getByRole('radio', { name: 'Dad' }).click();
  await captureScreen(page, 'scan-empty');

  await page.getByRole('radio', { name: LONG_NAME }).click();
  await addFiles(page, [SAMPLE_PHOTO, SAMPLE_PHOTO, SAMPLE_PDF]);
  await captureScreen(page, 'scan-pages', { height: 1080 });

  await addFiles(page, createPdfFile(Buffer.alloc(0)));
  await setOnline(false);
  await captureScreen(page, 'scan-rejected-file');

  await pressButton(page, 'Read report');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'scan-consent');

  await pressButton(page, 'Allow sending pages');
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'extraction-offline');

  await pressButton(page, 'Back');
  await pressButton(page, 'Scan');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await expect(page.getByText('Not finished yet')).toBeVisible();
  await captureScreen(page, 'scan-unfinished', { height: 960 });
});

test('reading, retrying and failing', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  // A handler that never answers keeps the request in flight.
  await page.route('**/ai/extract', () => undefined);
  await scanFiles(page, [SAMPLE_PHOTO, SAMPLE_PHOTO, SAMPLE_PHOTO]);
  await expect(page.getByText('Sending and reading')).toBeVisible();
  await captureScreen(page, 'extraction-reading');

  await page.route('**/ai/extract', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Trying again')).toBeVisible();
  await captureScreen(page, 'extraction-retrying');

  await expect(page.getByText('Report not read')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'extraction-unreachable');

  await pressButton(page, 'Discard report');
  await captureScreen(page, 'scan-discard');
});

test('a file that cannot be read', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await scanFiles(page, buildReportPdf({ password: 'secret' }));
  await expect(page.getByText('Report not read')).toBeVisible();
  await captureScreen(page, 'extraction-failed');
});

test('a second report waits for the first', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await page.route('**/ai/extract', () => undefined);
  await scanFiles(page, SAMPLE_PDF);
  await expect(page.getByText('Sending and reading')).toBeVisible();
  await page.goto('/scan');
  await scanFiles(page, MISPRINTED_PDF);
  await expect(page.getByText('Waiting for its turn')).toBeVisible();
  await captureScreen(page, 'extraction-queued');
});
