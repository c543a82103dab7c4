import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateRecord } from '@/storage/records/changes';
import { listMembers } from '@/storage/repositories/members';
import { reportDrafts, reportPages } from '@/storage/schema/reportDrafts';
import { mockAppState } from '@test/appState';
import { pressControl } from '@test/controls';
import { OWNER } from '@test/database';
import { getPastDate } from '@test/dates';
import { pickDate, renderApp } from '@test/renderApp';

const DAD = { name: 'Dad', birthDate: '1958-12-28', sex: 'm', relation: 'parent' };
const SEVERE_GLUCOSE = {
  code: 'glucose_fasting',
  name: 'Glucose',
  value: 7,
  unit: 'mmol/L',
  refLow: 3.9,
  refHigh: 6.1,
};
const NORMAL_LDL = { code: 'ldl', name: 'LDL', value: 2, unit: 'mmol/L', refHigh: 3.4 };

function renderOverview(dadFields) {
  return renderApp({ seeds: [OWNER, { ...DAD, ...dadFields }] });
}

function renderUrgentFamily(dadMarker) {
  const createReports = (marker) => [{ reportDate: getPastDate(3), markers: [marker] }];
  return renderApp({
    seeds: [
      { ...OWNER, reports: createReports(SEVERE_GLUCOSE) },
      { ...DAD, reports: createReports(dadMarker) },
    ],
  });
}

function renderDadScreen(path, dadFields = {}) {
  return renderApp({ seeds: [OWNER, { ...DAD, ...dadFields }], url: ([, dad]) => `/member/${dad.id}${path}` });
}

describe('Family Overview', () => {
  test('prompts the only member to add another', async () => {
    await renderApp();

    expect(await screen.findByRole('button', { name: 'Add a family member' })).toBeOnTheScreen();
  });

  test('names a severe result in a banner', async () => {
    await renderOverview({ reports: [{ reportDate: getPastDate(3), markers: [SEVERE_GLUCOSE] }] });

    expect(await screen.findByText('Dad’s fasting glucose is well above its range.')).toBeOnTheScreen();
  });

  test('shortens several banners to the member’s name and the title', async () => {
    await renderUrgentFamily(SEVERE_GLUCOSE);

    expect(await screen.findByRole('button', { name: 'Dad: See a doctor promptly' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Maya: See a doctor promptly' })).toBeOnTheScreen();
    expect(screen.queryByText(/well above its range/)).toBeNull();
  });

  test('keeps the message of a critical banner beside another banner', async () => {
    await renderUrgentFamily({ ...SEVERE_GLUCOSE, value: 35 });

    expect(await screen.findByText(/^Dad’s fasting glucose .* get medical advice now/)).toBeOnTheScreen();
  });

  test('keeps the badge but not the banner of an acknowledged report', async () => {
    await renderOverview({ reports: [{ reportDate: '2026-06-01', acknowledgedAt: 1, markers: [SEVERE_GLUCOSE] }] });

    expect(await screen.findByText('1 to check')).toBeOnTheScreen();
    expect(screen.queryByText('See a doctor promptly')).toBeNull();
  });

  test('keeps an earlier warning on the card after a later report', async () => {
    await renderOverview({
      reports: [
        { reportDate: '2026-01-01', markers: [SEVERE_GLUCOSE] },
        { reportDate: '2026-06-01', markers: [NORMAL_LDL] },
      ],
    });

    expect(await screen.findByText(/^Fasting glucose needed a doctor on .*2026/)).toBeOnTheScreen();
  });

  test('shortens an earlier warning about many results', async () => {
    const markers = ['alt', 'ast', 'ggt'].map((code) => ({ code, name: code, value: 200, unit: 'U/L', refHigh: 50 }));
    await renderOverview({
      reports: [
        { reportDate: '2026-01-01', markers },
        { reportDate: '2026-06-01', markers: [NORMAL_LDL] },
      ],
    });

    expect(await screen.findByText(/^ALT and 2 other results needed a doctor/)).toBeOnTheScreen();
  });

  test('does not count an ungraded result as in range', async () => {
    const markers = [NORMAL_LDL, { code: 'custom:blood:example', name: 'Example', value: 1 }];
    await renderOverview({ reports: [{ reportDate: '2026-06-01', markers }] });

    expect(await screen.findByText('1 in range')).toBeOnTheScreen();
  });

  test('rolls over when the app returns on a later day', async () => {
    const setAppState = mockAppState();
    await renderApp({ seeds: [{ ...OWNER, logs: [{ date: getPastDate(0), steps: 8000 }] }] });
    await screen.findByText('Logged today');

    jest.setSystemTime(new Date(`${getPastDate(-1)}T08:00`));
    await setAppState('active');

    expect(await screen.findByText('Not logged today')).toBeOnTheScreen();
  });

  test('shows a checkup on its due date', async () => {
    await renderOverview({ nextCheckupDate: getPastDate(0) });

    expect(await screen.findByText('Checkup due')).toBeOnTheScreen();
  });
});

describe('Member Editor', () => {
  test('adds one member when the button is pressed twice', async () => {
    const { database } = await renderApp({ url: '/member/new' });
    fireEvent.changeText(await screen.findByLabelText('Name'), ' Leo ');
    await pressControl(/^Birth date/);
    pickDate(new Date(2018, 2, 1));
    await pressControl('Male', 'radio');
    await pressControl('Child', 'radio');

    const button = screen.getByRole('button', { name: 'Add member' });
    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('button', { name: 'Nudge Leo' });
    expect(await database.read(listMembers)).toMatchObject([
      { name: 'Maya' },
      { name: 'Leo', birthDate: '2018-03-01', sex: 'm', relation: 'child' },
    ]);
  });

  test('requires a relation', async () => {
    await renderApp({ url: '/member/new' });

    await pressControl('Add member');

    expect(await screen.findByText('Choose a relation.')).toBeOnTheScreen();
  });

  test('stores personal goals', async () => {
    const { database } = await renderDadScreen('/edit');
    fireEvent.changeText(await screen.findByLabelText('Personal steps goal'), '4,000');
    await pressControl('Water goal', 'switch');

    await pressControl('Save changes');

    await waitFor(async () =>
      expect((await database.read(listMembers))[1]).toMatchObject({ stepsGoal: 4000, hasWaterGoal: false }),
    );
  });

  test('keeps a field that synced while the form was open', async () => {
    const { database, members } = await renderDadScreen('/edit');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Papa');
    await act(() =>
      database.write((transaction) => updateRecord(transaction, 'member', members[1].id, { hasWaterGoal: false })),
    );

    await pressControl('Save changes');

    await waitFor(async () =>
      expect((await database.read(listMembers))[1]).toMatchObject({ name: 'Papa', hasWaterGoal: false }),
    );
  });

  test('offers no deletion for the own profile', async () => {
    await renderApp({ url: ([owner]) => `/member/${owner.id}/edit` });

    await screen.findByRole('button', { name: 'Save changes' });
    expect(screen.queryByRole('button', { name: 'Delete member' })).toBeNull();
  });

  test('keeps the member when deletion is cancelled', async () => {
    const { database } = await renderDadScreen('/edit');

    await pressControl('Delete member');
    await pressControl('Cancel');

    await screen.findByRole('button', { name: 'Delete member', disabled: false });
    expect(await database.read(listMembers)).toHaveLength(2);
  });
});

describe('Member Dashboard', () => {
  test('advises from the member’s own numbers', async () => {
    await renderDadScreen('', { logs: [{ date: getPastDate(0), sleepHours: 7.5, waterMl: 2000, steps: 2000 }] });

    expect(await screen.findByText(/^Steps average 2,000 a day/)).toBeOnTheScreen();
  });

  test('leaves a home reading out of the report list', async () => {
    const markers = [{ code: 'systolic_bp', name: 'Systolic', value: 118, unit: 'mmHg' }];
    await renderDadScreen('', { reports: [{ kind: 'home_reading', reportDate: '2026-06-01', markers }] });

    expect(await screen.findByRole('button', { name: 'Add the first report' })).toBeOnTheScreen();
  });

  test('leads from an unsaved report to its review', async () => {
    const { getPathname } = await renderApp({
      url: ([owner]) => `/member/${owner.id}`,
      prepareDevice: ({ database, members: [owner] }) =>
        database.write(async (transaction) => {
          const ids = { reportId: 'draft', memberId: owner.id };
          await transaction.insert(reportDrafts).values({ ...ids, status: 'failed', createdAt: 0 });
          await transaction.insert(reportPages).values({ ...ids, fileName: 'page.jpg', sortIndex: 0 });
        }),
    });

    await pressControl(/^New report, Couldn’t be read/);

    expect(getPathname()).toBe('/report/draft/review');
  });

  test('opens the coach for the displayed member', async () => {
    await renderOverview({});
    await pressControl(/^Dad,/);

    await pressControl('Ask coach');

    expect(await screen.findByPlaceholderText('Ask about Dad')).toBeOnTheScreen();
  });

  test('explains that a deleted member is gone', async () => {
    await renderApp({ url: '/member/unknown' });

    expect(await screen.findByText('This profile is no longer here')).toBeOnTheScreen();
  });
});

describe('Biological Age', () => {
  test('counts the logs that are still missing', async () => {
    await renderDadScreen('/bio-age', { logs: [{ date: getPastDate(0), steps: 8000 }] });

    expect(await screen.findByText(/^1 of 3 so far/)).toBeOnTheScreen();
  });

  test('leads from a missing height to the profile', async () => {
    const { getPathname } = await renderDadScreen('/bio-age', {
      reports: [{ reportDate: '2026-06-01', markers: [NORMAL_LDL] }],
    });

    await pressControl('BMI, Add a height to the profile');

    await screen.findByLabelText('Height in centimetres');
    expect(getPathname()).toMatch(/\/edit$/);
  });

  test('explains why a child has no estimate', async () => {
    await renderDadScreen('/bio-age', { birthDate: getPastDate(3000) });

    expect(await screen.findByText('Biological age starts at 18')).toBeOnTheScreen();
  });
});
