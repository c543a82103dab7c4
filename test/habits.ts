import { shiftDate } from '@/domain/dates';
import type { BodyUnits } from '@/domain/habits/bodyUnits';
import type { HabitLog, HabitValues } from '@/domain/habits/habit';
import type { Member } from '@/domain/records';
import { TODAY } from './dates';

/** The day offsets of the seven dates that end with `TODAY`. */
export const FULL_WEEK = [0, 1, 2, 3, 4, 5, 6];
export const METRIC_UNITS: BodyUnits = { weightUnit: 'kg', volumeUnit: 'ml', heightUnit: 'cm' };
export const IMPERIAL_UNITS: BodyUnits = { weightUnit: 'lb', volumeUnit: 'floz', heightUnit: 'ftin' };

/** Builds one log for each offset before `TODAY`. By default each meets the adult goals. */
export function buildLogs(dayOffsets: number[], values: Partial<HabitValues> = {}): HabitLog[] {
  const defaults = { sleepHours: 7.5, waterMl: 2000, steps: 8000, weightKg: null };
  return dayOffsets.map((dayOffset) => ({ date: shiftDate(TODAY, -dayOffset), ...defaults, ...values }));
}

/** Builds a man who turns 50 on `TODAY`. */
export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    id: 'member',
    name: 'Sam',
    birthDate: '1977-01-09',
    sex: 'm',
    relation: 'partner',
    heightCm: null,
    color: 'blue',
    sleepGoalHours: null,
    waterGoalMl: null,
    stepsGoal: null,
    hasWaterGoal: true,
    hasStepsGoal: true,
    nextCheckupDate: null,
    doctorQuestions: '',
    createdAt: 0,
    ...fields,
  };
}
