import { roundToDecimals, roundToSignificantDigits } from './arithmetic';

test.each([
  [1.005, 2, 1.01],
  [-0.25, 1, -0.3],
  [-0.04, 1, 0],
  [24.95, 1, 25],
])('roundToDecimals(%d, %d) is %d', (value, digitCount, expected) => {
  expect(roundToDecimals(value, digitCount)).toBe(expected);
});

test.each([
  [6.99426, 6.99],
  [245500, 246000],
  [0.0012345, 0.00123],
  [0, 0],
])('rounds %d to %d at three significant digits', (value, expected) => {
  expect(roundToSignificantDigits(value, 3)).toBe(expected);
});
