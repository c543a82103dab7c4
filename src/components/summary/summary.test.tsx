import { act, screen } from '@testing-library/react-native';

import { updateRecord } from '@/storage/records/changes';
import { getOwnMember } from '@/storage/repositories/members';
import { mockAppState } from '@test/appState';
import { pressControl, typeText } from '@test/controls';
import { OWNER } from '@test/database';
import { renderApp } from '@test/renderApp';

import { createLabReport, SI_LABORATORY } from '../../../dev/samples/sampleReports';

async function renderSummary() {
  const reports = [createLabReport('2025-12-14', SI_LABORATORY, { glucose_fasting: 6.2 })];
  const app = await renderApp({ url: ([owner]) => `/member/${owner.id}/summary`, seeds: [{ ...OWNER, reports }] });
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

test('says how much to remove from questions that are too long', async () => {
  await renderSummary();
  await typeText('Your questions', 'x'.repeat(2005));

  expect(screen.getByText('This is too long to save. Remove 5 characters.')).toBeOnTheScreen();
});

test('asks before leaving with questions that are too long to store', async () => {
  await renderSummary();
  await typeText('Your questions', 'x'.repeat(2005));
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
