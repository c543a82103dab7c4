import type { BioAge } from '@/domain/bioAge/bioAge';
import type { DatedWeight } from '@/domain/bioAge/contributions';
import { shiftDate } from '@/domain/dates';
import { getHabitGoal, type Goals } from '@/domain/habits/goals';
import { computeHabitAverage, selectLogsInWindow, type Habit, type HabitLog } from '@/domain/habits/habit';
import { WINDOW_DAY_COUNT, type Vitality } from '@/domain/habits/vitality';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { isFlagged } from '@/domain/lab/attention';
import type { TrackedMarker } from '@/domain/lab/tracking';
import type { LocalDate, Member } from '@/domain/records';
import type { Person } from './person';

/** What the coach knows about one member. Its size does not depend on the length of their history. */
export interface CoachData {
  member: Member & Person;
  today: LocalDate;
  /** The latest result of every code, worst first. */
  markers: TrackedMarker[];
  /** Results that still count on the member's card although their code has a newer value. */
  supersededMarkers: AssessedMarker[];
  /** The logs of the last two 7-day windows. */
  logs: HabitLog[];
  goals: Goals;
  latestWeight: DatedWeight | null;
  vitality: Vitality | null;
  bioAge: BioAge;
}

export interface HabitTrend {
  average: number | null;
  previousAverage: number | null;
  goal: number | null;
}

export function isActionable(marker: AssessedMarker): boolean {
  return isFlagged(marker) && !marker.assessment.isUsuallyHarmless;
}

export function computeHabitTrend({ logs, goals, today }: CoachData, habit: Habit): HabitTrend {
  const computeAverage = (lastDate: LocalDate): number | null =>
    computeHabitAverage(selectLogsInWindow(logs, lastDate, WINDOW_DAY_COUNT), habit);
  return {
    average: computeAverage(today),
    previousAverage: computeAverage(shiftDate(today, -WINDOW_DAY_COUNT)),
    goal: getHabitGoal(goals, habit),
  };
}
