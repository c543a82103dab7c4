import { ADULT_GOALS } from '@/domain/habits/goals';
import { TODAY } from '@test/dates';
import { buildLogs } from '@test/habits';

import { computeVitality } from '@/domain/habits/vitality';
import { computeHabitContribution } from './contributions';

test('rounds a habit’s reduction of exactly 0.05 years to 0.1', () => {
  const vitality = computeVitality(buildLogs([0, 1, 2], { steps: 4100 }), ADULT_GOALS, TODAY);

  expect(computeHabitContribution('steps', true, vitality).years).toBe(-0.1);
});
