import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateRecord } from '@/storage/records/changes';
import { listHomeReadings } from '@/storage/repositories/homeReadings';
import { getOwnMember } from '@/storage/repositories/members';
import { mockAppState } from '@test/appState';
import { pressControl } from '@test/controls';
import { OWNER } from '@test/database';
import { renderApp } from '@test/renderApp';

import { createReportHistory } from '../../../dev/samples/resultSeeds';
import {
  CONVENTIONAL_LABORATORY,
  createReadingReport,
  createLabReport,
  SI_LABORATORY,
} from '../../../dev/samples/sampleReports';

const REPORTS = [
  createLabReport('2024-05-14', CONVENTIONAL_LABORATORY, { glucose_fasting: 104, hdl: 30, alt: 30 }),
  createLabReport('2025-12-14', SI_LABORATORY, { glucose_fasting: 6.2, hdl: 1.3, vitamin_d: 35 }),
];

async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

function renderMemberScreen(path, memberFields = {}) {
  return renderApp({ url: ([member]) => `/member/${member.id}/${path}`, seeds: [{ ...OWNER, ...memberFields }] });
}

describe('Results', () => {
  async function renderResults(reports = REPORTS) {
    await renderApp({
      url: '/results',
      seeds: [
        { ...OWNER, reports },
        { ...OWNER, name: 'Mum', relation: 'parent' },
      ],
    });
    await screen.findByText(/^Since/);
  }

  function listResultNames() {
    const rows = screen.queryAllByLabelText(/, (New|Steady|Improved|Further out)$/);
    return rows.map(({ props }) => props.accessibilityLabel.split(',')[0]);
  }

  test('lists the latest value of every code, with the panel that needs attention first', async () => {
    await renderResults();

    expect(listResultNames()).toEqual(['Vitamin D', 'Fasting glucose', 'HDL cholesterol', 'ALT']);
  });

  test('dates a result that is not from the latest report', async () => {
    await renderResults();

    expect(screen.getByRole('button', { name: /^ALT, .*2024/ })).toBeOnTheScreen();
  });

  test('finds a result by an alias that no report printed', async () => {
    await renderResults();
    await pressControl('Search');
    await typeText('Search results', 'alanine');

    expect(listResultNames()).toEqual(['ALT']);
  });

  test('counts a rise towards the range as improved', async () => {
    await renderResults();
    await pressControl('1 improved', 'checkbox');

    expect(listResultNames()).toEqual(['HDL cholesterol']);
  });

  test('offers to scan for a member without results', async () => {
    await renderResults();
    await pressControl('Mum', 'radio');

    expect(await screen.findByRole('button', { name: 'Scan a report' })).toBeOnTheScreen();
    expect(listResultNames()).toEqual([]);
  });

  test('mounts only the first rows of 100 results', async () => {
    await renderResults(createReportHistory('2025-12-14', 2, 100));

    expect(listResultNames().length).toBeGreaterThan(0);
    expect(listResultNames().length).toBeLessThan(20);
  });
});

describe('blood pressure at home', () => {
  async function renderReadings(reports = []) {
    const { database, members } = await renderMemberScreen('blood-pressure', { reports });
    return { database, listReadings: () => database.read((session) => listHomeReadings(session, members[0], 10)) };
  }

  test('a double tap saves 148/92 once', async () => {
    const { listReadings } = await renderReadings();
    await typeText('Systolic', '148/92');
    const button = screen.getByRole('button', { name: 'Save reading' });
    await act(async () => [button, button].forEach((control) => fireEvent.press(control)));

    await screen.findByText('Latest reading');
    expect(await listReadings()).toMatchObject([{ systolic: 148, diastolic: 92, pulse: null }]);
  });

  test.each([
    ['186/100', /^186\/100 is at a critical level.*get medical advice now/],
    ['85/55', /^85\/55 is at a level that a doctor should check/],
    ['118/76/38', /^A pulse of 38 is at a critical level/],
  ])('warns about %s before it is saved', async (text, expectedMessage) => {
    await renderReadings();
    await typeText('Systolic', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('refuses reversed numbers beside the fields', async () => {
    const { listReadings } = await renderReadings();
    await typeText('Systolic', '92/148');
    await pressControl('Save reading');

    expect(await screen.findByText(/^Diastolic must be lower than systolic/)).toBeOnTheScreen();
    expect(await listReadings()).toEqual([]);
  });

  test('keeps the typed numbers when the save fails', async () => {
    const { database } = await renderReadings();
    await typeText('Systolic', '128/82');
    jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressControl('Save reading');

    expect(database.write).toHaveBeenCalled();
    expect(screen.getByLabelText('Diastolic')).toHaveDisplayValue('82');
  });

  test('asks before leaving with an unsaved reading', async () => {
    await renderReadings();
    await typeText('Systolic', '128/82');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('explains the selected measurement of the latest reading', async () => {
    await renderReadings([createReadingReport('2025-12-14', 148, 92, 70)]);
    await pressControl('Diastolic', 'radio');
    await pressControl('Explain diastolic');

    expect(await screen.findByRole('heading', { name: 'Diastolic blood pressure' })).toBeOnTheScreen();
  });

  test('corrects a reading', async () => {
    await renderReadings([createReadingReport('2025-12-14', 148, 92, 70)]);
    await pressControl(/^Edit 148 over 92/);
    await typeText('Systolic', '118/78');
    await pressControl('Save changes');

    expect(await screen.findByRole('button', { name: /^Edit 118 over 78.*Normal$/ })).toBeOnTheScreen();
  });
});

describe('summary for the doctor', () => {
  async function renderSummary() {
    const app = await renderMemberScreen('summary', { reports: REPORTS });
    await typeText('Your questions', 'Repeat the test?');
    return { ...app, getStoredQuestions: async () => (await app.database.read(getOwnMember)).doctorQuestions };
  }

  test('shares a PDF with the question that was just typed', async () => {
    const { services } = await renderSummary();
    await pressControl('Share PDF');

    expect(services.fileSharing.sharePdf).toHaveBeenCalledWith(
      expect.stringMatching(/^Labkin-summary-Maya-.*\.pdf$/),
      expect.stringContaining('<li>Repeat the test?</li>'),
    );
  });

  test('stores the questions when the screen is left at once', async () => {
    const { getStoredQuestions } = await renderSummary();
    await pressControl('Back');

    expect(await getStoredQuestions()).toBe('Repeat the test?');
  });

  test('stores the questions when the app leaves the foreground', async () => {
    const setAppState = mockAppState();
    const { getStoredQuestions } = await renderSummary();
    await setAppState('background');

    expect(await getStoredQuestions()).toBe('Repeat the test?');
  });

  test('a change from another phone does not replace what is being typed', async () => {
    const { database, members } = await renderSummary();
    const fields = { name: 'Maya R', doctorQuestions: 'Other' };
    await act(() => database.write((transaction) => updateRecord(transaction, 'member', members[0].id, fields)));

    await screen.findByText('Maya R');
    expect(screen.getByLabelText('Your questions')).toHaveDisplayValue('Repeat the test?');
  });

  test('shows a failed save beside the field', async () => {
    const setAppState = mockAppState();
    const { database } = await renderSummary();
    jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await setAppState('background');

    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  });

  test('asks before leaving with questions that are too long to store', async () => {
    await renderSummary();
    await typeText('Your questions', 'x'.repeat(2005));
    expect(screen.getByText('This is too long to save. Remove 5 characters.')).toBeOnTheScreen();
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
