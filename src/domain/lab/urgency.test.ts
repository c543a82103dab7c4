import { buildAssessedMarker } from '@test/markers';

const CHILD = { birthDate: '2016-01-01' };

/** The printed range contains the value, so only a limit can raise the urgency. */
function getUrgency(code, value, unit, member = {}) {
  return buildAssessedMarker({ code, value, unit, refLow: 0, refHigh: value }, member).assessment.urgency;
}

test.each([
  ['neutrophils_abs', 0.4, '10^9/L'],
  ['glucose_fasting', 40, 'mg/dL'],
  ['glucose_random', 54, 'mg/dL'],
  ['potassium', 6, 'mEq/L'],
  ['calcium', 13, 'mg/dL'],
  ['platelets', 50000, '/uL'],
  ['hemoglobin', 7, 'gm%'],
  ['systolic_bp', 180, 'mmHg'],
  ['pulse', 131, '/min'],
  ['inr', 5, ''],
])('%s %d %s is critical', (code, value, unit) => {
  expect(getUrgency(code, value, unit)).toBe('critical');
});

describe.each([
  ['systolic_bp', 'mmHg', 140, 139],
  ['systolic_bp', 'mmHg', 89, 90],
  ['diastolic_bp', 'mmHg', 90, 89],
  ['spo2', '%', 93, 94],
  ['egfr', 'mL/min/1.73m2', 59, 60],
  ['glucose_fasting', 'mmol/L', 7, 6.99],
  ['glucose_fasting', 'mg/dL', 126, 125],
  ['glucose_fasting', 'g/L', 1.26, 1.25],
  ['glucose_fasting', 'mg/dL', 69, 70],
  ['glucose_random', 'mmol/L', 11.1, 11],
  ['glucose_2h', 'mg/dL', 200, 199],
  ['hba1c', '%', 6.5, 6.4],
  ['hba1c', 'mmol/mol', 48, 47],
  ['ldl', 'mg/dL', 190, 188],
  ['triglycerides', 'mg/dL', 500, 499],
  ['tsh', 'uIU/mL', 0.09, 0.1],
  ['tsh', 'mU/L', 10, 9.999],
  ['ferritin', 'ng/mL', 14, 15],
  ['vitamin_b12', 'pg/mL', 199, 200],
  ['vitamin_d', 'ng/mL', 11.9, 12],
  ['neutrophils_abs', 'cells/uL', 990, 1000],
  ['platelets', 'G/L', 99, 100],
])('%s in %s', (code, unit, reachingValue, nearValue) => {
  test(`requires a consultation at ${reachingValue}`, () => {
    expect(getUrgency(code, reachingValue, unit)).toBe('consultation_required');
  });

  test(`has no urgency at ${nearValue}`, () => {
    expect(getUrgency(code, nearValue, unit)).toBe('none');
  });
});

test.each([
  ['pulse', 135, 'bpm', 'none'],
  ['systolic_bp', 85, 'mmHg', 'none'],
  ['glucose_fasting', 126, 'mg/dL', 'critical'],
  ['glucose_random', 11.1, 'mmol/L', 'critical'],
  ['sodium', 130, 'mmol/L', 'critical'],
  ['urea', 10, 'mmol/L', 'critical'],
  ['bun', 28, 'mg/dL', 'critical'],
  ['creatinine', 200, 'umol/L', 'critical'],
])('for a child, %s %d %s has urgency %s', (code, value, unit, expected) => {
  expect(getUrgency(code, value, unit, CHILD)).toBe(expected);
});

test('requires a consultation for any out-of-range result under age 1', () => {
  const marker = buildAssessedMarker({ value: 10.1, refHigh: 10 }, { birthDate: '2026-01-01' });

  expect(marker.assessment).toMatchObject({ grade: 'mild', urgency: 'consultation_required' });
});

test('requires a consultation for a tumour marker above its range', () => {
  const marker = buildAssessedMarker({ code: 'psa_total', value: 4.1, refHigh: 4 });

  expect(marker.assessment).toMatchObject({ grade: 'mild', urgency: 'consultation_required' });
});

test('lets a comparator reach an exclusive limit', () => {
  const marker = buildAssessedMarker({ code: 'egfr', comparator: '<', value: 60, unit: 'mL/min', refLow: 60 });

  expect(marker.assessment).toMatchObject({ grade: 'mild', urgency: 'consultation_required' });
});

test('applies no limit without a unit', () => {
  expect(getUrgency('glucose_fasting', 90, '')).toBe('none');
});

test.each([
  ['platelets', 260, '/uL', 150, 400],
  ['hemoglobin', 13.5, 'g/L', 12, 16],
  ['hemoglobin', 135, 'g/dL', 120, 160],
  ['glucose_random', 95, 'mmol/L', 70, 140],
  ['calcium', 9.4, 'mmol/L', 8.6, 10.2],
  ['hba1c', 36, '%', 20, 42],
])('applies no limit to %s %d %s, whose range %d–%d contradicts the unit too', (code, value, unit, refLow, refHigh) => {
  const marker = buildAssessedMarker({ code, value, unit, refLow, refHigh });

  expect(marker.assessment).toMatchObject({ grade: 'normal', urgency: 'none' });
});

test('applies the limit when only the range contradicts the unit', () => {
  const marker = buildAssessedMarker({ code: 'potassium', value: 6.5, unit: 'mmol/L', refLow: 350, refHigh: 510 });

  expect(marker.assessment.urgency).toBe('critical');
});

test('applies the limit with a range that is only unusually low', () => {
  const marker = buildAssessedMarker({ code: 'ferritin', value: 8, unit: 'ng/mL', refLow: 6, refHigh: 24 });

  expect(marker.assessment.urgency).toBe('consultation_required');
});
