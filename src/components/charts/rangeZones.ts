import {
  computeRangeWidth,
  type Grade,
  MAX_MILD_RATIO,
  MAX_MODERATE_RATIO,
  type ReferenceRange,
} from '@/domain/lab/grade';

import { clampValue, createScale, type Interval } from './scale';

// The severe zone has no upper limit. The bar draws it up to this multiple of the range width.
const MAX_DRAWN_RATIO = 0.55;

interface Zone {
  side: 'low' | 'within' | 'high';
  grade: Grade;
  weight: number;
  interval: Interval;
}

type RangeZone = Pick<Zone, 'side' | 'grade' | 'weight'> & {
  /** The position of the value within this zone from 0 to 1, or null if the value is in another zone. */
  markerFraction: number | null;
};

const OUTER_BANDS = [
  { grade: 'mild', minRatio: 0, maxRatio: MAX_MILD_RATIO },
  { grade: 'moderate', minRatio: MAX_MILD_RATIO, maxRatio: MAX_MODERATE_RATIO },
  { grade: 'severe', minRatio: MAX_MODERATE_RATIO, maxRatio: MAX_DRAWN_RATIO },
] as const;

function listZones(range: ReferenceRange): Zone[] {
  const { low, high } = range;
  const width = computeRangeWidth(range);
  const start = low ?? (high ?? 0) - width;
  const zones: Zone[] = [{ side: 'within', grade: 'normal', weight: 1, interval: [start, start + width] }];
  for (const { grade, minRatio, maxRatio } of OUTER_BANDS) {
    const band = { grade, weight: maxRatio - minRatio };
    if (low !== null)
      zones.unshift({ ...band, side: 'low', interval: [low - maxRatio * width, low - minRatio * width] });
    if (high !== null)
      zones.push({ ...band, side: 'high', interval: [high + minRatio * width, high + maxRatio * width] });
  }
  return zones;
}

/**
 * Returns the zones of a range bar from left to right. `grade` selects the zone of the marker, so the bar cannot
 * disagree with the grade on a boundary or for a value with a comparator.
 */
export function computeRangeZones(value: number, range: ReferenceRange, grade: Grade): RangeZone[] {
  const excludedSide = range.low !== null && (range.high === null || value <= range.low) ? 'high' : 'low';
  return listZones(range).map(({ interval, ...zone }) => {
    const hasMarker = zone.grade === grade && zone.side !== excludedSide;
    return { ...zone, markerFraction: hasMarker ? clampValue(createScale(interval, [0, 1])(value), 0, 1) : null };
  });
}
