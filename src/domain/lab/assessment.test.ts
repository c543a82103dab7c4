import { buildAssessedMarker } from '@test/markers';

function getAssessment(fields, member = {}) {
  return buildAssessedMarker(fields, member).assessment;
}

describe('range selection', () => {
  test('prefers the printed range to the built-in one', () => {
    expect(getAssessment({ code: 'alt', value: 48, unit: 'U/L', refLow: 10, refHigh: 55 })).toMatchObject({
      grade: 'normal',
      rangeSource: 'printed',
    });
  });

  test('grades by a printed range without a unit or a known code', () => {
    expect(getAssessment({ value: 7, refLow: 3.9, refHigh: 6.1 })).toMatchObject({
      grade: 'severe',
      direction: 'high',
    });
  });

  test.each([
    ['f', 'normal'],
    ['m', 'mild'],
  ])('uses the built-in range for sex %s', (sex, grade) => {
    expect(getAssessment({ code: 'hemoglobin', value: 12.6, unit: 'g/dL' }, { sex })).toMatchObject({
      grade,
      rangeSource: 'built_in',
    });
  });

  test.each([
    ['glucose_fasting', 'mg/dL', 70, 99],
    ['glucose_fasting', 'g/L', 0.7, 0.99],
    ['hba1c', '%', 4, 5.6],
    ['platelets', '/cumm', 150000, 450000],
    ['urine_acr', 'mg/mmol', null, 3],
  ])('expresses the built-in range of %s in %s', (code, unit, low, high) => {
    expect(getAssessment({ code, value: 1, unit }).range).toEqual({ low, high });
  });

  test.each([
    ['2008-06-01', null],
    ['2008-06-02', 'child'],
  ])('applies the built-in range from the 18th birthday (born %s)', (birthDate, expected) => {
    expect(getAssessment({ code: 'alt', value: 20, unit: 'U/L' }, { birthDate }).ungradedReason).toBe(expected);
  });

  test.each([
    ['no_range', { value: 5 }],
    ['no_range', { code: 'glucose_random', value: 5, unit: 'mmol/L' }],
    ['unrecognized_unit', { code: 'ldl', value: 3 }],
    ['unrecognized_unit', { code: 'creatinine', value: 80, unit: 'pmol/L' }],
    ['inconclusive_comparator', { value: 10, comparator: '<', refHigh: 5 }],
    ['text_result', { textValue: '0-2', refLow: 0, refHigh: 5 }],
  ])('gives the reason %s for %j', (ungradedReason, fields) => {
    expect(getAssessment(fields)).toMatchObject({ grade: null, ungradedReason });
  });

  test('rounds BMI to one decimal for the built-in range', () => {
    expect(getAssessment({ code: 'bmi', value: 24.94, unit: 'kg/m2' }).grade).toBe('normal');
  });

  test('grades a specific gravity printed without its point', () => {
    expect(getAssessment({ code: 'urine_specific_gravity', value: 1015 }).grade).toBe('normal');
  });
});

test.each([
  [2.4, true],
  [0.8, false],
])('notes only high HDL as usually harmless (%d)', (value, isUsuallyHarmless) => {
  expect(getAssessment({ code: 'hdl', value, refLow: 1, refHigh: 1.6 })).toMatchObject({
    grade: 'severe',
    urgency: 'consultation_required',
    isUsuallyHarmless,
  });
});

describe('text results', () => {
  test.each([
    ['2+', 'Negative', true],
    ['Trace', 'Nil', true],
    ['Reactive 1:64', 'Non Reactive', true],
    ['阳性', '阴性', true],
    ['+ve', '-ve', true],
    ['3+', 'Normal', true],
    ['Plenty', 'Nil', true],
    ['Many', 'None seen', true],
    ['Normal', 'Negative', false],
    ['Not Detected', 'Negative', false],
    ['Non-reactive', 'Negative', false],
    ['negativ', 'Negative', false],
    ['Trace', 'Negative/Trace', false],
    ['Positive', null, false],
    ['Amber', 'Yellow', false],
  ])('%j against %j differs: %s', (textValue, expectedText, expected) => {
    expect(getAssessment({ textValue, expectedText }).differsFromExpected).toBe(expected);
  });

  test('tags positive urine glucose when no expected text is printed', () => {
    expect(getAssessment({ code: 'urine_glucose', textValue: '2+' })).toMatchObject({
      expectedText: 'Negative',
      differsFromExpected: true,
    });
  });

  test('tags a dipstick number where negative is expected', () => {
    expect(getAssessment({ code: 'urine_glucose', value: 100, expectedText: 'Negative' }).differsFromExpected).toBe(
      true,
    );
  });
});
