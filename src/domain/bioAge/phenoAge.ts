import { computeSum } from '@/domain/arithmetic';
import { convertValue } from '@/domain/catalog/conversion';
import { getEffectiveUnit } from '@/domain/catalog/effectiveUnit';
import { computeExactAge } from '@/domain/dates';
import type { DatedMarker } from '@/domain/lab/assessment';
import type { LocalDate } from '@/domain/records';

export const MIN_PHENO_AGE_YEARS = 20;

interface PhenoAgeInput {
  label: string;
  /** The accepted codes, in order of preference. */
  codes: string[];
  unit: string;
  coefficient: number;
  isLogarithmic?: true;
}

// Levine et al. 2018, with the coefficients of the biolearn library.
const INPUTS: PhenoAgeInput[] = [
  { label: 'Albumin', codes: ['albumin'], unit: 'g/L', coefficient: -0.0336 },
  { label: 'Creatinine', codes: ['creatinine'], unit: 'µmol/L', coefficient: 0.0095 },
  { label: 'Glucose', codes: ['glucose_fasting', 'glucose_random'], unit: 'mmol/L', coefficient: 0.1953 },
  { label: 'CRP', codes: ['hs_crp', 'crp'], unit: 'mg/dL', coefficient: 0.0954, isLogarithmic: true },
  { label: 'Lymphocytes %', codes: ['lymphocytes_pct'], unit: '%', coefficient: -0.012 },
  { label: 'MCV', codes: ['mcv'], unit: 'fL', coefficient: 0.0268 },
  { label: 'RDW-CV', codes: ['rdw_cv'], unit: '%', coefficient: 0.3306 },
  { label: 'Alkaline phosphatase', codes: ['alp'], unit: 'U/L', coefficient: 0.00188 },
  { label: 'White blood cells', codes: ['wbc'], unit: '10^9/L', coefficient: 0.0554 },
];
const INTERCEPT = -19.9067;
const AGE_COEFFICIENT = 0.0804;

export const PHENO_AGE_CODES = INPUTS.flatMap(({ codes }) => codes);
export const PHENO_AGE_INPUT_COUNT = INPUTS.length;

export type PhenoAge =
  | { status: 'ready'; phenoAge: number; chronoAge: number; date: LocalDate }
  /** `date` is the report date that lacks the fewest inputs, or null when no input was ever measured. */
  | { status: 'incomplete'; missingLabels: string[]; date: LocalDate | null }
  | { status: 'too_young' };

/** Returns the input's term of the linear predictor. A limit such as "<0.4" is not a measurement, so it is skipped. */
function computeTerm(
  { codes, unit, coefficient, isLogarithmic }: PhenoAgeInput,
  markers: DatedMarker[],
): number | null {
  for (const marker of codes.flatMap((code) => markers.filter((candidate) => candidate.code === code))) {
    if (marker.value === null || marker.comparator !== null) continue;
    const value = convertValue(marker.code, marker.value, getEffectiveUnit(marker), unit);
    if (value !== null && value > 0) return coefficient * (isLogarithmic ? Math.log(value) : value);
  }
  return null;
}

function evaluateDate(
  markers: DatedMarker[],
  date: LocalDate,
): { date: LocalDate; termSum: number; missingLabels: string[] } {
  const dateMarkers = markers.filter(({ reportDate }) => reportDate === date);
  const terms = INPUTS.map((input) => computeTerm(input, dateMarkers));
  return {
    date,
    termSum: computeSum(terms.filter((term) => term !== null)),
    missingLabels: INPUTS.filter((_, index) => terms[index] === null).map(({ label }) => label),
  };
}

/** The published mortality score and its inverse simplify to this linear function. */
function convertPredictorToYears(linearPredictor: number): number {
  return 141.50225 + (linearPredictor + 0.0867440729) / 0.090165;
}

/** Computes PhenoAge for the newest date on which all nine inputs were measured. */
export function computePhenoAge(markers: DatedMarker[], birthDate: LocalDate, today: LocalDate): PhenoAge {
  if (computeExactAge(birthDate, today) < MIN_PHENO_AGE_YEARS) return { status: 'too_young' };

  const [mostComplete] = [...new Set(markers.map(({ reportDate }) => reportDate))]
    .filter((date) => computeExactAge(birthDate, date) >= MIN_PHENO_AGE_YEARS)
    .map((date) => evaluateDate(markers, date))
    .filter(({ missingLabels }) => missingLabels.length < INPUTS.length)
    .sort(
      (first, second) =>
        first.missingLabels.length - second.missingLabels.length || second.date.localeCompare(first.date),
    );
  if (!mostComplete) return { status: 'incomplete', missingLabels: INPUTS.map(({ label }) => label), date: null };
  const { date, termSum, missingLabels } = mostComplete;
  if (missingLabels.length > 0) return { status: 'incomplete', missingLabels, date };

  const chronoAge = computeExactAge(birthDate, date);
  const linearPredictor = INTERCEPT + termSum + AGE_COEFFICIENT * chronoAge;
  return { status: 'ready', phenoAge: convertPredictorToYears(linearPredictor), chronoAge, date };
}
