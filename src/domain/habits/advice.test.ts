import { TODAY } from '@test/dates';
import { buildLogs, FULL_WEEK, IMPERIAL_UNITS, METRIC_UNITS } from '@test/habits';
import { buildAssessedMarker } from '@test/markers';

import { composeAdvice } from './advice';
import { ADULT_GOALS } from './goals';
import { computeVitality } from './vitality';

function getAdvice(values, { dayOffsets = FULL_WEEK, goals = ADULT_GOALS, markers = [], units = METRIC_UNITS } = {}) {
  return composeAdvice(computeVitality(buildLogs(dayOffsets, values), goals, TODAY), markers, units);
}

test('advises on the habit with the most points to gain', () => {
  expect(getAdvice({ waterMl: 1800, steps: 5200 })).toBe(
    'Steps average 5,200 a day. Walking 10 minutes more each day would add about 4 points.',
  );
});

test('states water in the display unit', () => {
  expect(getAdvice({ waterMl: 1400 }, { units: IMPERIAL_UNITS })).toContain('Another 20 fl oz');
});

test.each([
  [6, 'An earlier bedtime'],
  [10, 'A regular wake-up time'],
])('advises a sleeper of %i hours: %s', (sleepHours, expected) => {
  expect(getAdvice({ sleepHours })).toContain(expected);
});

test('names a habit that was never logged', () => {
  expect(getAdvice({ sleepHours: null })).toContain('Nothing is logged for sleep');
});

test('counts the days that complete the streak', () => {
  expect(getAdvice({}, { dayOffsets: [0] })).toContain('6 more days');
});

test('gives no advice on a habit without a goal', () => {
  expect(getAdvice({ steps: 0 }, { goals: { ...ADULT_GOALS, steps: null } })).toContain('Keep the same routine');
});

test('does not advise more water with reduced kidney function', () => {
  const markers = [buildAssessedMarker({ code: 'egfr', value: 40, unit: 'mL/min/1.73m²' })];

  expect(getAdvice({ waterMl: 800, steps: 7000 }, { markers })).toContain('Steps average');
});

test('does not advise more water with low sodium that has no urgency', () => {
  const markers = [buildAssessedMarker({ code: 'sodium', value: 132, unit: 'mmol/L' })];

  expect(getAdvice({ waterMl: 800, steps: 7000 }, { markers })).toContain('Steps average');
});

test('puts medical advice before habits with a critical result', () => {
  const markers = [buildAssessedMarker({ code: 'potassium', value: 7, unit: 'mmol/L' })];

  expect(getAdvice({ steps: 1000 }, { markers })).toContain('Get medical advice');
});
