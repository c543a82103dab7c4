import { buildAssessedMarker } from '@test/markers';

import { describeWarning } from './warningText';

const TODAY = '2026-06-05';
const DAD = { name: 'Dad', isOwn: false };
const SEVERE_GLUCOSE = { code: 'glucose_fasting', value: 7, unit: 'mmol/L', refLow: 3.9, refHigh: 6.1 };

test.each([
  [SEVERE_GLUCOSE, 'Dad’s fasting glucose is well above its range.'],
  [{ code: 'hba1c', value: 6.5, unit: '%', refHigh: 6.4 }, 'Dad’s HbA1c is at a level that a doctor should check.'],
  [
    { code: 'potassium', value: 7, unit: 'mmol/L' },
    'Dad’s potassium is at a critical level. If the number is right and no doctor has seen it, get medical advice now.',
  ],
])('describes %j', (marker, expected) => {
  expect(describeWarning(DAD, buildAssessedMarker(marker), [], TODAY)).toBe(expected);
});

test('addresses the own member directly', () => {
  expect(describeWarning({ name: 'Maya', isOwn: true }, buildAssessedMarker(SEVERE_GLUCOSE), [], TODAY)).toMatch(
    /^Your /,
  );
});

test('counts the other urgent results', () => {
  const otherMarkers = ['alt', 'ast'].map((code) => buildAssessedMarker({ code, value: 200, refHigh: 50 }));

  expect(describeWarning(DAD, buildAssessedMarker(SEVERE_GLUCOSE), otherMarkers, TODAY)).toContain(
    '2 more results need a doctor too.',
  );
});

test('describes systolic and diastolic pressure as one result', () => {
  const systolic = buildAssessedMarker({ code: 'systolic_bp', value: 152, unit: 'mmHg' });
  const diastolic = buildAssessedMarker({ code: 'diastolic_bp', value: 94, unit: 'mmHg' });

  expect(describeWarning(DAD, systolic, [diastolic], TODAY)).toBe(
    'Dad’s blood pressure is at a level that a doctor should check.',
  );
});

test('dates a result that is more than 30 days old', () => {
  expect(describeWarning(DAD, buildAssessedMarker(SEVERE_GLUCOSE), [], '2026-07-02')).toMatch(
    /^Dad’s fasting glucose was well above its range \(.*2026\)\.$/,
  );
});
