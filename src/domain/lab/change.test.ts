import { buildAssessedMarker } from '@test/markers';
import { computeChange, countChanges } from './change';

const GLUCOSE = { code: 'glucose_fasting', unit: 'mmol/L', refLow: 3.9, refHigh: 6.1 };

function getChange(previousFields, currentFields) {
  const marker = buildAssessedMarker(currentFields);
  return computeChange(marker, [marker, buildAssessedMarker({ reportDate: '2026-01-01', ...previousFields })]);
}

test.each([
  [6.3, 7, 'further_out'],
  [3.6, 3.2, 'further_out'],
  [6.1, 6.2, 'further_out'],
  [6.2, 3.1, 'further_out'],
  [7, 6.4, 'improved'],
  [3.2, 3.6, 'improved'],
  [6.2, 6.1, 'improved'],
  [4, 6, 'steady'],
  [7, 7.1, 'steady'],
])('classifies %d then %d on 3.9–6.1 as %s', (previousValue, value, expected) => {
  expect(getChange({ ...GLUCOSE, value: previousValue }, { ...GLUCOSE, value }).kind).toBe(expected);
});

test.each([
  [150, 80, 'further_out'],
  [115, 80, 'further_out'],
  [85, 80, 'not_comparable'],
  [80, 115, 'improved'],
])('classifies systolic %d then %d, where the range has no lower bound, as %s', (previousValue, value, expected) => {
  const systolic = { code: 'systolic_bp', unit: 'mmHg' };

  expect(getChange({ ...systolic, value: previousValue }, { ...systolic, value }).kind).toBe(expected);
});

test('does not call a fall from high to critically low glucose an improvement', () => {
  expect(getChange({ ...GLUCOSE, value: 9 }, { ...GLUCOSE, value: 2.5 }).kind).toBe('further_out');
});

test('detects a large relative fall below a wide range', () => {
  const ferritin = { code: 'ferritin', unit: 'ng/mL', refLow: 24, refHigh: 307 };

  expect(getChange({ ...ferritin, value: 20 }, { ...ferritin, value: 8 }).kind).toBe('further_out');
});

test('compares across units', () => {
  const change = getChange({ code: 'glucose_fasting', value: 126, unit: 'mg/dL' }, { ...GLUCOSE, value: 6.4 });

  expect(change).toMatchObject({ kind: 'improved', difference: -0.6 });
});

test('does not compare units that cannot be converted', () => {
  expect(getChange({ ...GLUCOSE, value: 98, unit: '' }, { ...GLUCOSE, value: 5.4 })).toMatchObject({
    kind: 'not_comparable',
    difference: null,
  });
});

test('gives a difference but no verdict without a range', () => {
  expect(getChange({ value: 4 }, { value: 6 })).toMatchObject({ kind: 'not_comparable', difference: 2 });
});

test('gives no verdict when a comparator hides the distance', () => {
  expect(getChange({ value: 100, comparator: '>', refHigh: 5 }, { value: 120, refHigh: 5 }).kind).toBe(
    'not_comparable',
  );
});

test.each(['2026-06-01', '2026-07-01'])('is new when the only other lab result is dated %s', (reportDate) => {
  expect(getChange({ ...GLUCOSE, value: 5, reportDate }, { ...GLUCOSE, value: 7, reportCreatedAt: 1 }).kind).toBe(
    'new',
  );
});

test('compares two home readings of one date', () => {
  const reading = { code: 'systolic_bp', unit: 'mmHg', reportKind: 'home_reading', reportDate: '2026-06-01' };

  expect(getChange({ ...reading, value: 150 }, { ...reading, value: 130, reportCreatedAt: 1 }).kind).toBe('improved');
});

test.each([
  ['Negative', '2+', 'further_out'],
  ['2+', 'Nil', 'improved'],
  ['Nil', 'Negative', 'steady'],
  ['1+', '3+', 'not_comparable'],
])('classifies the text %j then %j as %s', (previousText, textValue, expected) => {
  expect(getChange({ code: 'urine_glucose', textValue: previousText }, { code: 'urine_glucose', textValue }).kind).toBe(
    expected,
  );
});

test('counts changes by kind', () => {
  const changes = [5, 5.5, 7].map((value) => getChange({ ...GLUCOSE, value: 5 }, { ...GLUCOSE, value }));

  expect(countChanges(changes)).toEqual({ further_out: 1, improved: 0, steady: 2, new: 0, not_comparable: 0 });
});
