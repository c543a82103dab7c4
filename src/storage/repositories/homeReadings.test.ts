import { createTestDatabase, OWNER } from '@test/database';

import { loadMemberStatus } from '../queries/memberStatus';
import { listReportItems } from '../queries/reportList';
import { loadTrends } from '../queries/results';
import { deleteRecords, updateRecord } from '../records/changes';
import { createHomeReading, listHomeReadings, updateHomeReading } from './homeReadings';
import { getOwnMember } from './members';

const VALUES = { date: '2027-01-09', systolic: 148, diastolic: 92, pulse: 70 };
const LAB_REPORT = {
  reportDate: '2026-05-14',
  markers: [{ code: 'sodium', name: 'Sodium', value: 140, unit: 'mmol/L' }],
};

async function storeReading() {
  const database = await createTestDatabase([{ ...OWNER, reports: [LAB_REPORT] }]);
  const member = await database.read(getOwnMember);
  await database.write((transaction) => createHomeReading(transaction, member.id, VALUES));
  const listReadings = () => database.read((session) => listHomeReadings(session, member, 10));
  const [reading] = await listReadings();
  async function correctReading(fields) {
    await database.write((transaction) => updateHomeReading(transaction, reading, { ...VALUES, ...fields }));
    return (await listReadings())[0];
  }
  return { database, member, reading, listReadings, correctReading };
}

test('a reading counts towards urgency without replacing the latest report', async () => {
  const { database, member } = await storeReading();
  const status = await database.read((session) => loadMemberStatus(session, member, VALUES.date));

  expect(status).toMatchObject({
    attention: { urgency: 'consultation_required' },
    latestReport: { reportDate: '2026-05-14' },
  });
});

test('a reading is among the trends', async () => {
  const { database, member } = await storeReading();

  const markers = await database.read((session) => loadTrends(session, member));

  expect(markers.map(({ code }) => code).sort()).toEqual(['diastolic_bp', 'pulse', 'sodium', 'systolic_bp']);
});

test('a reading is not in the report list', async () => {
  const { database, member } = await storeReading();

  expect(await database.read((session) => listReportItems(session, member.id))).toHaveLength(1);
});

test('a correction keeps the marker ids', async () => {
  const { reading, correctReading } = await storeReading();

  expect(await correctReading({ systolic: 138 })).toMatchObject({
    systolic: 138,
    markers: reading.markers.map(({ id }) => ({ id })),
  });
});

test('clearing the pulse deletes its marker', async () => {
  const { correctReading } = await storeReading();

  expect((await correctReading({ pulse: null })).markers).toHaveLength(2);
});

test.each([
  [{ diastolic: 95 }, null],
  [{}, 1],
])('the correction %j leaves acknowledgedAt as %j', async (fields, expectedAcknowledgedAt) => {
  const { database, reading, correctReading } = await storeReading();
  await database.write((transaction) => updateRecord(transaction, 'report', reading.report.id, { acknowledgedAt: 1 }));

  expect((await correctReading(fields)).report.acknowledgedAt).toBe(expectedAcknowledgedAt);
});

test('a reading that lacks one pressure is not listed', async () => {
  const { database, reading, listReadings } = await storeReading();
  await database.write((transaction) => deleteRecords(transaction, 'marker', [reading.markers[1].id]));

  expect(await listReadings()).toEqual([]);
});
