import { act, screen } from '@testing-library/react-native';

import { selectRows } from '@/storage/records/rows';
import { updatePreferences } from '@/stores/preferences';
import { mockAppState } from '@test/appState';
import { pressControl, typeText } from '@test/controls';
import { OWNER } from '@test/database';
import { getPastDate } from '@test/dates';
import { readRows } from '@test/records';
import { renderApp } from '@test/renderApp';

import { seedLogs } from '../../../dev/samples/seed';

const VALUES = { sleepHours: 7.5, waterMl: 1750, steps: 8000, weightKg: 61.4 };

async function renderLog(loggedDayOffsets, options = {}) {
  const logs = loggedDayOffsets.map((dayOffset) => ({ date: getPastDate(dayOffset), ...VALUES }));
  const { database } = await renderApp({
    seeds: [{ ...OWNER, logs }],
    url: ([owner]) => `/member/${owner.id}/log`,
    ...options,
  });
  await screen.findByRole('button', { name: 'Save log' });
  return database;
}

/** Waits for the dashboard, which follows a save or a deletion. */
async function readStoredLogs(database) {
  await screen.findByText('Last 30 days');
  const logs = await database.read((session) => selectRows(session, 'dailyLog'));
  return logs.sort((first, second) => first.date.localeCompare(second.date));
}

test('starts a first log empty', async () => {
  await renderLog([]);

  expect(screen.getAllByDisplayValue('')).toHaveLength(4);
});

test('refuses a log without a value', async () => {
  await renderLog([]);

  await pressControl('Save log');

  expect(screen.getByText('Enter at least one value.')).toBeOnTheScreen();
});

test('fills in from the latest log when yesterday has none', async () => {
  await renderLog([20]);

  expect(screen.getByLabelText('Water')).toHaveDisplayValue('1,750');
});

test.each([
  ['a saved log', 0],
  ['a log filled in from yesterday', 1],
])('keeps a value that synced while %s was open', async (_description, dayOffset) => {
  const database = await renderLog([dayOffset]);
  const [owner] = await readRows(database, 'member');
  const syncedLog = { ...VALUES, date: getPastDate(0), waterMl: 500 };
  await act(() => database.write((transaction) => seedLogs(transaction, owner.id, [syncedLog])));

  await typeText('Steps', '9000');
  await pressControl('Save log');

  expect((await readStoredLogs(database)).at(-1)).toMatchObject({ waterMl: 500, steps: 9000 });
});

test('replaces yesterday’s water with the first preset and adds the second', async () => {
  await renderLog([1]);

  await pressControl('Set to 250 ml');
  await pressControl('Add 500 ml');

  expect(screen.getByLabelText('Water')).toHaveDisplayValue('750');
});

test('adds a preset to the water already saved today', async () => {
  await renderLog([0]);

  await pressControl('Add 250 ml');

  expect(screen.getByLabelText('Water')).toHaveDisplayValue('2,000');
});

test('steps a value by its step size', async () => {
  await renderLog([1]);

  await pressControl('Decrease Weight');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('61.3');
});

test('previews the score while typing', async () => {
  await renderLog([]);

  await typeText('Steps', '4000');

  expect(screen.getByLabelText('Vitality Score 15 of 100')).toBeOnTheScreen();
});

test('refuses an out-of-range value beside its field', async () => {
  await renderLog([1]);
  await typeText('Sleep', '25');

  await pressControl('Save log');

  expect(screen.getByText('Enter a number from 0 to 24.')).toBeOnTheScreen();
});

test('stores a cleared field as null', async () => {
  const database = await renderLog([0]);
  await typeText('Water', '');

  await pressControl('Save log');

  expect(await readStoredLogs(database)).toMatchObject([{ ...VALUES, waterMl: null }]);
});

test('stores the same metric values after saving in imperial units', async () => {
  const database = await renderLog([1], {
    prepareDevice: () => updatePreferences({ weightUnit: 'lb', volumeUnit: 'floz' }),
  });

  await pressControl('Save log');

  expect(await readStoredLogs(database)).toMatchObject([VALUES, VALUES]);
});

test('adds a log for a past day', async () => {
  const database = await renderLog([0]);
  await pressControl('Previous day');
  await screen.findByText(/^Yesterday,/);

  await pressControl('Save log');

  expect(await readStoredLogs(database)).toMatchObject([{ date: getPastDate(1) }, { date: getPastDate(0) }]);
});

test('opens today for a link with a future date', async () => {
  await renderLog([], { url: ([owner]) => `/member/${owner.id}/log?date=2999-01-01` });

  expect(screen.getByText(/^Today,/)).toBeOnTheScreen();
});

test('deletes a log after confirmation', async () => {
  const database = await renderLog([0]);

  await pressControl('Delete log');
  await pressControl('Delete');

  expect(await readStoredLogs(database)).toEqual([]);
});

test('asks before a date change discards typed input', async () => {
  await renderLog([1]);
  await typeText('Steps', '1234');

  await pressControl('Previous day');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Steps')).toHaveDisplayValue('1234');
});

test('keeps typed input when the save fails', async () => {
  const database = await renderLog([1]);
  await typeText('Steps', '1234');
  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));

  await pressControl('Save log');

  expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps')).toHaveDisplayValue('1234');
});

test('keeps the date and typed input when the app returns after midnight', async () => {
  const setAppState = mockAppState();
  await renderLog([1]);
  await typeText('Steps', '1234');

  jest.setSystemTime(new Date(`${getPastDate(-1)}T00:05`));
  await setAppState('active');

  expect(await screen.findByText(/^Yesterday,/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps')).toHaveDisplayValue('1234');
});
