import * as fc from 'fast-check';

import { IMPERIAL_UNITS, METRIC_UNITS } from '@test/habits';

import { createLogFields, createLogSchema, formatInitialTexts, stepHabitText } from './logForm';

const BLANK_TEXTS = { sleep: '', water: '', steps: '', weight: '' };

function parseTexts(texts, units = METRIC_UNITS) {
  return createLogSchema(createLogFields(null, units)).safeParse({ ...BLANK_TEXTS, ...texts });
}

function stepText(habit, text, direction) {
  return stepHabitText(habit, text, direction, createLogFields(null, METRIC_UNITS)[habit], 40);
}

test('reads a weight with a decimal comma', () => {
  expect(parseTexts({ weight: '71,4' }).data.weightKg).toBe(71.4);
});

test.each(['8,000', '8.000', '8 000', '8000'])('reads steps typed as %s', (steps) => {
  expect(parseTexts({ steps }).data.steps).toBe(8000);
});

test.each(['', '  ', '--'])('reads %j as no value', (water) => {
  expect(parseTexts({ water }).data.waterMl).toBeNull();
});

test.each([
  ['sleep', '25', 'Enter a number from 0 to 24.'],
  ['sleep', '-1', 'Enter a number from 0 to 24.'],
  ['sleep', 'seven', 'Enter a number.'],
  ['water', '10001', 'Enter a number from 0 to 10,000.'],
  ['steps', '100001', 'Enter a number from 0 to 100,000.'],
  ['steps', '8,00', 'Enter a whole number.'],
  ['weight', '1.9', 'Enter a number from 2 to 400.'],
])('rejects %s typed as %s', (habit, text, message) => {
  expect(parseTexts({ [habit]: text }).error.issues).toMatchObject([{ path: [habit], message }]);
});

test('states the limits in the display unit', () => {
  expect(parseTexts({ weight: '900' }, IMPERIAL_UNITS).error.issues[0].message).toBe(
    'Enter a number from 4.5 to 881.8.',
  );
});

test('stores imperial input as metric', () => {
  expect(parseTexts({ water: '64', weight: '160' }, IMPERIAL_UNITS).data).toMatchObject({
    waterMl: 1893,
    weightKg: 72.57,
  });
});

test.each([METRIC_UNITS, IMPERIAL_UNITS])('saves an unchanged log without drift in $weightUnit', (units) => {
  const storedValues = fc.record({
    sleepHours: fc.double({ min: 0, max: 24, noNaN: true }),
    waterMl: fc.integer({ min: 0, max: 10000 }),
    steps: fc.integer({ min: 0, max: 100000 }),
    weightKg: fc.double({ min: 2, max: 400, noNaN: true }),
  });

  fc.assert(
    fc.property(storedValues, (values) => {
      const fields = createLogFields(values, units);
      expect(createLogSchema(fields).parse(formatInitialTexts(fields))).toEqual(values);
    }),
    { seed: 1 },
  );
});

test('displays a weight typed in pounds as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 45, max: 8818 }), (tenths) => {
      const weight = (tenths / 10).toFixed(1);
      const { data } = parseTexts({ weight }, IMPERIAL_UNITS);
      expect(formatInitialTexts(createLogFields(data, IMPERIAL_UNITS)).weight).toBe(weight);
    }),
    { seed: 1 },
  );
});

test.each([
  ['weight', '74.2', 1, '74.3'],
  ['steps', '6,500', -1, '6,000'],
  ['sleep', '24', 1, '24.0'],
  ['water', '50', -1, '0'],
  ['water', '', 1, '100'],
  ['weight', '', 1, '70.0'],
])('steps %s from %j in direction %i to %s', (habit, text, direction, expected) => {
  expect(stepText(habit, text, direction)).toBe(expected);
});
