import { expect } from '@playwright/test';

import { getPastDate } from '@test/dates';
import { createReadingHistory, createReportHistory, EDGE_CASE_MARKERS } from '../../dev/samples/resultSeeds';
import { createSampleFamily } from '../../dev/samples/sampleFamily';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/device';
import {
  createFamilyWithParent,
  getSampleParent,
  LONG_NAME,
  openSheet,
  PARENT_ID,
  printSummary,
} from '../support/results';

const today = getPastDate(0);
const BLOOD_PRESSURE_URL = `/member/${PARENT_ID}/blood-pressure`;
const SUMMARY_URL = `/member/${PARENT_ID}/summary`;
const doctorQuestions = 'Does the glucose result need a second test?\nCould his tablets raise uric acid?';

test('results: sample', async ({ openDevice }) => {
  const { page } = await openDevice({ url: '/results', seeds: createSampleFamily(today) });
  await page.getByRole('radio', { name: 'Dad' }).click();
  await expect(page.getByRole('button', { name: /^Fasting glucose, 7.0/ })).toBeVisible();
  await captureScreen(page, 'results-trends', { height: 1400 });

  await page.getByRole('checkbox', { name: /improved/ }).click();
  await captureScreen(page, 'results-improved');

  await page.getByRole('radio', { name: 'Reports' }).click();
  await captureScreen(page, 'results-reports');

  await pressButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search results' }).fill('testosterone');
  await captureScreen(page, 'results-no-match');
  await pressButton(page, 'Close search');

  await page.getByRole('radio', { name: 'Leo' }).click();
  await expect(page.getByText('No results yet')).toBeVisible();
  await captureScreen(page, 'results-empty');
});

test('results: single values and a long history', async ({ openDevice }) => {
  const reports = [{ reportDate: today, markers: Object.values(EDGE_CASE_MARKERS) }];
  const [owner, parent] = createFamilyWithParent({ name: LONG_NAME, reports });
  const { page } = await openDevice({
    url: '/results',
    seeds: [{ ...owner, reports: createReportHistory(today, 30, 20) }, parent],
  });
  await expect(page.getByRole('heading', { name: /^Since/ })).toBeVisible();
  await captureScreen(page, 'results-long-history');

  await page.getByRole('radio', { name: LONG_NAME }).click();
  await expect(page.getByText('Check this result now')).toBeVisible();
  await captureScreen(page, 'results-single-values', { height: 1800 });
});

test('blood pressure: empty, invalid, critical and a single reading', async ({ openDevice }) => {
  const { page } = await openDevice({ url: BLOOD_PRESSURE_URL, seeds: createFamilyWithParent({ name: LONG_NAME }) });
  await expect(page.getByText('No readings yet')).toBeVisible();
  await captureScreen(page, 'blood-pressure-empty');

  await page.getByRole('textbox', { name: 'Systolic' }).fill('92/148');
  await pressButton(page, 'Save reading');
  await captureScreen(page, 'blood-pressure-invalid');

  await page.getByRole('textbox', { name: 'Systolic' }).fill('186/112');
  await captureScreen(page, 'blood-pressure-critical');

  await page.getByRole('textbox', { name: 'Systolic' }).fill('148/92');
  await pressButton(page, 'Save reading');
  await expect(page.getByText('Latest reading')).toBeVisible();
  await expect(page.getByText('Reading saved')).toBeHidden();
  await captureScreen(page, 'blood-pressure-single', { height: 1200 });
});

test('blood pressure: a long history', async ({ openDevice }) => {
  const seeds = createFamilyWithParent({ reports: createReadingHistory(today, 90) });
  const { page } = await openDevice({ url: BLOOD_PRESSURE_URL, seeds });
  await expect(page.getByText('Latest reading')).toBeVisible();
  await captureScreen(page, 'blood-pressure-history', { height: 1500 });

  await openSheet(page, /^Edit .*Yesterday/);
  await captureScreen(page, 'blood-pressure-edit');
});

const { critical, normalButUrgent, unexpectedText } = EDGE_CASE_MARKERS;
const SUMMARY_PARENTS = {
  empty: {},
  sample: { ...getSampleParent(), doctorQuestions },
  '3-results': {
    reports: [
      { reportDate: today, markers: [critical, normalButUrgent, unexpectedText] },
      ...createReadingHistory(today, 1),
    ],
  },
  '120-results': {
    ...getSampleParent(),
    name: LONG_NAME,
    doctorQuestions,
    reports: [...createReportHistory(today, 5, 120), ...createReadingHistory(today, 40)],
  },
};

for (const [state, parent] of Object.entries(SUMMARY_PARENTS)) {
  test(`summary: ${state}`, async ({ openDevice }) => {
    const { page } = await openDevice({ url: SUMMARY_URL, seeds: createFamilyWithParent(parent) });
    await expect(page.getByText('Also in the PDF')).toBeVisible();
    await captureScreen(page, `summary-${state}`, { height: 1150 });
    await printSummary(page, `screenshots/summary-${state}.pdf`);
  });
}
