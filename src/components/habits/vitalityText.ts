import { formatHabitValue, type BodyUnits } from '@/domain/habits/bodyUnits';
import { HABIT_LABELS } from '@/domain/habits/habit';
import { WINDOW_DAY_COUNT, type VitalityPart } from '@/domain/habits/vitality';
import { formatNumber } from '@/format/numbers';

export function formatStreak(dayCount: number): string {
  return `Streak ${dayCount}/${WINDOW_DAY_COUNT}`;
}

export function formatPartLabel({ name, value }: VitalityPart): string {
  return name === 'streak' ? formatStreak(value ?? 0) : HABIT_LABELS[name];
}

export function formatPartPoints({ points, maxPoints }: VitalityPart): string {
  return `${formatNumber(points, 1)} of ${formatNumber(maxPoints, 1)}`;
}

export function explainPart({ name, value, goal }: VitalityPart, units: BodyUnits): string {
  if (name === 'streak') return `A streak earns points from its second day, and all of them at ${goal} days in a row.`;
  const average =
    value === null ? 'Not logged in the last 7 days.' : `Averaging ${formatHabitValue(name, value, units)}.`;
  const goalText = formatHabitValue(name, goal, units);
  if (name === 'sleep') return `${average} Full points at ${goalText}, falling to none at 3 hours more or less.`;
  return `${average} Full points at ${goalText} a day.`;
}
