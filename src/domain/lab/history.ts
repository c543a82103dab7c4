import { convertValue } from '@/domain/catalog/conversion';
import { getEffectiveUnit } from '@/domain/catalog/effectiveUnit';
import type { AssessedMarker, DatedMarker } from './assessment';
import type { ReferenceRange } from './grade';

export interface MarkerSeries {
  /** The printed unit of the newest point. */
  unit: string;
  /** The range of the newest point. */
  range: ReferenceRange | null;
  /** Oldest first. Each `value` is converted to `unit`. */
  points: { marker: AssessedMarker; value: number }[];
}

/** Orders oldest first; results of one date follow the order in which their reports were created. */
export function compareByDate(first: DatedMarker, second: DatedMarker): number {
  if (first.reportDate !== second.reportDate) return first.reportDate < second.reportDate ? -1 : 1;
  return first.reportCreatedAt - second.reportCreatedAt;
}

/** Returns the value of `marker` in the unit of `target`, or null when it is text or cannot be converted. */
export function convertToUnitOf(marker: DatedMarker, target: DatedMarker): number | null {
  if (marker.value === null) return null;
  return convertValue(marker.code, marker.value, getEffectiveUnit(marker), getEffectiveUnit(target));
}

/** Splits the numeric history of one code into series of convertible units, the most recently measured first. */
export function buildSeries(markers: AssessedMarker[]): MarkerSeries[] {
  const numericMarkers = markers.filter((marker) => marker.value !== null).sort(compareByDate);
  const newestMarker = numericMarkers[numericMarkers.length - 1];
  if (newestMarker === undefined) return [];

  const points: MarkerSeries['points'] = [];
  const remainingMarkers: AssessedMarker[] = [];
  for (const marker of numericMarkers) {
    const value = convertToUnitOf(marker, newestMarker);
    if (value === null) remainingMarkers.push(marker);
    else points.push({ marker, value });
  }
  return [{ unit: newestMarker.unit, range: newestMarker.assessment.range, points }, ...buildSeries(remainingMarkers)];
}
