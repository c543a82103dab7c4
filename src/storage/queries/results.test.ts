import { createTestDatabase, OWNER } from '@test/database';

import { TODAY } from '@test/dates';
import { createReadingHistory, createReportHistory } from '../../../dev/samples/resultSeeds';
import { CONVENTIONAL_LABORATORY, createLabReport, SI_LABORATORY } from '../../../dev/samples/sampleReports';
import { getOwnMember } from '../repositories/members';
import { loadDoctorSummary } from './doctorSummary';
import { loadReportDetail } from './reportDetail';
import { loadTrends } from './results';

const REPORT_ID = '0b9f6d0e-6c1a-4d53-9d0a-3f1f6c2a7e02';
const OPEN_REPORT = { ...createLabReport('2020-06-01', SI_LABORATORY, { glucose_fasting: 6.3 }), id: REPORT_ID };

async function runQuery(reports, query, otherMembers = []) {
  const database = await createTestDatabase([{ ...OWNER, reports }, ...otherMembers]);
  return database.read(async (session) => query(session, await getOwnMember(session)));
}

async function loadChange(otherReports, otherMembers = []) {
  const { markers } = await runQuery(
    [OPEN_REPORT, ...otherReports],
    (session) => loadReportDetail(session, REPORT_ID),
    otherMembers,
  );
  return markers[0].change;
}

describe('loadReportDetail', () => {
  test('compares an old report with the one before it, across units, however many came later', async () => {
    const earlierReport = createLabReport('2019-06-01', CONVENTIONAL_LABORATORY, { glucose_fasting: 104 });

    expect(await loadChange([earlierReport, ...createReportHistory(TODAY, 10, 1)])).toMatchObject({
      kind: 'further_out',
      difference: 0.5,
    });
  });

  test('does not compare with another report of the same date', async () => {
    expect((await loadChange([createLabReport('2020-06-01', SI_LABORATORY, { glucose_fasting: 5 })])).kind).toBe('new');
  });

  test('does not compare with the results of another member', async () => {
    const reports = [createLabReport('2019-06-01', SI_LABORATORY, { glucose_fasting: 5 })];

    expect((await loadChange([], [{ ...OWNER, relation: 'parent', reports }])).kind).toBe('new');
  });
});

describe('loadTrends', () => {
  test('keeps a code that the latest report did not measure', async () => {
    const markers = await runQuery([OPEN_REPORT, createLabReport(TODAY, SI_LABORATORY, { ldl: 3 })], loadTrends);

    expect(markers.map(({ code }) => code)).toEqual(['glucose_fasting', 'ldl']);
  });

  test('reads six values of a code that has thirty', async () => {
    const markers = await runQuery(createReportHistory(TODAY, 30, 1), loadTrends);

    expect(markers[0].history).toHaveLength(6);
  });
});

describe('loadDoctorSummary', () => {
  const loadSummary = (session, member) => loadDoctorSummary(session, member.id, TODAY);

  test('keeps a clinic pressure that many home readings followed', async () => {
    const clinicReport = {
      reportDate: '2026-12-01',
      markers: [{ code: 'systolic_bp', name: 'SBP', value: 172, unit: 'mmHg' }],
    };
    const { markers } = await runQuery([clinicReport, ...createReadingHistory(TODAY, 10)], loadSummary);

    expect(markers).toMatchObject([{ code: 'systolic_bp', value: 172 }]);
  });

  test('holds the readings of 30 days', async () => {
    const { readings } = await runQuery(createReadingHistory(TODAY, 45), loadSummary);

    expect([readings[0].date, readings.at(-1).date]).toEqual([TODAY, '2026-12-11']);
  });
});
