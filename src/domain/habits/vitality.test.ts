import { TODAY } from '@test/dates';
import { buildLogs, FULL_WEEK } from '@test/habits';

import { ADULT_GOALS, getDefaultGoals } from './goals';
import { computeVitality } from './vitality';

function computeScore(logs, goals = ADULT_GOALS) {
  return computeVitality(logs, goals, TODAY)?.score ?? null;
}

test.each([
  [[0], 85],
  [[0, 1], 89],
  [FULL_WEEK, 100],
])('scores on-target logs at day offsets %j as %i', (dayOffsets, expected) => {
  expect(computeScore(buildLogs(dayOffsets))).toBe(expected);
});

test('gives full points to a seven-day streak that ends yesterday', () => {
  expect(computeScore(buildLogs([1, 2, 3, 4, 5, 6, 7]))).toBe(100);
});

test('has no score when the only log is seven days old', () => {
  expect(computeScore(buildLogs([7]))).toBeNull();
});

test('ignores a log dated tomorrow', () => {
  expect(computeScore(buildLogs([-1]))).toBeNull();
});

test('has no score for an infant', () => {
  expect(computeScore(buildLogs([0]), getDefaultGoals(0))).toBeNull();
});

test('leaves a blank value out of its average', () => {
  expect(computeScore([...buildLogs([0]), ...buildLogs([3], { waterMl: null })])).toBe(85);
});

test('includes a zero in its average', () => {
  expect(computeScore([...buildLogs([0]), ...buildLogs([3], { steps: 0 })])).toBe(70);
});

test.each([6, 9])('gives half the sleep points for %i hours', (sleepHours) => {
  expect(computeScore(buildLogs([0], { sleepHours }))).toBe(70);
});

test('gives no extra points above a goal', () => {
  expect(computeScore(buildLogs([0], { waterMl: 5000, steps: 30000 }))).toBe(85);
});

test('rounds the sum and not the parts', () => {
  // 21 + 17.5 + 19.5 + 6.43 is 64.43; rounded parts would sum to 65.
  expect(computeScore(buildLogs([1, 2, 3], { sleepHours: 6.6, waterMl: 1400, steps: 5200 }))).toBe(64);
});

test('scales the other parts to 100 when a goal is off', () => {
  const logs = buildLogs(FULL_WEEK, { steps: 0 });

  expect(computeScore(logs, { ...ADULT_GOALS, steps: null })).toBe(100);
});
