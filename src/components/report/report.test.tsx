import { screen, waitFor } from '@testing-library/react-native';

import { getReport } from '@/storage/repositories/reports';
import { pressControl } from '@test/controls';
import { OWNER } from '@test/database';
import { renderApp } from '@test/renderApp';

import { createReportHistory, EDGE_CASE_MARKERS as MARKERS } from '../../../dev/samples/resultSeeds';
import { CONVENTIONAL_LABORATORY, createLabReport } from '../../../dev/samples/sampleReports';

const REPORT_ID = '0b9f6d0e-6c1a-4d53-9d0a-3f1f6c2a7e02';
const GLUCOSE = {
  code: 'glucose_fasting',
  name: 'Glucose',
  value: 7,
  fractionDigitCount: 1,
  unit: 'mmol/L',
  refLow: 3.9,
  refHigh: 6.1,
};
const EARLIER_REPORT = createLabReport('2025-05-14', CONVENTIONAL_LABORATORY, { glucose_fasting: 104 });

async function renderReport(
  markers,
  { otherReports = [], otherMembers = [], reportFields = {}, memberFields = {} } = {},
) {
  const reports = [{ id: REPORT_ID, reportDate: '2025-12-14', markers, ...reportFields }, ...otherReports];
  const app = await renderApp({
    url: `/report/${REPORT_ID}`,
    seeds: [{ ...OWNER, ...memberFields, reports }, ...otherMembers],
  });
  await screen.findByText('Next steps');
  return { ...app, getStoredReport: () => app.database.read((session) => getReport(session, REPORT_ID)) };
}

async function renderMarker(marker, options = {}) {
  await renderReport([marker], options);
  await pressControl(/, (New|Further out|Not compared)$/);
  await screen.findByText('As recorded');
}

describe('Report Detail', () => {
  test('groups the results by grade, severe first', async () => {
    await renderReport([MARKERS.builtInRange, MARKERS.harmless, GLUCOSE]);

    const headers = screen.getAllByText(/^(Severe|Mild|Normal) · 1$/).map(({ props }) => props.children);
    expect(headers).toEqual(['Severe · 1', 'Mild · 1', 'Normal · 1']);
  });

  test('shows both banners, each naming its results', async () => {
    await renderReport([MARKERS.critical, MARKERS.mildButUrgent]);

    expect(screen.getByText(/^The potassium reached a critical level.*get medical advice now/)).toBeOnTheScreen();
    expect(screen.getByText(/^Ask about the ferritin/)).toBeOnTheScreen();
  });

  test('shows no banner for a mild result', async () => {
    await renderReport([{ ...GLUCOSE, value: 6.2 }]);

    expect(screen.queryByText('See a doctor promptly')).toBeNull();
  });

  test('counts ungraded and unexpected results apart from those in range', async () => {
    await renderReport([MARKERS.builtInRange, MARKERS.unknown, MARKERS.unexpectedText]);

    for (const text of ['1 of 1 in range', '2 not graded', '1 differs from expected']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('says once what a grade is', async () => {
    await renderReport([GLUCOSE, MARKERS.harmless]);

    expect(screen.getAllByText(/how far a result is from its range/)).toHaveLength(1);
  });

  test('a collapsed normal group still shows its urgent and unexpected results', async () => {
    await renderReport(Object.values(MARKERS));

    expect(screen.getByRole('button', { name: /^Fasting glucose, 66 mg\/dL, Normal, See a doctor/ })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Urine protein.*Differs from expected, Expected: Negative/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Sodium')).toBeNull();
  });

  test('shows the change since the previous result in the current unit', async () => {
    await renderReport([GLUCOSE], { otherReports: [EARLIER_REPORT] });

    expect(screen.getByRole('button', { name: /High · up 1.2 since May, Further out$/ })).toBeOnTheScreen();
  });

  test('keeps its banner after "Discussed with a doctor"', async () => {
    await renderReport([GLUCOSE]);
    await pressControl('Discussed with a doctor', 'switch');

    await screen.findByRole('switch', { checked: true });
    expect(screen.getByText('See a doctor promptly')).toBeOnTheScreen();
  });
});

describe('report options', () => {
  test('editing opens the saved results in Review', async () => {
    await renderReport([GLUCOSE]);
    for (const name of ['Report options', 'Edit results or date']) await pressControl(name);

    expect(await screen.findByRole('button', { name: /^Edit Fasting glucose/ })).toBeOnTheScreen();
  });

  test('cancelling the deletion keeps the report', async () => {
    const { getStoredReport } = await renderReport([GLUCOSE]);
    for (const name of ['Report options', 'Delete report', 'Cancel']) await pressControl(name);

    expect(await getStoredReport()).not.toBeNull();
  });

  test('deleting leaves the screen', async () => {
    const { getStoredReport, getPathname, members } = await renderReport([GLUCOSE]);
    for (const name of ['Report options', 'Delete report', 'Delete']) await pressControl(name);

    await waitFor(() => expect(getPathname()).toBe(`/member/${members[0].id}`));
    expect(await getStoredReport()).toBeNull();
  });

  test('says where the pages of a synced report are', async () => {
    await renderReport([GLUCOSE], { reportFields: { pageCount: 2 } });
    await pressControl('Report options');

    expect(screen.getByText('They stay on the phone that scanned them')).toBeOnTheScreen();
  });

  test('does not move a report to a member who was born after it', async () => {
    await renderReport([GLUCOSE], {
      otherMembers: [{ name: 'Ivy', birthDate: '2025-12-15', sex: 'f', relation: 'child' }],
    });
    for (const name of ['Report options', 'Move to another member']) await pressControl(name);

    expect(screen.getByText('Born after the date of this report')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Ivy/ })).toBeNull();
  });
});

describe('Marker Detail', () => {
  test.each([
    ['critical', 'Check this result now'],
    ['normalButUrgent', /^This level matters whatever its grade/],
    ['harmless', 'A result on this side of the range is usually harmless.'],
    ['comparator', 'Range printed on the report'],
    ['builtInRange', 'Labkin’s built-in range for adults'],
    ['inconclusive', /gives a limit, not an exact number/],
    ['unknown', /Labkin has none built in/],
    ['unexpectedText', 'Expected: Negative'],
  ])('the %s case shows %s', async (markerName, expectedText) => {
    await renderMarker(MARKERS[markerName]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says why a child’s result without a printed range has no grade', async () => {
    await renderMarker(MARKERS.builtInRange, { memberFields: { birthDate: '2015-01-01' } });

    expect(screen.getByText(/own ranges are for adults/)).toBeOnTheScreen();
  });

  test('charts an earlier result in the unit of the latest one', async () => {
    await renderMarker(GLUCOSE, { otherReports: [EARLIER_REPORT] });

    expect(screen.getByLabelText(/history, 2 results.*7.0 mmol\/L.*5.8 mmol\/L/)).toBeOnTheScreen();
  });

  test('lists a value that cannot be converted, and does not chart it', async () => {
    const otherReports = [{ reportDate: '2025-05-14', markers: [{ ...GLUCOSE, value: 104, unit: 'units' }] }];
    await renderMarker(GLUCOSE, { otherReports });

    expect(screen.getByRole('button', { name: /^104.0 units/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/history, 2 results/)).toBeNull();
  });

  test('reveals the rest of a long history on request', async () => {
    await renderMarker(GLUCOSE, { otherReports: createReportHistory('2025-05-14', 8, 1) });
    await pressControl('Show earlier results');

    expect(screen.getAllByRole('button', { name: /^[\d.]+ mmol\/L, / })).toHaveLength(9);
  });
});
