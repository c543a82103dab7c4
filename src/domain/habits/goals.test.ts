import { TODAY } from '@test/dates';
import { buildMember } from '@test/habits';

import { getDefaultGoals, resolveGoals } from './goals';

test.each([
  [0, null, null, null],
  [1, 12.5, 900, null],
  [2, 12.5, 900, null],
  [3, 11.5, 1100, null],
  [4, 11.5, 1100, 8000],
  [6, 10.5, 1400, 8000],
  [12, 10.5, 1400, 8000],
  [13, 9, 1700, 8000],
  [17, 9, 1700, 8000],
  [18, 7.5, 2000, 8000],
])('defaults the goals at age %i', (ageYears, sleep, water, steps) => {
  expect(getDefaultGoals(ageYears)).toEqual({ sleep, water, steps });
});

test('prefers personal goals', () => {
  const member = buildMember({ sleepGoalHours: 8, waterGoalMl: 1500, stepsGoal: 4000 });

  expect(resolveGoals(member, TODAY)).toEqual({ sleep: 8, water: 1500, steps: 4000 });
});

test('drops goals that are turned off', () => {
  const member = buildMember({ waterGoalMl: 1500, hasWaterGoal: false, hasStepsGoal: false });

  expect(resolveGoals(member, TODAY)).toEqual({ sleep: 7.5, water: null, steps: null });
});

test('ignores a personal water goal for an infant', () => {
  expect(resolveGoals(buildMember({ birthDate: '2026-09-01', waterGoalMl: 500 }), TODAY).water).toBeNull();
});
