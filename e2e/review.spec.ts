import { expect, type Page } from '@playwright/test';

import { OWNER } from '@test/database';
import { pressButton, test, type Device } from './support/device';
import { DAD } from './support/familySeeds';
import { buildReportPdf, MISPRINTED_PDF } from './support/reportFiles';
import { addResult, chooseReportDate, fillRowFields, scanFiles, SCAN_OPTIONS, waitForReview } from './support/scan';

/** Waits until Family Overview, under the open screens, lists the stored draft; then restarts and opens that draft. */
async function resumeAfterRestart({ page, restartApp }: Device, draftName: RegExp) {
  await expect(page.getByRole('button', { name: draftName, includeHidden: true })).toBeAttached();
  await restartApp();
  await pressButton(page, draftName);
}

async function saveTypedGlucose(page: Page, value: string) {
  await pressButton(page, 'Enter manually');
  await addResult(page, { Name: 'Glucose', Value: value, Low: '3.9', High: '6.1' });
  await chooseReportDate(page, '2025-12-14');
  await pressButton(page, 'Confirm 1 result');
}

test('acceptance check 4: glucose 7.0 on 3.9–6.1 is severe and shows the see-a-doctor banner', async ({
  openDevice,
}) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await saveTypedGlucose(page, '7.0');

  await expect(page.getByText('Severe · 1')).toBeVisible();
  await expect(page.getByText('See a doctor promptly')).toBeVisible();
});

test('acceptance check 5: 6.2 on 3.9–6.1 is mild', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await saveTypedGlucose(page, '6.2');

  await expect(page.getByText('Mild · 1')).toBeVisible();
});

test('acceptance check 12: a misread value is saved as edited, with the grade of the edited value', async ({
  openDevice,
}) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await scanFiles(page, MISPRINTED_PDF);
  const valueField = page.getByRole('textbox', { name: 'Value of Potassium' });
  await expect(valueField).toHaveValue('42');

  await valueField.fill('5.2');
  await pressButton(page, 'Confirm 4 results');
  await expect(page.getByText('Mild · 1')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Potassium.*5\.2/ })).toBeVisible();
  await expect(page.getByText('Severe · 1')).toBeHidden();
});

test('a correction survives a restart', async ({ openDevice }) => {
  const device = await openDevice({ ...SCAN_OPTIONS, url: '/' });
  const { page } = device;
  await pressButton(page, 'Scan');
  await scanFiles(page, MISPRINTED_PDF);
  await page.getByRole('textbox', { name: 'Value of Potassium' }).fill('4,3');
  await chooseReportDate(page, '2025-05-05');

  await resumeAfterRestart(device, /^5 May 2025, Ready to review/);
  await expect(page.getByRole('textbox', { name: 'Value of Potassium' })).toHaveValue('4,3');
});

test('an edit of a saved report survives a restart, and regrades the report when it is saved', async ({
  openDevice,
}) => {
  const device = await openDevice({ ...SCAN_OPTIONS, url: '/' });
  const { page } = device;
  await pressButton(page, 'Scan');
  await scanFiles(page, buildReportPdf());
  await pressButton(page, 'Confirm 3 results');
  await expect(page.getByRole('heading', { name: '14 December 2025' })).toBeVisible();
  await pressButton(page, 'Report options');
  await pressButton(page, /^Edit results/);
  await pressButton(page, /^Edit Sodium/);
  await fillRowFields(page, { Value: '147' });
  await pressButton(page, 'Done');

  await resumeAfterRestart(device, /^14 Dec 2025, Edits not saved yet/);
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Moderate · 1')).toBeVisible();
});

test('a report with ranges for both sexes gets the range of its member', async ({ openDevice }) => {
  const { page } = await openDevice({ ...SCAN_OPTIONS, seeds: [OWNER, DAD] });
  await page.getByRole('radio', { name: 'Dad' }).click();
  await scanFiles(page, buildReportPdf({ rows: ['Uric Acid|6.5||mg/dL|M: 3.4-7.0 F: 2.4-5.7'] }));

  await expect(page.getByRole('button', { name: /^Edit Uric acid, 6\.5 mg\/dL, 3\.4 – 7/ })).toBeVisible();
});

test('a date that can be read in two ways is asked before saving', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await scanFiles(page, buildReportPdf({ printedDate: '03/04/2025' }));
  await pressButton(page, 'Confirm 3 results');
  await expect(page.getByText('Choose the date of the test.')).toBeVisible();

  await pressButton(page, 'Use 3 April 2025');
  await pressButton(page, 'Confirm 3 results');
  await expect(page.getByRole('heading', { name: '3 April 2025' })).toBeVisible();
});

test('importing the same report twice asks first', async ({ openDevice }) => {
  const file = buildReportPdf();
  const { page } = await openDevice(SCAN_OPTIONS);
  await scanFiles(page, file);
  await pressButton(page, 'Confirm 3 results');
  await expect(page.getByRole('heading', { name: '14 December 2025' })).toBeVisible();

  await page.goto('/scan');
  await scanFiles(page, file);
  await pressButton(page, 'Confirm 3 results');
  await expect(page.getByText('Maya’s report of 14 December 2025 has the same results.')).toBeVisible();
});

test('a page can be magnified and dragged', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await scanFiles(page, MISPRINTED_PDF);
  await waitForReview(page);
  await pressButton(page, 'View pages');
  const viewport = page.getByRole('img', { name: 'Page 1 of 1' });
  const getImageBox = async () => (await viewport.locator('img').boundingBox())!;
  const { width } = await getImageBox();

  await viewport.dblclick();
  await expect.poll(async () => (await getImageBox()).width).toBeGreaterThan(2 * width);

  const { x } = await getImageBox();
  await viewport.dragTo(viewport, { sourcePosition: { x: 60, y: 300 }, targetPosition: { x: 260, y: 300 }, steps: 10 });
  await expect.poll(async () => (await getImageBox()).x).toBeGreaterThan(x + 100);
});
