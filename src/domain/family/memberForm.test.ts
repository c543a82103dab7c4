import * as fc from 'fast-check';

import { TODAY } from '@test/dates';
import { buildMember, IMPERIAL_UNITS, METRIC_UNITS } from '@test/habits';

import { createMemberFormSchema, createMemberFormValues, suggestColor } from './memberForm';

function submitForm(changes, { member = buildMember(), units = METRIC_UNITS } = {}) {
  return createMemberFormSchema(member, units, TODAY).safeParse({
    ...createMemberFormValues(member, units),
    ...changes,
  });
}

function submitImperialHeight(feet, inches) {
  return submitForm({ heightCm: { centimeters: '', feet, inches } }, { units: IMPERIAL_UNITS });
}

test('names every required field of a blank form', () => {
  const { error } = submitForm({}, { member: { color: 'blue' } });

  expect(error.issues.map(({ path }) => path[0])).toEqual(['name', 'birthDate', 'sex', 'relation']);
});

test('stores a blank height and blank goals as null', () => {
  expect(submitForm({}).data).toMatchObject({
    heightCm: null,
    sleepGoalHours: null,
    waterGoalMl: null,
    stepsGoal: null,
  });
});

test('rejects a height typed in metres', () => {
  expect(submitForm({ heightCm: { centimeters: '1,75' } }).error.issues[0].message).toBe(
    'Enter a number from 30 to 260.',
  );
});

test.each([
  ['5', '9', 175.3],
  ['6', '', 182.9],
  ['', '22', 55.9],
])('stores %j ft %j in as %d cm', (feet, inches, expected) => {
  expect(submitImperialHeight(feet, inches).data.heightCm).toBe(expected);
});

test.each([
  ['5.9', '', 'Enter whole feet, and the rest as inches.'],
  ['5', '12', 'Enter 0 to 11 inches.'],
  ['9', '0', 'Enter a height from 1 ft to 8 ft 6 in.'],
])('rejects %j ft %j in', (feet, inches, message) => {
  expect(submitImperialHeight(feet, inches).error.issues).toMatchObject([{ path: ['heightCm'], message }]);
});

test('saves an unchanged imperial form without drift', () => {
  const storedFields = fc.record({
    heightCm: fc.double({ min: 30, max: 260, noNaN: true }),
    waterGoalMl: fc.integer({ min: 200, max: 6000 }),
  });

  fc.assert(
    fc.property(storedFields, (fields) => {
      expect(submitForm({}, { member: buildMember(fields), units: IMPERIAL_UNITS }).data).toMatchObject(fields);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('rejects a goal outside its limits', () => {
  expect(submitForm({ stepsGoal: '100' }).error.issues[0].message).toBe('Enter a number from 500 to 50,000.');
});

test('ignores the text of a goal that is turned off', () => {
  expect(submitForm({ stepsGoal: '100', hasStepsGoal: false }).data).toMatchObject({
    stepsGoal: null,
    hasStepsGoal: false,
  });
});

test('suggests a colour that nobody has', () => {
  expect(suggestColor([{ color: 'green' }, { color: 'pink' }])).toBe('blue');
});
