import { expect } from '@playwright/test';
import { OWNER } from '@test/database';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/device';
import { buildReportPdf, LANDSCAPE_PHOTO, MISPRINTED_PDF } from '../support/reportFiles';
import { addFiles, chooseReportDate, fillRowFields, SCAN_OPTIONS, scanFiles, waitForReview } from '../support/scan';

const REPORT_ID = '7d1c1b0e-51a8-4c57-9a36-0c6f4e1f7a11';

test('reviewing a report', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await scanFiles(page, MISPRINTED_PDF);
  await waitForReview(page);
  await captureScreen(page, 'review');

  await pressButton(page, 'Confirm 4 results');
  await captureScreen(page, 'review-unchecked');

  await pressButton(page, 'Check first');
  await pressButton(page, 'Show Potassium on the page');
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
  await captureScreen(page, 'pages-line');

  await pressButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Low of Potassium' }).fill('35');
  await captureScreen(page, 'review-invalid');

  await page.getByRole('textbox', { name: 'Low of Potassium' }).fill('3.5');
  await pressButton(page, 'Use 4.2 for Potassium');
  await pressButton(page, /^Edit Sodium/);
  await captureScreen(page, 'review-edit-row');

  await pressButton(page, 'Delete this result');
  await captureScreen(page, 'review-corrected', { height: 1120 });
});

test('reviewing a report with open questions', async ({ openDevice }) => {
  const rows = [
    'Glucose|5.4||mmol/L|3.9 - 6.1',
    'Platelets|245,000|H|/uL|150,000 - 400,000',
    'Ferritin|4.8.2||ug/L|15 - 150',
    'SGPT|24||U/L|< 35',
    'Uric Acid|6.5||mg/dL|M: 3.4-7.0 F: 2.4-5.7',
    'eGFR|>90||mL/min/1.73m2|> 60',
    'Urine Protein|Negative|||Negative',
  ];
  const { page } = await openDevice(SCAN_OPTIONS);
  await scanFiles(page, [buildReportPdf({ rows, printedDate: '03/04/2025' }), LANDSCAPE_PHOTO]);
  await waitForReview(page);
  await captureScreen(page, 'review-questions', { height: 1800 });

  await pressButton(page, 'View pages');
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  await captureScreen(page, 'pages');

  await pressButton(page, 'Back');
  await pressButton(page, /^Edit Urine protein/);
  await captureScreen(page, 'review-edit-text-row');

  await pressButton(page, 'Done');
  await pressButton(page, 'Change pages');
  await expect(page.getByRole('button', { name: 'Remove Page 2' })).toBeVisible();
  await captureScreen(page, 'scan-unreadable-page');

  await pressButton(page, 'Remove Page 2');
  await captureScreen(page, 'scan-remove-page');
});

test('a report with a locked file and a date that differs', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await addFiles(page, buildReportPdf({ password: 'secret' }));
  await chooseReportDate(page, '2027-01-05');
  await scanFiles(page, MISPRINTED_PDF);
  await pressButton(page, 'Use 4.2 for Potassium');
  await captureScreen(page, 'review-other-date', { height: 1000 });

  await pressButton(page, 'View pages');
  await expect(page.getByText('This page can’t be shown')).toBeVisible();
  await captureScreen(page, 'pages-unavailable');

  await pressButton(page, 'Back');
  await pressButton(page, 'Change pages');
  await pressButton(page, 'Read report');
  await expect(page.getByText('Read all pages again?')).toBeVisible();
  await captureScreen(page, 'scan-read-again');
});

test('typing results in', async ({ openDevice }) => {
  const { page } = await openDevice(SCAN_OPTIONS);
  await pressButton(page, 'Enter manually');
  await waitForReview(page);
  await captureScreen(page, 'review-empty');

  await pressButton(page, 'Add a result');
  await fillRowFields(page, { Name: 'gluc' });
  await captureScreen(page, 'review-add-suggestions');

  await fillRowFields(page, { Name: 'Glucose', Value: 'high', Low: '6.1', High: '3.9' });
  await pressButton(page, 'Done');
  await captureScreen(page, 'review-add-errors');

  await fillRowFields(page, { Value: '7.0', Unit: 'mmol/L', Low: '3.9', High: '6.1' });
  await pressButton(page, 'Change test');
  await fillRowFields(page, { 'Find the test': 'fasting' });
  await captureScreen(page, 'review-change-test');

  await pressButton(page, 'Fasting glucose');
  await pressButton(page, 'Add another');
  await fillRowFields(page, { Name: 'Blood pressure', Value: '148/92' });
  await captureScreen(page, 'review-add-blood-pressure');

  await pressButton(page, 'Done');
  await pressButton(page, 'Confirm 3 results');
  await captureScreen(page, 'review-date-missing');
});

test('a saved report', async ({ openDevice }) => {
  const markers = [
    { code: 'sodium', name: 'Sodium', value: 139, unit: 'mmol/L', refLow: 135, refHigh: 145 },
    { code: 'chloride', name: 'Chloride', value: 102, unit: 'mmol/L', refLow: 98, refHigh: 107 },
  ];
  const seeds = [{ ...OWNER, reports: [{ id: REPORT_ID, reportDate: '2025-12-14', pageCount: 2, markers }] }];
  const { page } = await openDevice({ ...SCAN_OPTIONS, seeds });
  await scanFiles(page, buildReportPdf());
  await pressButton(page, 'Confirm 3 results');
  await expect(page.getByText('Already saved?')).toBeVisible();
  await captureScreen(page, 'review-duplicate');

  await page.goto(`/report/${REPORT_ID}/review`);
  await expect(page.getByText('Edit results')).toBeVisible();
  await captureScreen(page, 'review-saved-report');

  await page.goto(`/report/${REPORT_ID}/pages`);
  await expect(page.getByText('The pages aren’t on this phone')).toBeVisible();
  await captureScreen(page, 'pages-missing');

  await page.goto('/report/deleted/review');
  await expect(page.getByText('This report is no longer here')).toBeVisible();
  await captureScreen(page, 'review-deleted-report');
});
