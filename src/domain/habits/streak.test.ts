import { TODAY } from '@test/dates';
import { buildLogs } from '@test/habits';

import { countStreakDays } from './streak';

test('counts the run that ends today', () => {
  expect(countStreakDays(buildLogs([0, 1, 2, 4]), TODAY)).toBe(3);
});

test('counts the run that ends yesterday while today has no log', () => {
  expect(countStreakDays(buildLogs([1, 2]), TODAY)).toBe(2);
});

test('returns 0 when neither today nor yesterday has a log', () => {
  expect(countStreakDays(buildLogs([2, 3]), TODAY)).toBe(0);
});
