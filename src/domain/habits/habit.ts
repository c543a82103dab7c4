import { computeMean } from '@/domain/arithmetic';
import { getWindowStart } from '@/domain/dates';
import type { DailyLog, LocalDate } from '@/domain/records';

export const GOAL_HABITS = ['sleep', 'water', 'steps'] as const;
export const HABITS = [...GOAL_HABITS, 'weight'] as const;

export type GoalHabit = (typeof GOAL_HABITS)[number];
export type Habit = (typeof HABITS)[number];
export type HabitValues = Pick<DailyLog, 'sleepHours' | 'waterMl' | 'steps' | 'weightKg'>;
export type HabitLog = HabitValues & { date: LocalDate };

export const HABIT_FIELDS = {
  sleep: 'sleepHours',
  water: 'waterMl',
  steps: 'steps',
  weight: 'weightKg',
} as const satisfies Record<Habit, keyof HabitValues>;

export const HABIT_LABELS: Record<Habit | 'streak', string> = {
  sleep: 'Sleep',
  water: 'Water',
  steps: 'Steps',
  weight: 'Weight',
  streak: 'Streak',
};

/** Returns the logs of the `dayCount` dates that end with `lastDate`. */
export function selectLogsInWindow<Log extends HabitLog>(logs: Log[], lastDate: LocalDate, dayCount: number): Log[] {
  const firstDate = getWindowStart(lastDate, dayCount);
  return logs.filter((log) => log.date >= firstDate && log.date <= lastDate);
}

/** Returns the metric values of `habit`, skipping the logs in which it is blank. */
export function listHabitValues(logs: HabitValues[], habit: Habit): number[] {
  return logs.map((log) => log[HABIT_FIELDS[habit]]).filter((value) => value !== null);
}

/** Returns the metric mean over the logs that have a value for `habit`, or null when none has. */
export function computeHabitAverage(logs: HabitValues[], habit: Habit): number | null {
  const values = listHabitValues(logs, habit);
  return values.length === 0 ? null : computeMean(values);
}
