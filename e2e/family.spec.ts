import { expect, type Page } from '@playwright/test';

import { getPastDate } from '@test/dates';
import { createSampleFamily } from '../dev/samples/sampleFamily';
import { exportBackup } from './support/backup';
import { pickDate, pressButton, test, type Device } from './support/device';
import { createHighRiskParent, createLogs, createOwner } from './support/familySeeds';
import { completeOnboarding } from './support/onboarding';

function getCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Returns a function that restores the previous time zone. */
async function overrideTimeZone({ page }: Device, timezoneId: string) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
  return () => devTools.detach();
}

async function addMember(page: Page, name: string, birthDate: string) {
  await pressButton(page, 'Add a family member');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, /^Birth date/);
  await pickDate(page, birthDate);
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByRole('radio', { name: 'Child' }).click();
  await pressButton(page, 'Add member');
  await expect(getCard(page, name)).toBeVisible();
}

test('acceptance check 1: a fresh install shows one owner card with no score and no log', async ({ openDevice }) => {
  const { page } = await openDevice({ isOnline: false });

  await completeOnboarding(page);

  await expect(page.getByRole('group')).toHaveCount(1);
  await expect(getCard(page, 'Maya')).toContainText('—');
  await expect(getCard(page, 'Maya')).toContainText('Not logged today');
});

test('acceptance check 2: a first log on target scores 85 with a streak of 1/7', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: [createOwner()], isOnline: false });
  await pressButton(page, 'Log');

  await page.getByRole('textbox', { name: 'Sleep' }).fill('7.5');
  await page.getByRole('textbox', { name: 'Water' }).fill('2000');
  await page.getByRole('textbox', { name: 'Steps' }).fill('8000');
  await pressButton(page, 'Save log');

  await expect(page.getByRole('button', { name: /^Vitality Score 85\./ })).toContainText('Streak 1/7');
});

test('acceptance check 3: deleting a member removes the card, the logs and the reports', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: [createOwner(), createHighRiskParent()], isOnline: false });
  await pressButton(page, /^Dad,/);
  await pressButton(page, 'Edit profile');

  await pressButton(page, 'Delete member');
  await expect(page.getByRole('alertdialog')).toContainText('3 daily logs, 1 report');
  await pressButton(page, 'Delete');

  await expect(getCard(page, 'Maya')).toBeVisible();
  await expect(getCard(page, 'Dad')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Settings' }).click();
  const backup = await exportBackup(page);
  expect(backup).toContain('Maya');
  expect(backup).not.toMatch(/"Dad"|"sleepHours"|"reportDate"|"uric_acid"/);
});

test('acceptance check 8: extreme inputs give +12 years with every contribution listed', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: [createOwner(), createHighRiskParent()], isOnline: false });

  await pressButton(page, /^Dad,.*Biological age \+12\.0/);
  await pressButton(page, /^Biological age/);

  await expect(page.getByText('12.0 years above actual age')).toBeVisible();
  for (const input of ['Blood pressure', 'LDL cholesterol', 'Fasting glucose', 'HbA1c', 'Uric acid', 'BMI']) {
    await expect(page.getByRole('group', { name: `${input}, +3.0 years` })).toBeVisible();
  }
  await expect(page.getByRole('group', { name: 'Limit, −6.0 years' })).toBeVisible();
});

test('saves an unchanged own log in two taps', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: [createOwner({ logs: createLogs([1]) })], isOnline: false });

  await pressButton(page, 'Log');
  await pressButton(page, 'Save log');

  await expect(page.getByRole('button', { name: /^Vitality Score 89\./ })).toBeVisible();
});

test('counts a streak across a clock change', async ({ openDevice }) => {
  const logs = ['2026-03-07', '2026-03-08', '2026-03-09'].map((date) => ({ date, steps: 8000 }));
  const { page } = await openDevice({
    seeds: [createOwner({ logs })],
    async prepareDevice(device) {
      await overrideTimeZone(device, 'America/Los_Angeles');
      await device.page.clock.install({ time: new Date('2026-03-09T00:10:00-07:00') });
    },
  });

  await pressButton(page, /^Maya,/);

  await expect(page.getByText('Streak 3/7')).toBeVisible();
});

test('shows "Not logged today" when the app stays open past midnight', async ({ openDevice }) => {
  const { page } = await openDevice({
    seeds: [createOwner({ logs: [{ date: '2026-03-09', steps: 8000 }] })],
    prepareDevice: (device) => device.page.clock.install({ time: new Date(2026, 2, 9, 23, 30) }),
  });
  await expect(getCard(page, 'Maya')).toContainText('Logged today');

  await page.clock.fastForward('31:00');

  await expect(getCard(page, 'Maya')).toContainText('Not logged today');
});

test('keeps a birth date entered at UTC+9 when it is read at UTC−8', async ({ openDevice }) => {
  let restoreTimeZone;
  const device = await openDevice({
    seeds: [createOwner()],
    async prepareDevice(newDevice) {
      restoreTimeZone = await overrideTimeZone(newDevice, 'Asia/Tokyo');
    },
  });
  await addMember(device.page, 'Leo', '2018-03-01');

  await restoreTimeZone();
  await overrideTimeZone(device, 'America/Los_Angeles');
  await device.restartApp();
  await pressButton(device.page, /^Leo,/);
  await pressButton(device.page, 'Edit profile');

  await expect(device.page.getByRole('button', { name: 'Birth date, 1 March 2018' })).toBeVisible();
});

test('shows PhenoAge for a report with all nine markers', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: createSampleFamily(getPastDate(0)), isOnline: false });

  await pressButton(page, /^Dad,/);
  await pressButton(page, /^Biological age/);

  await expect(page.getByText('70.2 years', { exact: true })).toBeVisible();
  await expect(page.getByText(/^From the results of .*, at age 68\.0$/)).toBeVisible();
});

test('lists the markers that PhenoAge still needs', async ({ openDevice }) => {
  const { page } = await openDevice({ seeds: createSampleFamily(getPastDate(0)), isOnline: false });

  await pressButton(page, /^Mum,/);
  await pressButton(page, /^Biological age/);

  await expect(page.getByText('3 results still missing')).toBeVisible();
  await expect(page.getByText(/^(CRP|Lymphocytes %|RDW-CV)$/)).toHaveCount(3);
});

test('pages through the weekly recap and returns to the overview', async ({ openDevice }) => {
  const logs = [
    ...createLogs([0, 1, 2], { sleepHours: 7, steps: 4000 }),
    ...createLogs([7, 8, 9], { sleepHours: 7, steps: 0 }),
  ];
  const { page } = await openDevice({ seeds: [createOwner({ logs })], isOnline: false });

  await pressButton(page, 'Weekly recap');
  for (const title of ['Up 15 points', 'Water', '3 days in a row', 'For Maya']) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(page, /^(Next|Done)$/);
  }

  await expect(getCard(page, 'Maya')).toBeVisible();
});
