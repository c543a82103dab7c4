import { expect } from '@playwright/test';

import { getPastDate } from '@test/dates';
import { createReportHistory, EDGE_CASE_MARKERS } from '../../dev/samples/resultSeeds';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/device';
import {
  closeSheet,
  createFamilyWithParent,
  getSampleParent,
  LONG_NAME,
  openSheet,
  REPORT_ID,
} from '../support/results';

const url = `/report/${REPORT_ID}`;

test('report: sample', async ({ openDevice }) => {
  const { reports = [] } = getSampleParent();
  const labReports = reports.filter(({ kind }) => kind !== 'home_reading').reverse();
  const { page } = await openDevice({ url, seeds: createFamilyWithParent({ reports: labReports }) });
  await expect(page.getByText('Severe · 1')).toBeVisible();
  await captureScreen(page, 'report-detail', { height: 1500 });

  await openSheet(page, /^Fasting glucose/);
  await captureScreen(page, 'marker-detail', { height: 1550 });
  await closeSheet(page);

  await openSheet(page, 'Report options');
  await captureScreen(page, 'report-options');
  await pressButton(page, 'Move to another member');
  await captureScreen(page, 'report-move');
});

test('report: edge cases and a long name', async ({ openDevice }) => {
  const reports = [{ reportDate: '2025-09-28', markers: Object.values(EDGE_CASE_MARKERS) }];
  const { page } = await openDevice({ url, seeds: createFamilyWithParent({ name: LONG_NAME, reports }) });
  await expect(page.getByText('Check this result now')).toBeVisible();
  await captureScreen(page, 'report-critical');
  await pressButton(page, '4 normal, 4 not graded');
  await captureScreen(page, 'report-edge-cases', { height: 2000 });

  const markerNames = { critical: /^Potassium/, harmless: /^ALT/, text: /^Urine protein/, ungraded: /^Tissue factor/ };
  for (const [state, markerName] of Object.entries(markerNames)) {
    await openSheet(page, markerName);
    await captureScreen(page, `marker-${state}`);
    await closeSheet(page);
  }
});

test('report: a single result with a long history, then deleted', async ({ openDevice }) => {
  const reports = createReportHistory(getPastDate(3), 40, 1);
  const { page } = await openDevice({ url, seeds: createFamilyWithParent({ reports }) });
  await expect(page.getByText('1 of 1 in range')).toBeVisible();
  await captureScreen(page, 'report-single-result');

  await openSheet(page, /^Fasting glucose/);
  await captureScreen(page, 'marker-long-history');

  await page.goto('/report/deleted');
  await expect(page.getByText('This report is no longer here')).toBeVisible();
  await captureScreen(page, 'report-deleted');
});
