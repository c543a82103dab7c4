import { computeMean, roundToDecimals } from '@/domain/arithmetic';
import { getWindowStart, listDatesEndingOn, shiftDate } from '@/domain/dates';
import { countMissingPoints, findWeakestPart } from '@/domain/habits/advice';
import { resolveGoals } from '@/domain/habits/goals';
import { GOAL_HABITS, type GoalHabit, type HabitLog } from '@/domain/habits/habit';
import { countStreakDays } from '@/domain/habits/streak';
import {
  computeVitality,
  SCORE_INPUT_DAY_COUNT,
  WINDOW_DAY_COUNT,
  type Vitality,
  type VitalityPart,
} from '@/domain/habits/vitality';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { LocalDate, Member } from '@/domain/records';

/** The number of dates on which this week's and last week's scores depend. */
export const RECAP_INPUT_DAY_COUNT = WINDOW_DAY_COUNT + SCORE_INPUT_DAY_COUNT;

export interface RecapInput {
  member: Member;
  /** The logs of the last `RECAP_INPUT_DAY_COUNT` dates, and of the whole current streak. */
  logs: HabitLog[];
  latestMarkers: AssessedMarker[];
}

export interface MemberWeek {
  member: Member;
  latestMarkers: AssessedMarker[];
  vitality: Vitality;
  /** Null when there was no score a week ago. */
  scoreChange: number | null;
  streakDayCount: number;
  days: { date: LocalDate; isLogged: boolean }[];
}

export interface HabitResult {
  habit: GoalHabit;
  /** The mean `goalRatio` of `entries`. */
  goalRatio: number;
  entries: { member: Member; average: number; goalRatio: number }[];
}

export interface Recap {
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** The members who have a score. Never empty. */
  weeks: MemberWeek[];
  /** The rounded mean of the members' score changes. Null when nobody had a score a week ago. */
  averageScoreChange: number | null;
  bestHabit: HabitResult | null;
  /** The member and part with the most points to gain. */
  suggestion: { week: MemberWeek; part: VitalityPart } | null;
}

function computeMemberWeek({ member, logs, latestMarkers }: RecapInput, today: LocalDate): MemberWeek | null {
  const vitality = computeVitality(logs, resolveGoals(member, today), today);
  if (!vitality) return null;
  const previousDate = shiftDate(today, -WINDOW_DAY_COUNT);
  const previousVitality = computeVitality(logs, resolveGoals(member, previousDate), previousDate);
  const loggedDates = new Set(logs.map((log) => log.date));
  return {
    member,
    latestMarkers,
    vitality,
    scoreChange: previousVitality ? vitality.score - previousVitality.score : null,
    streakDayCount: countStreakDays(logs, today),
    days: listDatesEndingOn(today, WINDOW_DAY_COUNT).map((date) => ({ date, isLogged: loggedDates.has(date) })),
  };
}

function computeHabitResult(habit: GoalHabit, weeks: MemberWeek[]): HabitResult | null {
  const entries = weeks.flatMap(({ member, vitality }) => {
    const part = vitality.parts.find(({ name }) => name === habit);
    return part && part.value !== null ? [{ member, average: part.value, goalRatio: part.goalRatio }] : [];
  });
  if (entries.length === 0) return null;
  return { habit, entries, goalRatio: computeMean(entries.map(({ goalRatio }) => goalRatio)) };
}

function computeAverageScoreChange(weeks: MemberWeek[]): number | null {
  const changes = weeks.flatMap(({ scoreChange }) => scoreChange ?? []);
  if (changes.length === 0) return null;
  return roundToDecimals(computeMean(changes), 0);
}

function findSuggestion(weeks: MemberWeek[]): Recap['suggestion'] {
  const [suggestion] = weeks
    .flatMap((week) => {
      const part = findWeakestPart(week.vitality, week.latestMarkers);
      return part ? [{ week, part }] : [];
    })
    .sort((first, second) => countMissingPoints(second.part) - countMissingPoints(first.part));
  return suggestion ?? null;
}

/** Summarises the seven dates that end with `today`. Returns null when no member has a score. */
export function computeRecap(inputs: RecapInput[], today: LocalDate): Recap | null {
  const weeks = inputs.flatMap((input) => computeMemberWeek(input, today) ?? []);
  if (weeks.length === 0) return null;
  const [bestHabit = null] = GOAL_HABITS.flatMap((habit) => computeHabitResult(habit, weeks) ?? []).sort(
    (first, second) => second.goalRatio - first.goalRatio,
  );
  const firstDate = getWindowStart(today, WINDOW_DAY_COUNT);
  return {
    firstDate,
    lastDate: today,
    weeks,
    averageScoreChange: computeAverageScoreChange(weeks),
    bestHabit,
    suggestion: findSuggestion(weeks),
  };
}
