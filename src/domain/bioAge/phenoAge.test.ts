import { TODAY } from '@test/dates';
import { buildAssessedMarker } from '@test/markers';

import { computePhenoAge } from './phenoAge';

const REPORT_DATE = '2026-06-01';
const BIRTH_DATE = '1991-06-01';
const INPUTS = [
  ['albumin', 'g/L'],
  ['creatinine', 'µmol/L'],
  ['glucose_fasting', 'mmol/L'],
  ['crp', 'mg/dL'],
  ['lymphocytes_pct', '%'],
  ['mcv', 'fL'],
  ['rdw_cv', '%'],
  ['alp', 'U/L'],
  ['wbc', '10^9/L'],
];
const VALUES_AT_35 = [46, 80, 4.9, 0.08, 33, 89, 12.4, 62, 5.6];
const VALUES_AT_60 = [42, 88, 5.8, 0.25, 27, 91, 13.5, 78, 6.8];

function buildPanel(overridesByCode = {}, values = VALUES_AT_35) {
  return INPUTS.map(([code, unit], index) =>
    buildAssessedMarker({ code, unit, value: values[index], reportDate: REPORT_DATE, ...overridesByCode[code] }),
  );
}

test.each([
  [BIRTH_DATE, VALUES_AT_35, 24.3825],
  ['1966-06-01', VALUES_AT_60, 58.6607],
])('matches the reference value for a person born %s', (birthDate, values, expected) => {
  expect(computePhenoAge(buildPanel({}, values), birthDate, TODAY).phenoAge).toBeCloseTo(expected, 3);
});

test('converts other units', () => {
  const markers = buildPanel({
    albumin: { value: 4.6, unit: 'g/dL' },
    crp: { code: 'hs_crp', value: 0.8, unit: 'mg/L' },
  });

  expect(computePhenoAge(markers, BIRTH_DATE, TODAY).phenoAge).toBeCloseTo(24.3825, 3);
});

test('uses an older complete date over a newer incomplete one', () => {
  const newerMarker = buildAssessedMarker({ code: 'albumin', value: 30, unit: 'g/L', reportDate: TODAY });

  expect(computePhenoAge([newerMarker, ...buildPanel()], BIRTH_DATE, TODAY)).toMatchObject({
    status: 'ready',
    date: REPORT_DATE,
  });
});

test('uses the newer of two complete dates', () => {
  const newerPanel = buildPanel().map((marker) => ({ ...marker, reportDate: TODAY }));

  expect(computePhenoAge([...buildPanel(), ...newerPanel], BIRTH_DATE, TODAY).date).toBe(TODAY);
});

test.each([
  ['is zero', { value: 0 }],
  ['is only a limit', { comparator: '<' }],
  ['has no unit', { unit: '' }],
  ['has another date', { reportDate: TODAY }],
])('lists CRP as missing when it %s', (_, crp) => {
  expect(computePhenoAge(buildPanel({ crp }), BIRTH_DATE, TODAY)).toEqual({
    status: 'incomplete',
    missingLabels: ['CRP'],
    date: REPORT_DATE,
  });
});

test('lists an input as missing when its value and range contradict its unit', () => {
  const markers = buildPanel({ albumin: { value: 4.6, unit: 'g/L', refLow: 3.5, refHigh: 5.2 } });

  expect(computePhenoAge(markers, BIRTH_DATE, TODAY).missingLabels).toEqual(['Albumin']);
});

test('lists all nine inputs without a report', () => {
  expect(computePhenoAge([], BIRTH_DATE, TODAY).missingLabels).toHaveLength(9);
});

test('has no estimate under 20', () => {
  expect(computePhenoAge(buildPanel(), '2007-06-01', TODAY)).toEqual({ status: 'too_young' });
});

test('ignores a report from before the 20th birthday', () => {
  expect(computePhenoAge(buildPanel(), '2006-12-01', TODAY)).toMatchObject({ status: 'incomplete', date: null });
});
