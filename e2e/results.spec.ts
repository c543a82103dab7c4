import { expect } from '@playwright/test';

import { createReportHistory } from '../dev/samples/resultSeeds';
import {
  CONVENTIONAL_LABORATORY,
  createReadingReport,
  createLabReport,
  SI_LABORATORY,
} from '../dev/samples/sampleReports';
import { pressButton, test } from './support/device';
import {
  createFamilyWithParent,
  getSampleParent,
  openSheet,
  PARENT_ID,
  printSummary,
  REPORT_ID,
} from './support/results';

const REPORT_URL = `/report/${REPORT_ID}`;
const DASHBOARD_URL = `/member/${PARENT_ID}`;
const seeds = createFamilyWithParent({
  reports: [
    createLabReport('2025-12-14', SI_LABORATORY, { glucose_fasting: 7, alt: 30 }),
    createLabReport('2025-05-14', CONVENTIONAL_LABORATORY, { glucose_fasting: 104, alt: 70 }),
  ],
});

test('a result opens with its explanation and its history across units, offline', async ({ openDevice }) => {
  const { page } = await openDevice({ url: REPORT_URL, seeds, isOnline: false });
  const sheet = await openSheet(page, /^Fasting glucose, 7.0 mmol\/L, Severe/);
  await expect(sheet.getByText('Diet and lifestyle')).toBeVisible();
  await expect(sheet.getByLabel(/history, 2 results.*5\.8 mmol\/L on 14 May 2025/)).toBeVisible();
});

test('an earlier value in the history opens its report, offline', async ({ openDevice }) => {
  const { page } = await openDevice({ url: REPORT_URL, seeds, isOnline: false });
  await openSheet(page, /^Fasting glucose/);

  await pressButton(page, /^104 mg\/dL/);
  await expect(page.getByRole('heading', { name: '14 May 2025' })).toBeVisible();
});

for (const url of [REPORT_URL, '/results']) {
  test(`Ask coach on ${url} fills in a question about the result`, async ({ openDevice }) => {
    const { page } = await openDevice({ url, seeds: [{ ...seeds[1], relation: 'self' }] });
    const sheet = await openSheet(page, /^Fasting glucose/);
    await sheet.getByRole('button', { name: 'Ask coach' }).click();

    await expect(page.getByRole('textbox')).toHaveValue('What can improve my fasting glucose?');
  });
}

test('"Discussed with a doctor" removes the banner from Family Overview', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds });
  await pressButton(page, /^See a doctor promptly/);
  await page.getByRole('switch', { name: 'Discussed with a doctor' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await pressButton(page, 'Back');

  await expect(page.getByRole('group', { name: 'Dad' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^See a doctor promptly/ })).toBeHidden();
});

test('a report without ranges is regraded when it moves to a member of the other sex', async ({ openDevice }) => {
  const reports = [
    { reportDate: '2025-12-14', markers: [{ code: 'hemoglobin', name: 'Hb', value: 125, unit: 'g/L' }] },
  ];
  const { page } = await openDevice({ url: REPORT_URL, seeds: createFamilyWithParent({ reports }) });
  await expect(page.getByText('0 of 1 in range')).toBeVisible();
  await pressButton(page, 'Report options');
  await pressButton(page, 'Move to another member');
  await pressButton(page, 'Maya');
  await pressButton(page, 'Move');

  await expect(page.getByText('Maya · 1 result')).toBeVisible();
  await expect(page.getByText('1 of 1 in range')).toBeVisible();
});

test('deleting a report brings back the earlier values on Results', async ({ openDevice }) => {
  const { page } = await openDevice({ url: '/results', seeds });
  for (const name of ['Dad', 'Reports']) await page.getByRole('radio', { name }).click();
  await pressButton(page, /^14 Dec 2025/);
  await pressButton(page, 'Report options');
  await pressButton(page, 'Delete report');
  await pressButton(page, 'Delete');
  await page.getByRole('radio', { name: 'Trends' }).click();

  await expect(page.getByRole('button', { name: /^Fasting glucose, 104 mg\/dL/ })).toBeVisible();
});

test('Results finds a result by an alias and says how it changed', async ({ openDevice }) => {
  const { page } = await openDevice({ url: '/results', seeds, isOnline: false });
  await page.getByRole('radio', { name: 'Dad' }).click();
  await pressButton(page, 'Search');
  await page.keyboard.type('sgpt');

  await expect(page.getByRole('textbox', { name: 'Search results' })).toHaveValue('sgpt');
  await expect(page.getByRole('button', { name: 'ALT, 30 U/L, Normal, Improved' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Fasting glucose/ })).toBeHidden();
});

test('Results mounts the last of 100 results only when it is scrolled near', async ({ openDevice }) => {
  const [report] = createReportHistory('2025-12-14', 1, 99);
  report.markers.push({ code: 'custom:blood:last', name: 'Last result', value: 1 });
  const { page } = await openDevice({ url: '/results', seeds: [{ ...seeds[0], reports: [report] }] });
  await page.getByRole('img', { name: /trend/ }).first().hover();
  await expect(page.getByText('Last result')).toHaveCount(0);

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 4000);
      return page.getByText('Last result').count();
    })
    .toBe(1);
});

test('a home reading typed as 148/92 warns before it is saved', async ({ openDevice }) => {
  const { page } = await openDevice({ url: DASHBOARD_URL, seeds: createFamilyWithParent(), isOnline: false });
  await pressButton(page, /^Blood pressure/);
  await page.getByRole('textbox', { name: 'Systolic' }).pressSequentially('148/92');

  await expect(page.getByText(/^148\/92 is at a level that a doctor should check/)).toBeVisible();
});

test('a new home reading reaches the dashboard', async ({ openDevice }) => {
  const { page } = await openDevice({ url: DASHBOARD_URL, seeds: createFamilyWithParent(), isOnline: false });
  await pressButton(page, /^Blood pressure/);

  await page.getByRole('textbox', { name: 'Systolic' }).pressSequentially('148/92');
  await pressButton(page, 'Save reading');
  await expect(page.getByRole('button', { name: /^Edit 148 over 92, Today/ })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Blood pressure, 148\/92/ })).toBeVisible();
});

test.describe('a saved home reading', () => {
  const options = {
    url: `${DASHBOARD_URL}/blood-pressure`,
    seeds: createFamilyWithParent({ reports: [createReadingReport('2025-12-14', 184, 82, 70)] }),
  };

  test('can be corrected', async ({ openDevice }) => {
    const { page } = await openDevice(options);
    const sheet = await openSheet(page, /^Edit 184 over 82/);

    await sheet.getByRole('textbox', { name: 'Systolic' }).fill('124');
    await pressButton(page, 'Save changes');
    await openSheet(page, /^Edit 124 over 82/);

    await expect(sheet.getByRole('textbox', { name: 'Systolic' })).toHaveValue('124');
  });

  test('can be deleted', async ({ openDevice }) => {
    const { page } = await openDevice(options);
    await openSheet(page, /^Edit 184 over 82/);

    await pressButton(page, 'Delete reading');
    await pressButton(page, 'Delete');

    await expect(page.getByText('No readings yet')).toBeVisible();
  });
});

test('the summary prints on one page, with the questions as typed', async ({ openDevice }) => {
  const question = 'Is <b>7.0</b> high & should it be "retested"?';
  const { page } = await openDevice({
    url: DASHBOARD_URL,
    seeds: createFamilyWithParent(getSampleParent()),
    isOnline: false,
  });
  await pressButton(page, /^Summary for the doctor/);
  await page.getByRole('textbox', { name: 'Your questions' }).fill(question);
  await pressButton(page, 'Back');
  await pressButton(page, /^Summary for the doctor/);
  await expect(page.getByRole('textbox', { name: 'Your questions' })).toHaveValue(question);

  const { document, pageCount } = await printSummary(page);
  await expect(document.getByRole('listitem')).toHaveText(question);
  await expect(document.getByRole('row', { name: /^Fasting glucose.*7\.0 mmol\/L 3\.9–6\.1.*6\.3/ })).toBeVisible();
  expect(pageCount).toBe(1);
});
