import { findBuiltInRange } from '@/domain/catalog/builtInRange';
import type { Marker } from '@/domain/records';

/** No laboratory's upper bound is this far from the built-in one, so it belongs to another test or unit. */
export const CONTRADICTING_BOUND_FACTOR = 50;

function computeFactor(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

/** Returns the factor (1 or more) between `value` and the built-in upper bound, or null when either is missing. */
export function computeBoundFactor(code: string, unit: string, value: number | null | undefined): number | null {
  const builtInHigh = findBuiltInRange(code, unit, 'm')?.high;
  return value && builtInHigh ? computeFactor(value, builtInHigh) : null;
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

  // In "Platelets 370 /µL, 150–450", value and range agree with each other but not with the unit, which lacks its 10³.
  const isContradicted =
    (computeBoundFactor(code, unit, refHigh) ?? 1) >= CONTRADICTING_BOUND_FACTOR &&
    computeFactor(value, refHigh) < (computeBoundFactor(code, unit, value) ?? 1);
  return isContradicted ? '' : unit;
}
