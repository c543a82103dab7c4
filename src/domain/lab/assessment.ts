import { roundToDecimals } from '@/domain/arithmetic';
import { findBuiltInRange } from '@/domain/catalog/builtInRange';
import { findDefinition, getMarkerPanel, listUnits } from '@/domain/catalog/catalog';
import { getEffectiveUnit } from '@/domain/catalog/effectiveUnit';
import { computeAgeYears } from '@/domain/dates';
import type { LocalDate, Marker, Member, Report, Sex } from '@/domain/records';
import { gradeMeasurement, type Direction, type Grade, type ReferenceRange } from './grade';
import { classifyTextResult, isUnexpectedText } from './textResult';
import { computeUrgency, type Urgency } from './urgency';

export type UngradedReason = 'text_result' | 'no_range' | 'child' | 'unrecognized_unit' | 'inconclusive_comparator';

export interface Assessment {
  /** Null when not graded. Such a result is listed with the normal ones but never counts as in range. */
  grade: Grade | null;
  direction: Direction | null;
  /** The range that was used, in the marker's printed unit. */
  range: ReferenceRange | null;
  rangeSource: 'printed' | 'built_in' | null;
  ungradedReason: UngradedReason | null;
  urgency: Urgency;
  /** The side of the critical or consultation limit that the value reached, whatever its range. */
  limitDirection: Direction | null;
  isUsuallyHarmless: boolean;
  /** The printed expected text, or else the catalog's. */
  expectedText: string | null;
  differsFromExpected: boolean;
  /** Whether the member was under 18 on the report date. */
  isChild: boolean;
  /** Whether the member was under 1 on the report date. */
  isInfant: boolean;
}

export type DatedMarker = Marker & {
  reportDate: LocalDate;
  reportKind: Report['kind'];
  reportCreatedAt: number;
  acknowledgedAt: number | null;
};

export type AssessedMarker = DatedMarker & { assessment: Assessment };

type PrintedResult = Pick<
  Marker,
  'code' | 'value' | 'comparator' | 'textValue' | 'unit' | 'refLow' | 'refHigh' | 'expectedText'
>;
type Demographics = Pick<Member, 'sex' | 'birthDate'>;
type AgeGroup = Pick<Assessment, 'isChild' | 'isInfant'>;
type RangeSelection = Pick<Assessment, 'range' | 'rangeSource' | 'ungradedReason'>;

export const ADULT_AGE_YEARS = 18;

function selectRange(marker: PrintedResult, sex: Sex, isChild: boolean): RangeSelection {
  if (marker.refLow !== null || marker.refHigh !== null) {
    return { range: { low: marker.refLow, high: marker.refHigh }, rangeSource: 'printed', ungradedReason: null };
  }
  const hasBuiltInRange = listUnits(marker.code).some((unit) => findBuiltInRange(marker.code, unit, sex) !== null);
  if (!hasBuiltInRange) return { range: null, rangeSource: null, ungradedReason: 'no_range' };
  if (isChild) return { range: null, rangeSource: null, ungradedReason: 'child' };

  const range = findBuiltInRange(marker.code, getEffectiveUnit(marker), sex);
  if (range === null) return { range, rangeSource: null, ungradedReason: 'unrecognized_unit' };
  return { range, rangeSource: 'built_in', ungradedReason: null };
}

function assessTextResult(marker: PrintedResult, ageGroup: AgeGroup): Assessment {
  // The catalog's "Negative" would be misleading beside a count such as "0-2".
  const isClassified = classifyTextResult(marker.textValue ?? '') !== null;
  const builtInText = isClassified ? findDefinition(marker.code)?.expectedText : undefined;
  const expectedText = marker.expectedText || (builtInText ?? null);
  return {
    grade: null,
    direction: null,
    range: null,
    rangeSource: null,
    ungradedReason: 'text_result',
    urgency: 'none',
    limitDirection: null,
    isUsuallyHarmless: false,
    expectedText,
    differsFromExpected: isUnexpectedText(marker.textValue ?? '', expectedText ?? ''),
    ...ageGroup,
  };
}

/** A dipstick may report a positive result as a number: "Glucose 100 mg/dL", expected "Negative". */
function isUnexpectedDipstickValue({ code, value, comparator, expectedText }: PrintedResult): boolean {
  const isPositive = value !== 0 && comparator !== '<';
  return isPositive && getMarkerPanel(code) === 'urine' && classifyTextResult(expectedText ?? '') === 'negative';
}

/** Derives the grade and urgency of one result from the member's sex and age on `reportDate`. */
export function assessMarker(marker: PrintedResult, member: Demographics, reportDate: LocalDate): Assessment {
  const { code, value, comparator } = marker;
  const ageYears = computeAgeYears(member.birthDate, reportDate);
  const ageGroup = { isChild: ageYears < ADULT_AGE_YEARS, isInfant: ageYears < 1 };
  if (value === null) return assessTextResult(marker, ageGroup);

  const definition = findDefinition(code);
  const unit = getEffectiveUnit(marker);
  const { range, rangeSource, ungradedReason } = selectRange(marker, member.sex, ageGroup.isChild);
  const digitCount = rangeSource === 'built_in' ? definition?.rangeFractionDigitCount : undefined;
  const gradedValue = digitCount === undefined ? value : roundToDecimals(value, digitCount);
  const grading = range && gradeMeasurement({ value: gradedValue, comparator }, range);
  const { grade, direction } = grading ?? { grade: null, direction: null };

  return {
    grade,
    direction,
    range,
    rangeSource,
    ungradedReason: range !== null && grade === null ? 'inconclusive_comparator' : ungradedReason,
    ...computeUrgency({ code, value, comparator, unit, grade, direction, ...ageGroup }),
    isUsuallyHarmless: direction === definition?.harmlessDirection,
    expectedText: marker.expectedText,
    differsFromExpected: range === null && isUnexpectedDipstickValue(marker),
    ...ageGroup,
  };
}
