import { findDefinition } from '@/domain/catalog/catalog';
import type { AssessedMarker } from './assessment';
import { convertToUnitOf } from './history';
import { sortBySeverity } from './summary';

/** Laboratories round their conversion factors: 18 and 18.02 are both in use for glucose. */
const CONVERSION_TOLERANCE_RATIO = 0.01;

function getRoundingError({ fractionDigitCount }: AssessedMarker): number {
  return 0.5 / 10 ** fractionDigitCount;
}

/** Returns whether two rows of one code hold equal values, allowing for rounding when their units differ. */
function hasSameValue(first: AssessedMarker, second: AssessedMarker): boolean {
  if (first.value === null || second.value === null) return false;
  const convertedValue = convertToUnitOf(first, second);
  const convertedUpperValue = convertToUnitOf({ ...first, value: first.value + getRoundingError(first) }, second);
  if (convertedValue === null || convertedUpperValue === null) return false;
  if (convertedValue === first.value) return first.value === second.value;

  const roundingError = convertedUpperValue - convertedValue + getRoundingError(second);
  return Math.abs(convertedValue - second.value) <= roundingError + CONVERSION_TOLERANCE_RATIO * second.value;
}

/** Keeps one row, the worse one, of a result that a report prints twice, such as HbA1c in % and in mmol/mol. */
export function removeRepeatedResults(markers: AssessedMarker[]): AssessedMarker[] {
  const keptMarkersByKey = new Map<string, AssessedMarker[]>();
  for (const marker of sortBySeverity(markers)) {
    const key = `${marker.reportId} ${marker.code}`;
    const keptMarkers = keptMarkersByKey.get(key) ?? [];
    // Two tests outside the catalog can share a name, and so a code: "IgG" under two headings.
    const isRepeated = findDefinition(marker.code) && keptMarkers.some((kept) => hasSameValue(kept, marker));
    if (!isRepeated) keptMarkersByKey.set(key, [...keptMarkers, marker]);
  }
  const keptMarkers = new Set([...keptMarkersByKey.values()].flat());
  return markers.filter((marker) => keptMarkers.has(marker));
}
