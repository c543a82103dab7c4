import { roundToDecimals } from '@/domain/arithmetic';
import type { AssessedMarker, Assessment } from './assessment';
import { computeDistance, computeRangeWidth, gradeMeasurement } from './grade';
import { compareByDate, convertToUnitOf } from './history';
import { classifyTextResult } from './textResult';

/** `not_comparable` has an earlier result, but no common unit or no range to measure the distance from. */
export type ChangeKind = 'further_out' | 'improved' | 'steady' | 'new' | 'not_comparable';

export interface MarkerChange {
  kind: ChangeKind;
  previous: AssessedMarker | null;
  /** The current value minus the previous one, in the current unit. Null unless both are exact numbers. */
  difference: number | null;
}

// Two out-of-range values are steady when the distance moved by no more than both of these fractions.
// The width alone would hide ferritin 20 → 8 (24–307), and the value alone would hide sodium 133 → 131 (135–145).
const STEADY_WIDTH_RATIO = 0.05;
const STEADY_VALUE_RATIO = 0.02;

function classifyTextChange(marker: AssessedMarker, previous: AssessedMarker): ChangeKind {
  const isUnexpected = marker.assessment.differsFromExpected;
  const isNegative = classifyTextResult(marker.textValue ?? '') === 'negative';
  const wasNegative = classifyTextResult(previous.textValue ?? '') === 'negative';
  if (isUnexpected && wasNegative) return 'further_out';
  if (isNegative && previous.assessment.differsFromExpected) return 'improved';

  const isSameText = marker.textValue?.toLowerCase() === previous.textValue?.toLowerCase();
  return isSameText || (isNegative && wasNegative) ? 'steady' : 'not_comparable';
}

/** A limit outranks the distance: systolic 150 then 80 enters the range (up to 120), but is no improvement. */
function classifyLimitChange(current: Assessment, previous: Assessment): ChangeKind | null {
  if (current.limitDirection === null) {
    return current.grade === 'normal' && previous.limitDirection !== null ? 'improved' : null;
  }
  if (current.limitDirection === previous.limitDirection) return current.grade === 'normal' ? 'not_comparable' : null;
  return current.limitDirection === previous.direction ? null : 'further_out';
}

/** Measures both values against the current range, so that a change of laboratory alone is not a change. */
function classifyNumericChange(marker: AssessedMarker, previous: AssessedMarker): ChangeKind {
  const { grade, range } = marker.assessment;
  const previousValue = convertToUnitOf(previous, marker);
  if (marker.value === null || previousValue === null || grade === null || range === null) return 'not_comparable';

  const limitChange = classifyLimitChange(marker.assessment, previous.assessment);
  if (limitChange !== null) return limitChange;

  const previousGrading = gradeMeasurement({ value: previousValue, comparator: previous.comparator }, range);
  if (previousGrading === null) return 'not_comparable';
  if (previousGrading.grade === 'normal') return grade === 'normal' ? 'steady' : 'further_out';
  if (grade === 'normal') return 'improved';

  const distanceChange = computeDistance(marker.value, range) - computeDistance(previousValue, range);
  const tolerance = Math.min(
    STEADY_WIDTH_RATIO * computeRangeWidth(range),
    STEADY_VALUE_RATIO * Math.abs(marker.value),
  );
  if (Math.abs(distanceChange) <= tolerance) return 'steady';

  // An out-of-range value with a comparator may lie any distance further out than its stated number.
  const closerMarker = distanceChange > 0 ? previous : marker;
  if (closerMarker.comparator !== null) return 'not_comparable';
  return distanceChange > 0 ? 'further_out' : 'improved';
}

function computeDifference(marker: AssessedMarker, previous: AssessedMarker): number | null {
  const previousValue = convertToUnitOf(previous, marker);
  if (marker.value === null || previousValue === null || marker.comparator || previous.comparator) return null;

  const previousDigitCount = previousValue === previous.value ? previous.fractionDigitCount : 0;
  return roundToDecimals(marker.value - previousValue, Math.max(marker.fractionDigitCount, previousDigitCount));
}

function isEarlier(candidate: AssessedMarker, marker: AssessedMarker): boolean {
  // Lab reports of one date count as one report; home readings of one date are separate measurements.
  const areBothLabResults = candidate.reportKind === 'lab' && marker.reportKind === 'lab';
  return areBothLabResults ? candidate.reportDate < marker.reportDate : compareByDate(candidate, marker) < 0;
}

function isComparable(candidate: AssessedMarker, marker: AssessedMarker): boolean {
  return marker.value === null ? candidate.value === null : convertToUnitOf(candidate, marker) !== null;
}

/** Compares `marker` with the latest comparable result before it. `history` holds results of its code, in any order. */
export function computeChange(marker: AssessedMarker, history: AssessedMarker[]): MarkerChange {
  const earlierMarkers = history
    .filter((candidate) => isEarlier(candidate, marker))
    .sort(compareByDate)
    .reverse();
  const [latestEarlierMarker] = earlierMarkers;
  if (latestEarlierMarker === undefined) return { kind: 'new', previous: null, difference: null };

  const previous = earlierMarkers.find((candidate) => isComparable(candidate, marker));
  if (previous === undefined) return { kind: 'not_comparable', previous: latestEarlierMarker, difference: null };
  if (marker.value === null) return { kind: classifyTextChange(marker, previous), previous, difference: null };

  const difference = computeDifference(marker, previous);
  return { kind: difference === 0 ? 'steady' : classifyNumericChange(marker, previous), previous, difference };
}

export function countChanges(changes: MarkerChange[]): Record<ChangeKind, number> {
  const counts = { further_out: 0, improved: 0, steady: 0, new: 0, not_comparable: 0 };
  for (const change of changes) counts[change.kind] += 1;
  return counts;
}
