import { TODAY } from '@test/dates';
import { buildLogs, buildMember, FULL_WEEK } from '@test/habits';

import { computeRecap } from './recap';

function computeFamilyRecap(logsByName) {
  const inputs = Object.entries(logsByName).map(([name, logs]) => ({
    member: buildMember({ name }),
    logs,
    latestMarkers: [],
  }));
  return computeRecap(inputs, TODAY);
}

test('has no recap when nobody logged this week', () => {
  expect(computeFamilyRecap({ Sam: buildLogs([8]) })).toBeNull();
});

test('compares the score with the score seven days earlier', () => {
  const recap = computeFamilyRecap({ Sam: [...buildLogs([0]), ...buildLogs([7], { steps: 4000 })] });

  expect(recap.weeks[0].scoreChange).toBe(15);
});

test('has no score change in the first week', () => {
  expect(computeFamilyRecap({ Sam: buildLogs([0]) }).weeks[0].scoreChange).toBeNull();
});

test('counts a streak beyond seven days', () => {
  expect(computeFamilyRecap({ Sam: buildLogs([...FULL_WEEK, 7, 8]) }).weeks[0].streakDayCount).toBe(9);
});

test('selects the habit closest to its goal across the family', () => {
  const recap = computeFamilyRecap({
    Sam: buildLogs([0], { sleepHours: 6, waterMl: 1900 }),
    Ana: buildLogs([0], { steps: 2000, waterMl: 1900 }),
  });

  expect(recap.bestHabit).toMatchObject({ habit: 'water', goalRatio: 0.95 });
});

test('has no best habit when only weight was logged', () => {
  const logs = buildLogs([0], { sleepHours: null, waterMl: null, steps: null, weightKg: 70 });

  expect(computeFamilyRecap({ Sam: logs }).bestHabit).toBeNull();
});

test('suggests the member and habit with the most points to gain', () => {
  const { suggestion } = computeFamilyRecap({
    Sam: buildLogs(FULL_WEEK, { waterMl: 1500 }),
    Ana: buildLogs(FULL_WEEK, { steps: 2000 }),
  });

  expect([suggestion.week.member.name, suggestion.part.name]).toEqual(['Ana', 'steps']);
});

test('has no suggestion after a week on target', () => {
  expect(computeFamilyRecap({ Sam: buildLogs(FULL_WEEK) }).suggestion).toBeNull();
});
