import { computeSum, roundToDecimals } from '@/domain/arithmetic';
import { BLOOD_PRESSURE_CODES } from '@/domain/catalog/catalog';
import { computeExactAge } from '@/domain/dates';
import type { Goals } from '@/domain/habits/goals';
import type { Vitality } from '@/domain/habits/vitality';
import { ADULT_AGE_YEARS, type AssessedMarker } from '@/domain/lab/assessment';
import type { LocalDate, Member } from '@/domain/records';
import {
  computeBmiContribution,
  computeGlucoseContribution,
  computeHabitContribution,
  computeLabContribution,
  MIN_LOGGED_DAY_COUNT,
  type Contribution,
  type DatedWeight,
  type SubAgeName,
} from './contributions';

export const MAX_DELTA_YEARS = 12;
export const MIN_AGE_YEARS = ADULT_AGE_YEARS;

export interface BioAgeInput {
  member: Pick<Member, 'birthDate' | 'heightCm'>;
  /** The latest value of every code, from lab reports and home readings. */
  latestMarkers: AssessedMarker[];
  latestWeight: DatedWeight | null;
  goals: Goals;
  vitality: Vitality | null;
}

export interface SubAge {
  age: number;
  deltaYears: number;
}

/** The correction that a limit applies to the sum of the contributions. */
export interface LimitAdjustment {
  limit: 'max_delta' | 'min_age';
  years: number;
}

export interface BioAgeEstimate {
  status: 'ready';
  chronoAge: number;
  bioAge: number;
  /** Equals the sum of `contributions` and `adjustments`. */
  deltaYears: number;
  /** Null for a sub-age with no measured input. */
  subAges: Record<SubAgeName, SubAge | null>;
  contributions: Contribution[];
  adjustments: LimitAdjustment[];
}

export type BioAge = BioAgeEstimate | { status: 'child' } | { status: 'insufficient_data'; loggedDayCount: number };

function groupContributions(input: BioAgeInput): Record<SubAgeName, Contribution[]> {
  const { member, latestMarkers, latestWeight, goals, vitality } = input;
  const selectMarkers = (...codes: string[]): AssessedMarker[] =>
    codes.flatMap((code) => latestMarkers.find((marker) => marker.code === code) ?? []);
  return {
    cardio: [
      computeLabContribution('blood_pressure', 'Blood pressure', selectMarkers(...BLOOD_PRESSURE_CODES)),
      computeLabContribution('ldl', 'LDL cholesterol', selectMarkers('ldl')),
      computeHabitContribution('steps', goals.steps !== null, vitality),
    ],
    metabolic: [
      computeGlucoseContribution(selectMarkers('glucose_fasting', 'glucose_random')),
      computeLabContribution('hba1c', 'HbA1c', selectMarkers('hba1c')),
      computeLabContribution('uric_acid', 'Uric acid', selectMarkers('uric_acid')),
      computeBmiContribution(member.heightCm, latestWeight, selectMarkers('bmi')[0]),
      computeHabitContribution('water', goals.water !== null, vitality),
    ],
    sleep: [computeHabitContribution('sleep', true, vitality), computeHabitContribution('streak', true, vitality)],
  };
}

function sumYears(contributions: Contribution[]): number {
  return computeSum(contributions.map(({ years }) => years));
}

function applyDelta(chronoAge: number, deltaYears: number): SubAge {
  const age = roundToDecimals(Math.max(MIN_AGE_YEARS, chronoAge + deltaYears), 1);
  return { age, deltaYears: roundToDecimals(age - chronoAge, 1) };
}

function computeSubAge(chronoAge: number, contributions: Contribution[]): SubAge | null {
  const hasMeasuredInput = contributions.some(({ source }) => source.kind !== 'missing');
  return hasMeasuredInput ? applyDelta(chronoAge, sumYears(contributions)) : null;
}

/** Truncates to 0.1, so that a displayed age does not reach the next whole year before the birthday. */
export function truncateAge(exactAge: number): number {
  return Math.floor(exactAge * 10) / 10;
}

export function computeBioAge(input: BioAgeInput, today: LocalDate): BioAge {
  const chronoAge = truncateAge(computeExactAge(input.member.birthDate, today));
  if (chronoAge < MIN_AGE_YEARS) return { status: 'child' };
  const loggedDayCount = input.vitality?.loggedDayCount ?? 0;
  if (input.latestMarkers.length === 0 && loggedDayCount < MIN_LOGGED_DAY_COUNT) {
    return { status: 'insufficient_data', loggedDayCount };
  }

  const { cardio, metabolic, sleep } = groupContributions(input);
  const contributions = [...cardio, ...metabolic, ...sleep];
  const totalYears = sumYears(contributions);
  const clampedYears = Math.min(MAX_DELTA_YEARS, Math.max(-MAX_DELTA_YEARS, totalYears));
  const { age, deltaYears } = applyDelta(chronoAge, clampedYears);
  const adjustments: LimitAdjustment[] = [
    { limit: 'max_delta', years: roundToDecimals(clampedYears - totalYears, 1) },
    { limit: 'min_age', years: roundToDecimals(deltaYears - clampedYears, 1) },
  ];
  return {
    status: 'ready',
    chronoAge,
    bioAge: age,
    deltaYears,
    subAges: {
      cardio: computeSubAge(chronoAge, cardio),
      metabolic: computeSubAge(chronoAge, metabolic),
      sleep: computeSubAge(chronoAge, sleep),
    },
    contributions,
    adjustments: adjustments.filter(({ years }) => years !== 0),
  };
}
