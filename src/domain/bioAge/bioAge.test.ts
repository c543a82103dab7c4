import * as fc from 'fast-check';

import { TODAY } from '@test/dates';
import { buildLogs, buildMember, FULL_WEEK } from '@test/habits';
import { buildAssessedMarker } from '@test/markers';

import { shiftDate } from '@/domain/dates';
import { resolveGoals } from '@/domain/habits/goals';
import { computeVitality } from '@/domain/habits/vitality';
import { computeBioAge } from './bioAge';

const NORMAL_LDL = { code: 'ldl', value: 2, unit: 'mmol/L', refHigh: 3.4 };
const SEVERE_MARKERS = [
  { code: 'systolic_bp', value: 190, unit: 'mmHg' },
  { code: 'ldl', value: 5.5, unit: 'mmol/L' },
  { code: 'glucose_fasting', value: 9, unit: 'mmol/L' },
  { code: 'hba1c', value: 9, unit: '%' },
  { code: 'uric_acid', value: 600, unit: 'µmol/L' },
];

function estimateAge({ markers = [], logs = [], weightKg = null, ...memberFields }) {
  const member = buildMember(memberFields);
  const goals = resolveGoals(member, TODAY);
  const latestMarkers = markers.map((marker) => buildAssessedMarker({ reportDate: TODAY, ...marker }, member));
  const latestWeight = weightKg && { weightKg, date: TODAY };
  return computeBioAge(
    { member, goals, latestMarkers, latestWeight, vitality: computeVitality(logs, goals, TODAY) },
    TODAY,
  );
}

function getContribution(input, profile) {
  return estimateAge(profile).contributions.find((contribution) => contribution.input === input);
}

describe('availability', () => {
  test('has no estimate on the day before the 18th birthday', () => {
    expect(estimateAge({ birthDate: '2009-01-10', logs: buildLogs(FULL_WEEK) })).toEqual({ status: 'child' });
  });

  test('has no estimate with two logs and no report', () => {
    expect(estimateAge({ logs: buildLogs([0, 1]) })).toEqual({ status: 'insufficient_data', loggedDayCount: 2 });
  });

  test('estimates from three logs', () => {
    expect(estimateAge({ logs: buildLogs([0, 2, 4]) })).toMatchObject({ chronoAge: 50, bioAge: 44 });
  });

  test('estimates from one report', () => {
    expect(estimateAge({ markers: [NORMAL_LDL] })).toMatchObject({ bioAge: 50, deltaYears: 0 });
  });

  test('has no sub-age without a measured input', () => {
    expect(estimateAge({ markers: [NORMAL_LDL] }).subAges).toEqual({
      cardio: { age: 50, deltaYears: 0 },
      metabolic: null,
      sleep: null,
    });
  });
});

describe('lab inputs', () => {
  test.each([
    [3.4, 0],
    [3.6, 0.5],
    [3.9, 1.5],
    [5, 3],
  ])('adds for LDL %d mmol/L %d years', (value, expected) => {
    expect(getContribution('ldl', { markers: [{ ...NORMAL_LDL, value }] }).years).toBe(expected);
  });

  test('adds nothing for a usually harmless direction', () => {
    expect(getContribution('ldl', { markers: [{ ...NORMAL_LDL, value: 0.5, refLow: 2 }] }).years).toBe(0);
  });

  test('counts blood pressure once, by the worse grade', () => {
    const markers = [
      { code: 'systolic_bp', value: 122, refLow: 90, refHigh: 120 },
      { code: 'diastolic_bp', value: 85, refLow: 60, refHigh: 80 },
    ];

    expect(estimateAge({ markers }).deltaYears).toBe(1.5);
  });

  test('uses the newer of fasting and random glucose', () => {
    const markers = [
      { code: 'glucose_fasting', value: 9, unit: 'mmol/L', reportDate: '2025-01-01' },
      { code: 'glucose_random', value: 5, unit: 'mmol/L' },
    ];

    expect(getContribution('glucose', { markers }).years).toBe(0);
  });
});

describe('BMI', () => {
  test.each([
    [15.9, 3],
    [16, 1.5],
    [17, 0.5],
    [18.4, 0.5],
    [18.5, 0],
    [24.9, 0],
    [24.96, 0.5],
    [29.9, 0.5],
    [30, 1.5],
    [35, 3],
  ])('adds for BMI %d %d years', (bmi, expected) => {
    expect(getContribution('bmi', { markers: [NORMAL_LDL], heightCm: 200, weightKg: bmi * 4 }).years).toBe(expected);
  });

  test('prefers the logged weight to a reported BMI', () => {
    expect(getContribution('bmi', { markers: [{ code: 'bmi', value: 36 }], heightCm: 200, weightKg: 88 }).years).toBe(
      0,
    );
  });

  test('falls back to a reported BMI', () => {
    expect(getContribution('bmi', { markers: [{ code: 'bmi', value: 31 }] }).years).toBe(1.5);
  });

  test('reports a missing height', () => {
    expect(getContribution('bmi', { markers: [NORMAL_LDL], weightKg: 80 }).source.reason).toBe('no_height');
  });
});

describe('habits', () => {
  test.each([
    [2000, 0],
    [4000, 0],
    [5200, -0.6],
    [8000, -2],
  ])('adds for %i steps %d years', (steps, expected) => {
    expect(getContribution('steps', { logs: buildLogs([0, 1, 2], { steps }) }).years).toBe(expected);
  });

  test('ignores habits with fewer than three logs', () => {
    expect(estimateAge({ markers: [NORMAL_LDL], logs: buildLogs([0, 1]) }).deltaYears).toBe(0);
  });

  test('ignores a habit without a goal', () => {
    const contribution = getContribution('water', { hasWaterGoal: false, logs: buildLogs(FULL_WEEK) });

    expect(contribution).toMatchObject({ years: 0, source: { reason: 'no_goal' } });
  });
});

describe('limits', () => {
  test('limits +18 years to +12 with a line of -6', () => {
    expect(estimateAge({ markers: SEVERE_MARKERS, heightCm: 200, weightKg: 144 })).toMatchObject({
      deltaYears: 12,
      adjustments: [{ limit: 'max_delta', years: -6 }],
    });
  });

  test('shows no age below 18', () => {
    expect(estimateAge({ birthDate: '2008-01-09', logs: buildLogs(FULL_WEEK) })).toMatchObject({
      bioAge: 18,
      subAges: { sleep: { age: 18 } },
      adjustments: [{ limit: 'min_age', years: 7 }],
    });
  });

  test('lists lines that sum to the delta', () => {
    const profiles = fc.record({
      birthDate: fc.integer({ min: 6600, max: 12000 }).map((dayCount) => shiftDate(TODAY, -dayCount)),
      markers: fc.subarray(SEVERE_MARKERS, { minLength: 1 }),
      logs: fc
        .tuple(fc.subarray(FULL_WEEK), fc.nat(12000))
        .map(([dayOffsets, steps]) => buildLogs(dayOffsets, { steps })),
    });

    fc.assert(
      fc.property(profiles, (profile) => {
        const { contributions, adjustments, deltaYears } = estimateAge(profile);
        const total = [...contributions, ...adjustments].reduce((sum, { years }) => sum + years, 0);
        expect(total).toBeCloseTo(deltaYears, 9);
      }),
      { seed: 1 },
    );
  });
});
