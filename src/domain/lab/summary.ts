import type { AssessedMarker } from './assessment';
import { GRADES, type Grade } from './grade';
import { compareByDate } from './history';
import { getHighestUrgency, type Urgency } from './urgency';

export interface MarkerSummary {
  totalCount: number;
  /** `normal` is the in-range count; it excludes ungraded results. */
  gradeCounts: Record<Grade, number>;
  gradedCount: number;
  /** Includes text results. */
  ungradedCount: number;
  differingTextCount: number;
  urgency: Urgency;
}

const URGENCY_RANKS: Record<Urgency, number> = { none: 0, consultation_required: 1, critical: 2 };

export function summarizeMarkers(markers: AssessedMarker[]): MarkerSummary {
  const assessments = markers.map((marker) => marker.assessment);
  const countGrade = (grade: Grade | null): number => assessments.filter((item) => item.grade === grade).length;
  return {
    totalCount: markers.length,
    gradeCounts: {
      normal: countGrade('normal'),
      mild: countGrade('mild'),
      moderate: countGrade('moderate'),
      severe: countGrade('severe'),
    },
    gradedCount: markers.length - countGrade(null),
    ungradedCount: countGrade(null),
    differingTextCount: assessments.filter((item) => item.differsFromExpected).length,
    urgency: getHighestUrgency(assessments.map((item) => item.urgency)),
  };
}

function getListedGrade(marker: AssessedMarker): Grade {
  return marker.assessment.grade ?? 'normal';
}

function hasReachedLimit({ assessment }: AssessedMarker): boolean {
  return assessment.limitDirection !== null;
}

/** Orders the most serious first. A clinical limit outranks the grade, which measures only distance from the range. */
export function sortBySeverity<Item extends AssessedMarker>(markers: Item[]): Item[] {
  return [...markers].sort(
    (first, second) =>
      URGENCY_RANKS[second.assessment.urgency] - URGENCY_RANKS[first.assessment.urgency] ||
      Number(hasReachedLimit(second)) - Number(hasReachedLimit(first)) ||
      GRADES.indexOf(getListedGrade(second)) - GRADES.indexOf(getListedGrade(first)) ||
      Number(second.assessment.differsFromExpected) - Number(first.assessment.differsFromExpected) ||
      Number(first.assessment.isUsuallyHarmless) - Number(second.assessment.isUsuallyHarmless) ||
      compareByDate(second, first) ||
      first.sortIndex - second.sortIndex,
  );
}

/** Returns the non-empty groups, severe first. Ungraded results are in the normal group. */
export function groupByGrade<Item extends AssessedMarker>(markers: Item[]): { grade: Grade; markers: Item[] }[] {
  const sortedMarkers = sortBySeverity(markers);
  return [...GRADES]
    .reverse()
    .map((grade) => ({ grade, markers: sortedMarkers.filter((marker) => getListedGrade(marker) === grade) }))
    .filter((group) => group.markers.length > 0);
}
