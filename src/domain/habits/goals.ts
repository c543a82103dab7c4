import { computeAgeYears } from '@/domain/dates';
import type { LocalDate, Member } from '@/domain/records';
import type { GoalHabit, Habit } from './habit';

/** Daily goals in hours, millilitres and steps. Null means that the habit has no goal. */
export type Goals = Record<GoalHabit, number | null>;

export type GoalSettings = Pick<
  Member,
  'birthDate' | 'sleepGoalHours' | 'waterGoalMl' | 'stepsGoal' | 'hasWaterGoal' | 'hasStepsGoal'
>;

// For children, sleep is the middle of the AASM band and water is derived from the EFSA adequate intake.
// An infant has no goals: extra water is dangerous in the first months.
const CHILD_GOALS: { maxAge: number; goals: Goals }[] = [
  { maxAge: 0, goals: { sleep: null, water: null, steps: null } },
  { maxAge: 2, goals: { sleep: 12.5, water: 900, steps: null } },
  { maxAge: 3, goals: { sleep: 11.5, water: 1100, steps: null } },
  { maxAge: 5, goals: { sleep: 11.5, water: 1100, steps: 8000 } },
  { maxAge: 12, goals: { sleep: 10.5, water: 1400, steps: 8000 } },
  { maxAge: 17, goals: { sleep: 9, water: 1700, steps: 8000 } },
];
export const ADULT_GOALS: Goals = { sleep: 7.5, water: 2000, steps: 8000 };

export function getDefaultGoals(ageYears: number): Goals {
  return CHILD_GOALS.find(({ maxAge }) => ageYears <= maxAge)?.goals ?? ADULT_GOALS;
}

/** Returns the goals that apply on `date`. A personal goal never enables a habit that has no goal at that age. */
export function resolveGoals(member: GoalSettings, date: LocalDate): Goals {
  const defaults = getDefaultGoals(computeAgeYears(member.birthDate, date));
  return {
    sleep: defaults.sleep !== null ? (member.sleepGoalHours ?? defaults.sleep) : null,
    water: defaults.water !== null && member.hasWaterGoal ? (member.waterGoalMl ?? defaults.water) : null,
    steps: defaults.steps !== null && member.hasStepsGoal ? (member.stepsGoal ?? defaults.steps) : null,
  };
}

export function hasAnyGoal(goals: Goals): boolean {
  return Object.values(goals).some((goal) => goal !== null);
}

export function getHabitGoal(goals: Goals, habit: Habit): number | null {
  return habit === 'weight' ? null : goals[habit];
}
