import * as fc from 'fast-check';

import { gradeMeasurement } from './grade';

function getGrade(value, low, high, comparator = null) {
  return gradeMeasurement({ value, comparator }, { low, high })?.grade ?? null;
}

test.each([
  [3.9, 'normal'],
  [6.1, 'normal'],
  [6.2, 'mild'],
  [6.32, 'mild'],
  [3.68, 'mild'],
  [6.33, 'moderate'],
  [6.76, 'moderate'],
  [3.24, 'moderate'],
  [6.77, 'severe'],
  [3.23, 'severe'],
  [7, 'severe'],
])('grades %d on 3.9–6.1 as %s', (value, expected) => {
  expect(getGrade(value, 3.9, 6.1)).toBe(expected);
});

test('assigns the 10% and 30% boundaries of any range to the lower grade', () => {
  fc.assert(
    fc.property(fc.nat(99999), fc.integer({ min: 1, max: 9999 }), (low, width) => {
      const high = low + width;
      const grades = [1, 3].map((tenths) => getGrade((high * 10 + width * tenths) / 1000, low / 100, high / 100));

      expect(grades).toEqual(['mild', 'moderate']);
    }),
    { seed: 20260601 },
  );
});

test.each([
  [5.5, null, 5, 'mild'],
  [42, 60, null, 'moderate'],
  [-1.1, -1, null, 'mild'],
])('uses a lone bound as the width for %d on %s–%s', (value, low, high, expected) => {
  expect(getGrade(value, low, high)).toBe(expected);
});

test('grades a value outside a range of zero width as moderate', () => {
  expect(getGrade(9, 0, 0)).toBe('moderate');
});

test.each([
  ['<', 0.4, null, 5, 'normal'],
  ['<', 5, null, 5, 'normal'],
  ['>', 90, 60, null, 'normal'],
  ['<', 60, 60, null, 'mild'],
  ['>', 5.5, null, 5, 'moderate'],
])('treats %s%d as just past the number', (comparator, value, low, high, expected) => {
  expect(getGrade(value, low, high, comparator)).toBe(expected);
});

test.each([
  ['<', 10, null, 5],
  ['>', 60, 90, null],
])('does not grade %s%d, which points towards its range', (comparator, value, low, high) => {
  expect(getGrade(value, low, high, comparator)).toBeNull();
});
