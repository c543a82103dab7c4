import type { ReferenceRange } from '@/domain/lab/grade';
import type { Marker } from '@/domain/records';
import { findBuiltInRange } from './builtInRange';
import { getMarkerPanel } from './catalog';

/** No laboratory's range, for any age, is separated from the usual one by this factor. */
const CONTRADICTING_GAP_FACTOR = 3;

/** Returns a range that shows the marker's usual magnitude in `unit`. It is not for grading. */
function findUsualRange(code: string, unit: string): ReferenceRange | null {
  // Hormone ranges differ a hundredfold with sex and age.
  if (getMarkerPanel(code) === 'hormones') return null;
  return findBuiltInRange(code.startsWith('glucose_') ? 'glucose_fasting' : code, unit, 'm');
}

/** Returns the factor between two ranges, or 1 when they overlap. */
function computeGapFactor(first: ReferenceRange, second: ReferenceRange): number {
  return Math.max(1, (first.low ?? 0) / (second.high ?? Infinity), (second.low ?? 0) / (first.high ?? Infinity));
}

/** Returns the factor (1 or more) between `value` and the usual upper bound, or null when either is missing. */
export function computeBoundFactor(code: string, unit: string, value: number | null | undefined): number | null {
  const usualHigh = findUsualRange(code, unit)?.high;
  return value && usualHigh ? Math.max(value / usualHigh, usualHigh / value) : null;
}

/** Returns the unit in which a result is compared and charted: the printed one, with two exceptions. */
export function getEffectiveUnit({
  code,
  value,
  unit,
  refLow,
  refHigh,
}: Pick<Marker, 'code' | 'value' | 'unit' | 'refLow' | 'refHigh'>): string {
  // A specific gravity printed without its point (1015) is a density in g/L.
  if (code === 'urine_specific_gravity' && value !== null && value >= 1000) return 'g/L';
  if (!value || !refLow || !refHigh) return unit;
  const usualRange = findUsualRange(code, unit);
  if (usualRange === null) return unit;

  // In "Haemoglobin 13.5 g/L, 12–16", value and range agree with each other but not with the unit.
  const printedRange = { low: refLow, high: refHigh };
  const valueRange = { low: value, high: value };
  const isContradicted =
    computeGapFactor(printedRange, usualRange) >= CONTRADICTING_GAP_FACTOR &&
    computeGapFactor(valueRange, printedRange) < computeGapFactor(valueRange, usualRange);
  return isContradicted ? '' : unit;
}
