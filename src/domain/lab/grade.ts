import { roundToDecimals } from '@/domain/arithmetic';
import type { Marker } from '@/domain/records';

/** Ordered from best to worst. */
export const GRADES = ['normal', 'mild', 'moderate', 'severe'] as const;

export type Grade = (typeof GRADES)[number];
export type Direction = 'low' | 'high';

/** Both bounds are inclusive, and at least one is set. */
export interface ReferenceRange {
  low: number | null;
  high: number | null;
}

export interface Measurement {
  value: number;
  comparator: Marker['comparator'];
}

export const MAX_MILD_RATIO = 0.1;
export const MAX_MODERATE_RATIO = 0.3;

// Enough to tell printed values apart, and few enough to discard floating-point error at a grade boundary.
const RATIO_FRACTION_DIGIT_COUNT = 10;

/** Returns the sign of `measurement − threshold`. A comparator puts the value just past the stated number. */
export function compareMeasurement({ value, comparator }: Measurement, threshold: number): number {
  if (value !== threshold || comparator === null) return Math.sign(value - threshold);
  return comparator === '<' ? -1 : 1;
}

/** Returns `high − low`, or the absolute value of a lone bound. */
export function computeRangeWidth({ low, high }: ReferenceRange): number {
  return Math.abs((high ?? 0) - (low ?? 0));
}

/** Returns how far `value` lies outside `range`, or 0 inside it. */
export function computeDistance(value: number, { low, high }: ReferenceRange): number {
  return Math.max(0, (low ?? value) - value, value - (high ?? value));
}

function findDirection(measurement: Measurement, { low, high }: ReferenceRange): Direction | null {
  if (low !== null && compareMeasurement(measurement, low) < 0) return 'low';
  if (high !== null && compareMeasurement(measurement, high) > 0) return 'high';
  return null;
}

/** Returns null when the stated number is out of range but its comparator points towards the range. */
export function gradeMeasurement(
  measurement: Measurement,
  range: ReferenceRange,
): { grade: Grade; direction: Direction | null } | null {
  const direction = findDirection(measurement, range);
  if (direction === null) return { grade: 'normal', direction };
  if (measurement.comparator === (direction === 'high' ? '<' : '>')) return null;

  const width = computeRangeWidth(range);
  if (width === 0) return { grade: 'moderate', direction };

  const deviationRatio: Measurement = {
    value: roundToDecimals(computeDistance(measurement.value, range) / width, RATIO_FRACTION_DIGIT_COUNT),
    // Any remaining comparator points away from the range.
    comparator: measurement.comparator === null ? null : '>',
  };
  if (compareMeasurement(deviationRatio, MAX_MILD_RATIO) <= 0) return { grade: 'mild', direction };
  if (compareMeasurement(deviationRatio, MAX_MODERATE_RATIO) <= 0) return { grade: 'moderate', direction };
  return { grade: 'severe', direction };
}
