import { expect } from '@playwright/test';

import { getPastDate } from '@test/dates';
import { createSampleFamily } from '../../dev/samples/sampleFamily';
import { captureScreen, captureWhenVisible } from '../support/capture';
import { pressButton, test } from '../support/device';
import { createHighRiskParent, createOwner, DAD } from '../support/familySeeds';
import { SAMPLE_PDF } from '../support/reportFiles';
import { scanFiles, SCAN_OPTIONS } from '../support/scan';

const LONG_NAME = 'Grandpa Bartholomew Featherstonehaugh Sr';

test('overview, dashboard and biological age of the sample family', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: createSampleFamily(getPastDate(0)) });
  await captureWhenVisible(page, 'family-overview', '3 to check');
  await pressButton(page, /^Dad,/);
  await captureWhenVisible(page, 'dashboard', '24 results', { height: 1650 });
  await pressButton(page, /How the score is earned$/);
  await captureWhenVisible(page, 'dashboard-score-explanation', /Averages cover/);
  await pressButton(page, 'Close');
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'bio-age', 'Explain', { height: 1500 });
  await pressButton(page, 'How it is estimated');
  await captureWhenVisible(page, 'bio-age-method', 'Results add years');
});

test('daily log and habit charts with a long history', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: createSampleFamily(getPastDate(0)) });
  await pressButton(page, /^Dad,/);
  await pressButton(page, 'Log today');
  await captureWhenVisible(page, 'daily-log', /filled in from yesterday/);
  await pressButton(page, 'Previous day');
  await captureWhenVisible(page, 'daily-log-past-day', /saved log/);
  await pressButton(page, 'Back');
  await pressButton(page, /^Steps chart/);
  await captureWhenVisible(page, 'habit-month', 'Logged days');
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
  await captureWhenVisible(page, 'habit-year', /^1\d\d days$/);
});

test('weekly recap', async ({ openDevice }) => {
  const { page } = await openDevice({ url: '/recap', seeds: createSampleFamily(getPastDate(0)) });
  await captureWhenVisible(page, 'recap-scores', /since a week ago/);
  await pressButton(page, 'Next');
  await captureWhenVisible(page, 'recap-best-habit', 'Best habit');
  await pressButton(page, 'Next');
  await captureWhenVisible(page, 'recap-streaks', /in a row/);
  await pressButton(page, 'Next');
  await captureWhenVisible(page, 'recap-suggestion', 'One thing to try');
});

test('empty states of a new owner', async ({ openDevice }) => {
  const { page } = await openDevice({ url: '/recap', seeds: [createOwner()] });
  await captureWhenVisible(page, 'recap-empty', 'Nothing to recap yet');
  await pressButton(page, 'Go to Family');
  await captureWhenVisible(page, 'family-overview-empty', 'Add a family member');
  await pressButton(page, /^Maya,/);
  await captureWhenVisible(page, 'dashboard-empty', 'Add the first report', { height: 1400 });
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'bio-age-missing', 'One lab report');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sleep chart/);
  await captureWhenVisible(page, 'habit-empty', /No sleep logged/);
  await page.goto('/member/unknown');
  await captureWhenVisible(page, 'dashboard-deleted', /no longer here/);
});

test('first log and single-value states in imperial units', async ({ openDevice }) => {
  const preferences = { weightUnit: 'lb', volumeUnit: 'floz', heightUnit: 'ftin' } as const;
  const { page } = await openDevice({ seeds: [createOwner({ heightCm: 166 })], preferences });
  await pressButton(page, 'Log');
  await captureWhenVisible(page, 'daily-log-first', /first log/);
  await page.getByRole('textbox', { name: 'Sleep' }).fill('25');
  await pressButton(page, 'Add 24 fl oz');
  await page.getByRole('textbox', { name: 'Weight' }).fill('135,4');
  await pressButton(page, 'Save log');
  await captureWhenVisible(page, 'daily-log-invalid', 'Check the highlighted value.');
  await page.getByRole('textbox', { name: 'Sleep' }).fill('7');
  await pressButton(page, 'Save log');
  await captureWhenVisible(page, 'dashboard-single-log', 'Last 30 days', { height: 1000 });
  await pressButton(page, /^Weight chart/);
  await captureWhenVisible(page, 'habit-single-value', 'Logged days');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await captureWhenVisible(page, 'member-editor-own', 'Save changes', { height: 1250 });
  await page.goto('/recap');
  await captureWhenVisible(page, 'recap-single-log', 'A fresh start');
});

test('member editor', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: createSampleFamily(getPastDate(0)) });
  await pressButton(page, 'New member');
  await captureWhenVisible(page, 'member-editor-new', 'Add member', { height: 1300 });
  await pressButton(page, 'Add member');
  await captureWhenVisible(page, 'member-editor-invalid', 'Enter a name.');
  await pressButton(page, 'Back');
  await pressButton(page, /^Dad,/);
  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Delete member');
  await captureWhenVisible(page, 'member-editor-delete', 'Delete Dad?');
});

test('three members who need a doctor', async ({ openDevice }) => {
  const reports = [{ reportDate: getPastDate(3), markers: [{ code: 'hba1c', name: 'HbA1c', value: 9, unit: '%' }] }];
  const { page } = await openDevice({
    seeds: [createOwner({ reports }), { ...DAD, reports }, { ...DAD, name: 'Mum', sex: 'f', color: 'purple', reports }],
  });
  await captureWhenVisible(page, 'family-overview-several-banners', 'Mum: See a doctor promptly');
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
  await captureWhenVisible(page, 'family-overview-warnings', 'Checkup due', { height: 1100 });
  await pressButton(page, /^Grandpa.*Vitality/);
  await captureWhenVisible(page, 'dashboard-critical', 'Latest report');
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'bio-age-limit', 'Limit', { height: 1650 });
  await page.goto('/');
  await pressButton(page, /^Maya,/);
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'bio-age-single-result', 'Not counted', { height: 1650 });
  await page.goto('/');
  await pressButton(page, /^Ivy,/);
  await captureWhenVisible(page, 'dashboard-infant', /starts at age 1/);
  await pressButton(page, /^Biological age/);
  await captureWhenVisible(page, 'bio-age-child', /growing body/);
});

test('a report that waits for a connection', async ({ openDevice }) => {
  const { page } = await openDevice({ ...SCAN_OPTIONS, isOnline: false });
  await scanFiles(page, SAMPLE_PDF);
  await expect(page.getByRole('button', { name: 'Read report' })).toBeHidden();
  await page.goto('/');
  await captureWhenVisible(page, 'family-overview-unsaved-report', /Will be read when/);
  await pressButton(page, /^Maya,/);
  await captureWhenVisible(page, 'dashboard-unsaved-report', 'Last 30 days', { height: 1100 });
});
