import { roundToSignificantDigits } from '@/domain/arithmetic';
import { findDefinition } from './catalog';
import type { UnitConversion } from './definition';
import { EXACT_DIGIT_COUNT, listScaleFactors, normalizeUnit } from './units';

// A unit further than this from every unit listed for the marker is a misreading (pmol for µmol) or another test
// (albumin in mg/L is a urine test), and converting it would produce a wrong number.
const MAX_SCALE_FACTOR = 10;

const COMPARISON_DIGIT_COUNT = 3;

/** Returns the conversion from `unit` to the marker's canonical unit, or null when there is none. */
export function findConversion(code: string, unit: string): UnitConversion | null {
  const units = findDefinition(code)?.units ?? {};
  const isListed = Object.keys(units).includes(unit);

  for (const [listedUnit, entry] of Object.entries(units)) {
    if (entry === null || (isListed && listedUnit !== unit)) continue;
    const scaleFactor = isListed ? 1 : listScaleFactors(unit, listedUnit).find(isPlausibleScaleFactor);
    if (scaleFactor === undefined) continue;
    const { factor, offset } = typeof entry === 'number' ? { factor: entry, offset: 0 } : entry;
    return { factor: factor * scaleFactor, offset };
  }
  return null;
}

export function isPlausibleScaleFactor(scaleFactor: number): boolean {
  return scaleFactor >= 1 / MAX_SCALE_FACTOR && scaleFactor <= MAX_SCALE_FACTOR;
}

/** Converts between two printed units of a marker. Returns null when they cannot be converted. */
export function convertValue(code: string, value: number, fromUnit: string, toUnit: string): number | null {
  if (fromUnit === toUnit || normalizeUnit(fromUnit) === normalizeUnit(toUnit)) return value;

  const from = findConversion(code, fromUnit);
  const to = findConversion(code, toUnit);
  if (from && to) {
    return roundToSignificantDigits((value * from.factor + from.offset - to.offset) / to.factor, EXACT_DIGIT_COUNT);
  }
  // Without a listed conversion, only an unknown marker is rescaled; a catalog marker needs an equal unit.
  const [scaleFactor] = listScaleFactors(fromUnit, toUnit);
  if (scaleFactor === undefined || (findDefinition(code) && scaleFactor !== 1)) return null;
  return roundToSignificantDigits(value * scaleFactor, EXACT_DIGIT_COUNT);
}

/** Like `convertValue`, but rounds to three significant digits when the conversion changes the number. */
export function convertForComparison(code: string, value: number, fromUnit: string, toUnit: string): number | null {
  const convertedValue = convertValue(code, value, fromUnit, toUnit);
  if (convertedValue === null || convertedValue === value) return convertedValue;
  return roundToSignificantDigits(convertedValue, COMPARISON_DIGIT_COUNT);
}

/**
 * Selects the range or limit that is listed in the unit system of `unit`, or else the first one.
 * Returns null when `unit` cannot be converted.
 */
export function selectUnitEntry<Entry>(
  code: string,
  entriesByUnit: Record<string, Entry>,
  unit: string,
): { unit: string; entry: Entry } | null {
  if (findConversion(code, unit) === null) return null;
  const [first, ...others] = Object.entries(entriesByUnit).map(([listedUnit, entry]) => ({ unit: listedUnit, entry }));
  return others.find((other) => listScaleFactors(unit, other.unit).length > 0) ?? first ?? null;
}
