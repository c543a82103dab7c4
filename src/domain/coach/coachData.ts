import type { BioAge } from '../bioAge/bioAge';
import type { DatedWeight } from '../bioAge/contributions';
import { shiftDate } from '../dates';
import type { Goals } from '../habits/goals';
import { computeHabitAverage, selectLogsInWindow, type Habit, type HabitLog } from '../habits/habit';
import { WINDOW_DAY_COUNT, type Vitality } from '../habits/vitality';
import type { AssessedMarker } from '../lab/assessment';
import { computeChange, type MarkerChange } from '../lab/change';
import { compareByDate } from '../lab/history';
import { sortBySeverity } from '../lab/summary';
import type { LocalDate, Member } from '../records';
import type { Person } from './person';

export type TrackedMarker = AssessedMarker & { change: MarkerChange };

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

/** Returns the newest results among `recentMarkers` with their changes. A code repeated in one report keeps each row. */
export function trackMarkers(recentMarkers: AssessedMarker[]): TrackedMarker[] {
  const historyByCode = new Map<string, AssessedMarker[]>();
  for (const marker of [...recentMarkers].sort(compareByDate)) {
    historyByCode.set(marker.code, [marker, ...(historyByCode.get(marker.code) ?? [])]);
  }
  const getHistory = ({ code }: AssessedMarker): AssessedMarker[] => historyByCode.get(code) ?? [];
  // Lab reports with the same date count as one.
  const getReportKey = (marker?: AssessedMarker): string | undefined =>
    marker?.reportKind === 'lab' ? marker.reportDate : marker?.reportId;
  const latestMarkers = recentMarkers.filter((marker) => getReportKey(marker) === getReportKey(getHistory(marker)[0]));
  return sortBySeverity(latestMarkers).map((marker) => ({
    ...marker,
    change: computeChange(marker, getHistory(marker)),
  }));
}

/** Returns true for a result that is out of range, urgent, or not the expected text. */
export function isFlagged({ assessment }: AssessedMarker): boolean {
  return (assessment.grade ?? 'normal') !== 'normal' || assessment.urgency !== 'none' || assessment.differsFromExpected;
}

export function isActionable(marker: AssessedMarker): boolean {
  return isFlagged(marker) && !marker.assessment.isUsuallyHarmless;
}

export function isUrgent({ assessment }: AssessedMarker): boolean {
  return assessment.urgency !== 'none';
}

export function listLatestReportMarkers({ markers }: CoachData): TrackedMarker[] {
  const labMarkers = markers.filter((marker) => marker.reportKind === 'lab');
  const latestDate = labMarkers
    .map((marker) => marker.reportDate)
    .sort()
    .at(-1);
  return labMarkers.filter((marker) => marker.reportDate === latestDate);
}

export function computeHabitTrend({ logs, goals, today }: CoachData, habit: Habit): HabitTrend {
  const computeAverage = (lastDate: LocalDate): number | null =>
    computeHabitAverage(selectLogsInWindow(logs, lastDate, WINDOW_DAY_COUNT), habit);
  return {
    average: computeAverage(today),
    previousAverage: computeAverage(shiftDate(today, -WINDOW_DAY_COUNT)),
    goal: habit === 'weight' ? null : goals[habit],
  };
}
