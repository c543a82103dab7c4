import { TODAY } from '@test/dates';
import { buildLogs } from '@test/habits';

import { buildHabitSeries } from './series';

test('distinguishes a missing day and a blank value from a logged zero', () => {
  const logs = [...buildLogs([0]), ...buildLogs([1], { steps: null }), ...buildLogs([3], { steps: 0 })];

  const values = buildHabitSeries(logs, 'steps', 'week', TODAY).map(({ value }) => value);

  expect(values).toEqual([null, null, null, 0, null, null, 8000]);
});

test('has 30 points for a month', () => {
  expect(buildHabitSeries([], 'sleep', 'month', TODAY)).toHaveLength(30);
});

test('averages the logged days of each month for a year', () => {
  const logs = [...buildLogs([0], { steps: 4000 }), ...buildLogs([2, 20])];

  expect(buildHabitSeries(logs, 'steps', 'year', TODAY).slice(-3)).toEqual([
    { date: '2026-11-01', value: null },
    { date: '2026-12-01', value: 8000 },
    { date: '2027-01-01', value: 6000 },
  ]);
});
