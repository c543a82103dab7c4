import { createTestDatabase, OWNER } from '@test/database';

import { TODAY } from '@test/dates';
import { loadMemberStatus } from '../queries/memberStatus';
import { loadReportCapture } from '../queries/reportCapture';
import { loadTrends } from '../queries/results';
import { listReportMarkers } from './markers';
import { getOwnMember } from './members';

const REPORT_ID = '0b9f6d0e-6c1a-4d53-9d0a-3f1f6c2a7e03';
const HBA1C_IN_TWO_UNITS = [buildMarker('hba1c', '7.2', '%'), buildMarker('hba1c', '55', 'mmol/mol')];
const LATER_REPORT = { reportDate: TODAY, markers: [buildMarker('tsh', '2', 'mIU/L')] };

function buildMarker(code, valueText, unit) {
  return { code, name: code, value: Number(valueText), fractionDigitCount: valueText.split('.')[1]?.length ?? 0, unit };
}

async function runQuery(markers, query, otherReports = []) {
  const reports = [{ id: REPORT_ID, reportDate: '2026-06-01', markers }, ...otherReports];
  const database = await createTestDatabase([{ ...OWNER, reports }]);
  return database.read(async (session) => query(session, await getOwnMember(session), TODAY));
}

async function listValues(markers) {
  const results = await runQuery(markers, (session, member) => listReportMarkers(session, member, [REPORT_ID]));
  return results.map(({ value }) => value);
}

describe('a result printed twice', () => {
  test('counts once on the member’s card', async () => {
    const { attention } = await runQuery(HBA1C_IN_TWO_UNITS, loadMemberStatus);

    expect(attention).toMatchObject({ markers: [{ value: 7.2 }], earlierWarnings: [], summary: { totalCount: 1 } });
  });

  test('is one point of its trend, with no previous value', async () => {
    expect(await runQuery(HBA1C_IN_TWO_UNITS, loadTrends)).toMatchObject([
      { history: [{ value: 7.2 }], change: { kind: 'new' } },
    ]);
  });

  test('counts once when a summary page repeats it in the same unit', async () => {
    expect(await listValues([buildMarker('ldl', '160', 'mg/dL'), buildMarker('ldl', '160', 'mg/dl')])).toEqual([160]);
  });

  test('keeps the worse row when rounding separates the two', async () => {
    expect(await listValues([buildMarker('hba1c', '5.6', '%'), buildMarker('hba1c', '39', 'mmol/mol')])).toEqual([39]);
  });

  test('keeps both rows for editing', async () => {
    const { savedMarkers } = await runQuery(HBA1C_IN_TWO_UNITS, (session) => loadReportCapture(session, REPORT_ID));

    expect(savedMarkers).toHaveLength(2);
  });
});

describe('two measurements of one code in a report', () => {
  test.each([
    ['150', 'mg/dL', '151', 'mg/dL'],
    ['5.0', 'mmol/L', '99', 'mg/dL'],
  ])('are both kept: %s %s and %s %s', async (firstValue, firstUnit, secondValue, secondUnit) => {
    const markers = [
      buildMarker('glucose_random', firstValue, firstUnit),
      buildMarker('glucose_random', secondValue, secondUnit),
    ];

    expect(await listValues(markers)).toHaveLength(2);
  });

  test('keep the warning of the urgent one after a later report', async () => {
    const markers = ['5', '14', '6'].map((value) => buildMarker('glucose_random', value, 'mmol/L'));
    const { attention } = await runQuery(markers, loadMemberStatus, [LATER_REPORT]);

    expect(attention.earlierWarnings).toMatchObject([{ value: 14 }]);
  });
});
