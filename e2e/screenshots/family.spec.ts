import { expect, type Page } from '@playwright/test';

import { createSampleFamily } from '../../dev/samples/sampleFamily';
import { captureScreen } from '../support/capture';
import { pressButton, test } from '../support/device';
import { createHighRiskParent, createOwner, getPastDate } from '../support/familySeeds';
import { readFiles, SCAN_OPTIONS } from '../support/scan';

const LONG_NAME = 'Grandpa Bartholomew Featherstonehaugh Sr';

async function captureWhenVisible(page: Page, text: string | RegExp, name: string, height?: number) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, { height });
}

test('overview, dashboard and biological age of the sample family', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: createSampleFamily(getPastDate(0)) });
  await captureWhenVisible(page, '3 to check', 'family-overview');
  await pressButton(page, /^Dad,/);
  await captureWhenVisible(page, '24 results', 'dashboard', 1650);
  await pressButton(page, /How the score is earned$/);
  await captureWhenVisible(page, /Averages cover/, 'dashboard-score-explanation');
  await pressButton(page, 'Close');
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'Explain', 'bio-age', 1500);
  await pressButton(page, 'How it is estimated');
  await captureWhenVisible(page, 'Results add years', 'bio-age-method');
});

test('daily log and habit charts with a long history', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: createSampleFamily(getPastDate(0)) });
  await pressButton(page, /^Dad,/);
  await pressButton(page, 'Log today');
  await captureWhenVisible(page, /filled in from yesterday/, 'daily-log');
  await pressButton(page, 'Previous day');
  await captureWhenVisible(page, /saved log/, 'daily-log-past-day');
  await pressButton(page, 'Back');
  await pressButton(page, /^Steps chart/);
  await captureWhenVisible(page, 'Logged days', 'habit-month');
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(page.getByText('Last 7 days')).toBeVisible();
  await page
    .getByLabel(/^Steps by day/)
    .filter({ visible: true })
    .click();
  await captureScreen(page, 'habit-week');
  await pressButton(page, 'Back');
  await pressButton(page, /^Weight chart/);
  await page.getByRole('radio', { name: 'Year' }).click();
  await captureWhenVisible(page, /^1\d\d days$/, 'habit-year');
});

test('weekly recap', async ({ openDevice }) => {
  const { page } = await openDevice({ url: '/recap', seeds: createSampleFamily(getPastDate(0)) });
  await captureWhenVisible(page, /since a week ago/, 'recap-scores');
  await pressButton(page, 'Next');
  await captureWhenVisible(page, 'Best habit', 'recap-best-habit');
  await pressButton(page, 'Next');
  await captureWhenVisible(page, /in a row/, 'recap-streaks');
  await pressButton(page, 'Next');
  await captureWhenVisible(page, 'One thing to try', 'recap-suggestion');
});

test('empty states of a new owner', async ({ openDevice }) => {
  const { page } = await openDevice({ url: '/recap', seeds: [createOwner()] });
  await captureWhenVisible(page, 'Nothing to recap yet', 'recap-empty');
  await pressButton(page, 'Go to Family');
  await captureWhenVisible(page, 'Add a family member', 'family-overview-empty');
  await pressButton(page, /^Maya,/);
  await captureWhenVisible(page, 'Add the first report', 'dashboard-empty', 1400);
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'One lab report', 'bio-age-missing');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sleep chart/);
  await captureWhenVisible(page, /No sleep logged/, 'habit-empty');
  await page.goto('/member/unknown');
  await captureWhenVisible(page, /no longer here/, 'dashboard-deleted');
});

test('first log and single-value states in imperial units', async ({ openDevice }) => {
  const preferences = { weightUnit: 'lb', volumeUnit: 'floz', heightUnit: 'ftin' } as const;
  const { page } = await openDevice({ seeds: [createOwner({ heightCm: 166 })], preferences });
  await pressButton(page, 'Log');
  await captureWhenVisible(page, /first log/, 'daily-log-first');
  await page.getByRole('textbox', { name: 'Sleep' }).fill('25');
  await pressButton(page, 'Add 24 fl oz');
  await page.getByRole('textbox', { name: 'Weight' }).fill('135,4');
  await pressButton(page, 'Save log');
  await captureWhenVisible(page, 'Check the highlighted value.', 'daily-log-invalid');
  await page.getByRole('textbox', { name: 'Sleep' }).fill('7');
  await pressButton(page, 'Save log');
  await captureWhenVisible(page, 'Last 30 days', 'dashboard-single-log', 1000);
  await pressButton(page, /^Weight chart/);
  await captureWhenVisible(page, 'Logged days', 'habit-single-value');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await captureWhenVisible(page, 'Save changes', 'member-editor-own', 1250);
  await page.goto('/recap');
  await captureWhenVisible(page, 'A fresh start', 'recap-single-log');
});

test('member editor', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: createSampleFamily(getPastDate(0)) });
  await pressButton(page, 'New member');
  await captureWhenVisible(page, 'Add member', 'member-editor-new', 1300);
  await pressButton(page, 'Add member');
  await captureWhenVisible(page, 'Enter a name.', 'member-editor-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, /^Dad,/);
  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Delete member');
  await captureWhenVisible(page, 'Delete Dad?', 'member-editor-delete');
});

test('warnings, limits, a long name and an infant', async ({ openDevice }) => {
  const reports = [
    { reportDate: getPastDate(200), markers: [{ code: 'ferritin', name: 'Ferritin', value: 6, unit: 'µg/L' }] },
    { reportDate: getPastDate(10), markers: [{ code: 'ldl', name: 'LDL', value: 2, unit: 'mmol/L' }] },
  ];
  const { page } = await openDevice({
    seeds: [
      createOwner({ reports }),
      createHighRiskParent({ name: LONG_NAME, nextCheckupDate: getPastDate(2) }),
      { name: 'Ivy', birthDate: getPastDate(120), sex: 'f', relation: 'child', color: 'purple' },
    ],
  });
  await captureWhenVisible(page, 'Checkup due', 'family-overview-warnings', 1100);
  await pressButton(page, /^Grandpa.*Vitality/);
  await captureWhenVisible(page, 'Latest report', 'dashboard-critical');
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'Limit', 'bio-age-limit', 1650);
  await page.goto('/');
  await pressButton(page, /^Maya,/);
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'Not counted', 'bio-age-single-result', 1650);
  await page.goto('/');
  await pressButton(page, /^Ivy,/);
  await captureWhenVisible(page, /starts at age 1/, 'dashboard-infant');
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, /growing body/, 'bio-age-child');
});

test('a report that waits for a connection', async ({ openDevice }) => {
  const { page } = await openDevice({ ...SCAN_OPTIONS, isOnline: false });
  await readFiles(page, 'dev/samples/report.pdf');
  await expect(page.getByRole('button', { name: 'Read report' })).toBeHidden();
  await page.goto('/');
  await captureWhenVisible(page, /Will be read when/, 'family-overview-unsaved-report');
  await pressButton(page, /^Maya,/);
  await captureWhenVisible(page, 'Last 30 days', 'dashboard-unsaved-report', 1100);
});
