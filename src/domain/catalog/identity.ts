import { findBuiltInRange } from '@/domain/catalog/builtInRange';
import { isPlausibleScaleFactor } from '@/domain/catalog/conversion';
import type { MarkerDefinition } from '@/domain/catalog/definition';
import { matchName } from '@/domain/catalog/nameMatching';
import { detectSectionSpecimen, detectSpecimen, removeUrineWords, type Specimen } from '@/domain/catalog/specimen';
import { foldText, splitNameWords, stemWord } from '@/domain/catalog/tokens';
import { listScaleFactors, parseUnit } from '@/domain/catalog/units';
import { classifyTextResult } from '@/domain/lab/textResult';

export interface PrintedRow {
  name: string;
  unit: string;
  /** The heading under which the row is printed. */
  section?: string | null;
  /** The specimen, when the report states it. */
  specimen?: Specimen | null;
  textValue?: string | null;
  refHigh?: number | null;
}

const MAX_CODE_NAME_LENGTH = 120;
/** The factors by which a unit is off when its µ is dropped or read as p. */
const MISREAD_MICRO_FACTORS = [1e-6, 1e6];
/** Laboratories' upper bounds for one marker lie within this factor of the built-in one. */
const SIMILAR_BOUND_FACTOR = 3;
/** An upper bound this far from the built-in one belongs to another test, or to a misread unit. */
const CONTRADICTING_BOUND_FACTOR = 50;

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

/** Returns the factor (1 or more) between the printed and the built-in upper bound, or null when either is missing. */
function computeBoundFactor(definition: MarkerDefinition, unit: string, { refHigh }: PrintedRow): number | null {
  const builtInHigh = findBuiltInRange(definition.code, unit, 'm')?.high;
  return refHigh && builtInHigh ? Math.max(refHigh / builtInHigh, builtInHigh / refHigh) : null;
}

function filterByUnit(candidates: MarkerDefinition[], unit: string, row: PrintedRow): MarkerDefinition[] {
  const matches = candidates.filter((definition) => acceptsUnit(definition, unit, isPlausibleScaleFactor));
  if (matches.length > 0) {
    return matches.filter(
      (definition) => (computeBoundFactor(definition, unit, row) ?? 1) < CONTRADICTING_BOUND_FACTOR,
    );
  }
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
    return (computeBoundFactor(definition, canonicalUnit, row) ?? Infinity) <= SIMILAR_BOUND_FACTOR;
  });
}

function listCandidates(row: PrintedRow, specimen: Specimen | null): MarkerDefinition[] {
  if (specimen === 'stool' || specimen === 'other') return [];
  const { aliases, isPartial } = matchName(row.name);
  // "Glucose 2+" is a dipstick result even where no heading says so.
  const isDipstickResult = classifyTextResult(row.textValue ?? '') !== null;

  const matches = aliases.filter(({ definition, requiresUrine }) => {
    if (definition.panel === 'urine')
      return specimen === 'urine' || !requiresUrine || (specimen === null && isDipstickResult);
    // A remark such as "Platelets: adequate" must not become the latest platelet count.
    return specimen !== 'urine' && (!row.textValue || definition.expectedText !== undefined);
  });
  const candidates = [...new Set(matches.map((match) => match.definition))];

  const unit = getKnownUnit(row);
  if (unit !== null && !row.textValue) return filterByUnit(candidates, unit, row);
  return isPartial ? [] : filterWithoutUnit(candidates, row);
}

/** Uses no alias or synonym, so that the code stays the same when the catalog grows. */
function buildCustomCode(row: PrintedRow, specimen: Specimen): string {
  const words = splitNameWords(removeUrineWords(row.name)).filter((word) => !['serum', 'plasma', 'in'].includes(word));
  const name = (words.map(stemWord).join('_') || foldText(row.name).trim()).slice(0, MAX_CODE_NAME_LENGTH);
  const isPercentage = listScaleFactors(getKnownUnit(row) ?? '', '%').length > 0;
  return `custom:${specimen}:${name}${isPercentage ? ':pct' : ''}`;
}

/** Returns the catalog code of a row. An unknown or ambiguous row gets a stable `custom:` code, never a guess. */
export function resolveMarkerCode(row: PrintedRow): string {
  const specimen = inferSpecimen(row);
  const [candidate, ...otherCandidates] = listCandidates(row, specimen);
  return candidate && otherCandidates.length === 0 ? candidate.code : buildCustomCode(row, specimen ?? 'blood');
}
