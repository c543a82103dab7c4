import { classifyTextResult } from '@/domain/lab/textResult';
import { findCriticalDirection } from '@/domain/lab/urgency';
import { listUnits } from './catalog';
import { convertValue, isPlausibleScaleFactor } from './conversion';
import type { MarkerDefinition } from './definition';
import { computeBoundFactor } from './effectiveUnit';
import { matchName } from './nameMatching';
import { detectSectionSpecimen, detectSpecimen, removeUrineWords, type Specimen } from './specimen';
import { foldText, splitNameWords, stemWord } from './tokens';
import { listScaleFactors, parseUnit } from './units';

export interface PrintedRow {
  name: string;
  unit: string;
  /** The heading under which the row is printed. */
  section?: string | null;
  /** The specimen, when the report states it. */
  specimen?: Specimen | null;
  textValue?: string | null;
  refLow?: number | null;
  refHigh?: number | null;
}

const MAX_CODE_NAME_LENGTH = 120;
/** The factors by which a unit is off when its µ is dropped or read as p. */
const MISREAD_MICRO_FACTORS = [1e-6, 1e6];
/** Laboratories' upper bounds for one marker lie within this factor of the built-in one. */
const SIMILAR_BOUND_FACTOR = 3;
const SAME_BOUND_FACTOR = 1.2;
const MISPRINTED_UNIT_BOUND_FACTOR = 2.5;
/** No laboratory's upper bound is this far from the built-in one, so it belongs to another test. */
const CONTRADICTING_BOUND_FACTOR = 50;
const BLOOD_CELL_CODES = ['wbc', 'rbc'];

const PERCENT_NAME_PATTERN = /%|percent|百分|比率/;
const COUNT_NAME_PATTERN = /#|\babs|\bcount|绝对|计数/;

/** Returns the printed unit if it is recognised, "%" if the name implies it, or else null. */
function getKnownUnit({ name, unit }: PrintedRow): string | null {
  if (parseUnit(unit).some((reading) => reading.dimension !== 'none')) return unit;
  return PERCENT_NAME_PATTERN.test(foldText(name)) ? '%' : null;
}

function inferSpecimen(row: PrintedRow): Specimen | null {
  const isMicroscopyUnit = parseUnit(row.unit).some((reading) => reading.dimension.endsWith('power_field'));
  return (
    detectSpecimen(row.name) ??
    row.specimen ??
    detectSectionSpecimen(row.section ?? '') ??
    (isMicroscopyUnit ? 'urine' : null)
  );
}

function acceptsUnit(
  definition: MarkerDefinition,
  unit: string,
  isAccepted: (scaleFactor: number) => boolean,
): boolean {
  return Object.keys(definition.units).some((listedUnit) => listScaleFactors(unit, listedUnit).some(isAccepted));
}

/** Detects another specimen's test of the same name: "WBC 0–25 /µL" counts cells in urine. */
function isRangeOfOtherTest(code: string, unit: string, { refLow, refHigh }: PrintedRow): boolean {
  return !refLow && (computeBoundFactor(code, unit, refHigh) ?? 1) >= CONTRADICTING_BOUND_FACTOR;
}

function filterByUnit(candidates: MarkerDefinition[], unit: string, row: PrintedRow): MarkerDefinition[] {
  const matches = candidates.filter((definition) => acceptsUnit(definition, unit, isPlausibleScaleFactor));
  if (matches.length > 0) return matches.filter(({ code }) => !isRangeOfOtherTest(code, unit, row));
  return candidates.filter((definition) =>
    acceptsUnit(definition, unit, (factor) => MISREAD_MICRO_FACTORS.includes(factor)),
  );
}

/** Without a unit, the name or the printed range must settle a name that several markers share. */
function filterWithoutUnit(candidates: MarkerDefinition[], row: PrintedRow): MarkerDefinition[] {
  if (candidates.length === 1) return candidates;
  if (COUNT_NAME_PATTERN.test(foldText(row.name))) return candidates.filter((definition) => !('%' in definition.units));
  return candidates.filter((definition) => {
    const [canonicalUnit = ''] = Object.keys(definition.units);
    return (computeBoundFactor(definition.code, canonicalUnit, row.refHigh) ?? Infinity) <= SIMILAR_BOUND_FACTOR;
  });
}

function listCandidates(row: PrintedRow): MarkerDefinition[] {
  const specimen = inferSpecimen(row);
  if (specimen === 'stool' || specimen === 'other') return [];
  const { aliases, isPartial } = matchName(row.name);
  // "Glucose 2+" is a dipstick result even where no heading says so.
  const isDipstickResult = classifyTextResult(row.textValue ?? '') !== null;

  const matches = aliases.filter(({ definition, requiresUrine }) => {
    if (definition.panel === 'urine') {
      return specimen === 'urine' || !requiresUrine || (specimen === null && isDipstickResult);
    }
    // A remark such as "Platelets: adequate" must not become the latest platelet count.
    return specimen !== 'urine' && (!row.textValue || definition.expectedText !== undefined);
  });
  const candidates = [...new Set(matches.map((match) => match.definition))];

  const unit = getKnownUnit(row);
  if (unit !== null && !row.textValue) return filterByUnit(candidates, unit, row);
  return isPartial ? [] : filterWithoutUnit(candidates, row);
}

/** Returns the code of a marker outside the catalog. It uses no alias, so it is stable when the catalog grows. */
export function createCustomCode(row: PrintedRow): string {
  const words = splitNameWords(removeUrineWords(row.name)).filter((word) => !['serum', 'plasma', 'in'].includes(word));
  const name = (words.map(stemWord).join('_') || foldText(row.name).trim()).slice(0, MAX_CODE_NAME_LENGTH);
  const isPercentage = listScaleFactors(getKnownUnit(row) ?? '', '%').length > 0;
  return `custom:${inferSpecimen(row) ?? 'blood'}:${name}${isPercentage ? ':pct' : ''}`;
}

/** Electrolyte panels print ionised calcium as plain "Calcium". Taken for the total, a normal value would be critical. */
function resolveCalciumCode(row: PrintedRow): string {
  const boundFactor = computeBoundFactor('calcium_ionized', row.unit, row.refHigh);
  if (boundFactor !== null) return boundFactor <= SAME_BOUND_FACTOR ? 'calcium_ionized' : 'calcium';
  // "Ca++" is printed for both, so without a range it is ambiguous.
  return row.name.includes('++') ? createCustomCode(row) : 'calcium';
}

/** No laboratory calls a critical value normal: "Creatinine 20–320 mg/dL" is a urine test under no heading. */
function isRangeImpossible(code: string, { unit, refLow, refHigh }: PrintedRow): boolean {
  if (refLow === 0 && BLOOD_CELL_CODES.includes(code)) return true;
  const [lowDirection, highDirection] = [refLow, refHigh].map((bound) =>
    bound ? findCriticalDirection(code, bound, unit) : null,
  );
  const hasCriticalBounds = highDirection === 'low' || Boolean(lowDirection && highDirection);
  // A range that fits another unit of the marker shows a misprinted unit, not another test.
  const fitsOtherUnit = (listedUnit: string): boolean =>
    convertValue(code, 1, unit, listedUnit) !== 1 &&
    (computeBoundFactor(code, listedUnit, refHigh) ?? Infinity) <= MISPRINTED_UNIT_BOUND_FACTOR;
  return hasCriticalBounds && !listUnits(code).some(fitsOtherUnit);
}

/** Returns the catalog code of a row. An unknown or ambiguous row gets a stable `custom:` code, never a guess. */
export function resolveMarkerCode(row: PrintedRow): string {
  const [candidate, ...otherCandidates] = listCandidates(row);
  if (candidate === undefined || otherCandidates.length > 0) return createCustomCode(row);
  const code = candidate.code === 'calcium' ? resolveCalciumCode(row) : candidate.code;
  return isRangeImpossible(code, row) ? createCustomCode(row) : code;
}
