import { CATALOG } from '@/domain/catalog/catalog';
import { buildAssessedMarker } from '@test/markers';
import { getBuiltInExplanation } from './explanation';

function getExplanation(fields, member = {}) {
  return getBuiltInExplanation(buildAssessedMarker(fields, member));
}

/** Returns every part of the low, in-range and high explanation of every catalog marker. */
function listAllParts(member = {}) {
  return CATALOG.flatMap(({ code }) =>
    [9, 15, 21].flatMap((value) => Object.values(getExplanation({ code, value, refLow: 10, refHigh: 20 }, member))),
  );
}

test('has specific text for every catalog marker', () => {
  expect(listAllParts().filter((part) => part.includes('no description'))).toEqual([]);
});

test('gives a child no advice about alcohol, smoking, weight loss or pregnancy', () => {
  const adultTopicPattern = /alcohol|beer|smoking|pregnan|menopause|extra weight|weight loss|los(e|ing).* weight/i;

  expect(listAllParts({ birthDate: '2018-01-01' }).filter((part) => adultTopicPattern.test(part))).toEqual([]);
});

describe('an infant', () => {
  const INFANT = { birthDate: '2026-05-20' };

  test('gets no advice about solid food, drinks or exercise', () => {
    const advice = CATALOG.flatMap(({ code }) =>
      [9, 15, 21].map((value) => getExplanation({ code, value, refLow: 10, refHigh: 20 }, INFANT).lifestyle),
    );

    expect(advice.filter((text) => /beans|nuts|drink|exercise/i.test(text))).toEqual([]);
  });

  test('with high bilirubin is not told that it is often harmless', () => {
    const explanation = getExplanation({ code: 'bilirubin_total', value: 19, unit: 'mg/dL', refHigh: 12 }, INFANT);

    expect(Object.values(explanation).join(' ')).not.toContain('harmless');
  });
});

test('does not let a value just short of critical wait for days', () => {
  expect(getExplanation({ code: 'sodium', value: 121, unit: 'mmol/L' }).seeDoctor).toContain('call today');
});

test('asks for a critical home reading to be measured again', () => {
  const reading = { code: 'systolic_bp', value: 190, unit: 'mmHg', reportKind: 'home_reading' };

  expect(getExplanation(reading).seeDoctor).toContain('measure again');
});

test('never addresses the reader as the patient', () => {
  expect(listAllParts().filter((part) => /\byour?\b/i.test(part))).toEqual([]);
});

test('names no dose', () => {
  expect(listAllParts().filter((part) => /\d ?(mg|µg|mcg|g|IU|ml)\b/.test(part))).toEqual([]);
});

test('explains an in-range critical value by the limit that it reached', () => {
  expect(getExplanation({ code: 'glucose_fasting', value: 40, unit: 'mg/dL', refHigh: 100 })).toMatchObject({
    meaning: expect.stringContaining('less sugar'),
    seeDoctor: expect.stringContaining('get medical advice now'),
  });
});

test.each([
  ['an ungraded value', { code: 'glucose_random', value: 12, unit: 'mmol/L' }],
  ['a mild value', { code: 'ferritin', value: 3, unit: 'ng/mL' }],
  ['a usually harmless value', { code: 'hdl', value: 2.4, refLow: 1, refHigh: 1.6 }],
])('agrees with the consultation banner for %s', (_description, fields) => {
  expect(getExplanation(fields).seeDoctor).toContain('promptly');
});

test('says that it does not know an unknown marker', () => {
  expect(getExplanation({ value: 12, refHigh: 10 }).meaning).toBe(
    'Labkin has no description of this test. The result is above the range on the report.',
  );
});

test('does not call an ungraded result in range', () => {
  expect(getExplanation({ code: 'mpv', value: 10, unit: 'fL' }).meaning).toContain('cannot tell');
});

test.each([
  ['2+', 'Sugar is spilling'],
  ['Negative', 'as expected'],
  ['See note', 'does not judge'],
  ['Not done', 'does not judge'],
  ['No sample received', 'does not judge'],
])('explains urine glucose %j', (textValue, expected) => {
  expect(getExplanation({ code: 'urine_glucose', textValue }).meaning).toContain(expected);
});
