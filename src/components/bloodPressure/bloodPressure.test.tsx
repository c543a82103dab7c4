import { act, fireEvent, screen } from '@testing-library/react-native';

import { listHomeReadings } from '@/storage/repositories/homeReadings';
import { pressControl, typeText } from '@test/controls';
import { OWNER } from '@test/database';
import { renderApp } from '@test/renderApp';

import { createReadingReport } from '../../../dev/samples/sampleReports';

async function renderReadings(reports = []) {
  const { database, members } = await renderApp({
    url: ([owner]) => `/member/${owner.id}/blood-pressure`,
    seeds: [{ ...OWNER, reports }],
  });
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
