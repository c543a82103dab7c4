import { computeSum, roundToDecimals } from '@/domain/arithmetic';
import type { LocalDate } from '@/domain/records';
import { hasAnyGoal, type Goals } from './goals';
import { computeHabitAverage, GOAL_HABITS, selectLogsInWindow, type GoalHabit, type HabitLog } from './habit';
import { countStreakDays } from './streak';

export const WINDOW_DAY_COUNT = 7;
/** A full streak can end yesterday, so the score depends on one date before its window. */
export const SCORE_INPUT_DAY_COUNT = WINDOW_DAY_COUNT + 1;

const SLEEP_TOLERANCE_HOURS = 3;
const MIN_SCORING_STREAK_DAYS = 2;
const PART_WEIGHTS: Record<VitalityPartName, number> = { sleep: 30, water: 25, steps: 30, streak: 15 };

export type VitalityPartName = GoalHabit | 'streak';

interface GoalProgress {
  name: VitalityPartName;
  /** The metric average in the window, or the streak in days. Null when the habit has no value in the window. */
  value: number | null;
  goal: number;
  /** The earned share of the part's points, from 0 to 1. */
  goalRatio: number;
}

export interface VitalityPart extends GoalProgress {
  points: number;
  maxPoints: number;
}

export interface Vitality {
  score: number;
  /** The habits that have a goal, then the streak. Their `maxPoints` sum to 100. */
  parts: VitalityPart[];
  /** Capped at `WINDOW_DAY_COUNT`. */
  streakDayCount: number;
  loggedDayCount: number;
}

/** Returns null when the window has no log, or when no habit has a goal. */
export function computeVitality(logs: HabitLog[], goals: Goals, today: LocalDate): Vitality | null {
  const windowLogs = selectLogsInWindow(logs, today, WINDOW_DAY_COUNT);
  if (windowLogs.length === 0 || !hasAnyGoal(goals)) return null;

  const streakDayCount = Math.min(countStreakDays(logs, today), WINDOW_DAY_COUNT);
  const parts = computeVitalityParts(windowLogs, streakDayCount, goals);
  const totalPoints = computeSum(parts.map(({ points }) => points));
  return { score: roundToDecimals(totalPoints, 0), parts, streakDayCount, loggedDayCount: windowLogs.length };
}

export function computeVitalityParts(windowLogs: HabitLog[], streakDayCount: number, goals: Goals): VitalityPart[] {
  const habitProgress = GOAL_HABITS.flatMap((habit) => {
    const goal = goals[habit];
    return goal === null ? [] : [computeHabitProgress(windowLogs, habit, goal)];
  });
  return assignPoints([...habitProgress, computeStreakProgress(streakDayCount)]);
}

function computeHabitProgress(logs: HabitLog[], habit: GoalHabit, goal: number): GoalProgress {
  const value = computeHabitAverage(logs, habit);
  return { name: habit, value, goal, goalRatio: value === null ? 0 : computeGoalRatio(habit, value, goal) };
}

function computeGoalRatio(habit: GoalHabit, average: number, goal: number): number {
  if (habit === 'sleep') return Math.max(0, 1 - Math.abs(average - goal) / SLEEP_TOLERANCE_HOURS);
  return Math.min(1, average / goal);
}

function computeStreakProgress(dayCount: number): GoalProgress {
  const goalRatio = dayCount < MIN_SCORING_STREAK_DAYS ? 0 : dayCount / WINDOW_DAY_COUNT;
  return { name: 'streak', value: dayCount, goal: WINDOW_DAY_COUNT, goalRatio };
}

function assignPoints(progress: GoalProgress[]): VitalityPart[] {
  const totalWeight = computeSum(progress.map(({ name }) => PART_WEIGHTS[name]));
  return progress.map((part) => {
    const maxPoints = (PART_WEIGHTS[part.name] * 100) / totalWeight;
    return { ...part, maxPoints, points: maxPoints * part.goalRatio };
  });
}
