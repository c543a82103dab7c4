import { loadContext } from '@test/coach';
import { createTestDatabase } from '@test/database';
import { TODAY } from '@test/dates';

import { createSampleFamily } from '../../../dev/samples/sampleFamily';
import { buildCoachRequest } from './coachRequest';
import { summarizeRequest } from './contextSummary';

let database;

beforeAll(async () => {
  database = await createTestDatabase(createSampleFamily(TODAY));
});

async function buildRequest(question, history = []) {
  return buildCoachRequest({ ...(await loadContext(database, 'Dad', question)), history });
}

test('sends the markers that are asked about, then those that need attention', async () => {
  const { markers } = await buildRequest('Is his TSH okay?');

  expect(markers.map(({ label }) => label)).toEqual(['TSH', 'Fasting glucose', 'HbA1c', 'LDL cholesterol']);
});

test('sends each marker with its previous value', async () => {
  const { markers } = await buildRequest('fasting glucose');

  expect(markers[0]).toMatchObject({ value: '7.0', daysAgo: 5, previous: { value: '6.3', daysAgo: 240 } });
});

test.each([
  ['How is his sleep?', false],
  ['How is his weight?', true],
])('sends weight with "%s": %s', async (question, expected) => {
  expect((await buildRequest(question)).habits.some(({ habit }) => habit === 'weightKg')).toBe(expected);
});

test('replaces names in the question and the history', async () => {
  const request = await buildRequest('Can Dad walk with Leo?', [{ role: 'user', source: 'model', text: 'Maya asks' }]);

  expect(request).toMatchObject({ question: 'Can [parent] walk with [child]?', history: [{ text: '[user] asks' }] });
});

test('leaves messages that were answered on the device out of the history', async () => {
  const history = ['local', 'emergency'].map((source) => ({ role: 'user', source, text: 'Private' }));

  expect((await buildRequest('Why?', history)).history).toEqual([]);
});

test('summarizes the request for the context chip', async () => {
  expect(summarizeRequest(await buildRequest('Is his TSH okay?')).split('\n')).toEqual([
    'Parent · 68 · male · no name',
    'TSH 2.10 · Fasting glucose 7.0 · HbA1c 6.4 · LDL cholesterol 3.9',
    'With range, grade, date and previous value',
    '7-day sleep, water, steps, trend and goals',
  ]);
});
