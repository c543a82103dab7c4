import { roundToDecimals } from '@/domain/arithmetic';
import { getMarkerName } from '@/domain/catalog/catalog';
import { HABIT_LABELS } from '@/domain/habits/habit';
import type { Vitality, VitalityPartName } from '@/domain/habits/vitality';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { Grade } from '@/domain/lab/grade';
import { compareByDate } from '@/domain/lab/history';
import type { LocalDate } from '@/domain/records';

export const MIN_LOGGED_DAY_COUNT = 3;
export const MAX_CONTRIBUTION_YEARS = 3;
const MAX_HABIT_REDUCTION_YEARS = 2;
const YEARS_BY_GRADE: Record<Grade, number> = { normal: 0, mild: 0.5, moderate: 1.5, severe: MAX_CONTRIBUTION_YEARS };

export type SubAgeName = 'cardio' | 'metabolic' | 'sleep';
export type MissingReason = 'not_measured' | 'no_height' | 'no_weight' | 'too_few_logs' | 'not_logged' | 'no_goal';
type LabInput = 'blood_pressure' | 'ldl' | 'glucose' | 'hba1c' | 'uric_acid';

export type ContributionSource =
  /** `decisiveMarker` is the one of `markers` whose grade sets the years. */
  | { kind: 'lab'; markers: AssessedMarker[]; decisiveMarker: AssessedMarker }
  | { kind: 'bmi'; value: number; date: LocalDate }
  | { kind: 'habit'; name: VitalityPartName; value: number }
  | { kind: 'missing'; reason: MissingReason };

export interface Contribution {
  input: LabInput | 'bmi' | VitalityPartName;
  label: string;
  /** Rounded to 0.1. */
  years: number;
  source: ContributionSource;
}

export interface DatedWeight {
  weightKg: number;
  date: LocalDate;
}

function createMissingContribution(input: Contribution['input'], label: string, reason: MissingReason): Contribution {
  return { input, label, years: 0, source: { kind: 'missing', reason } };
}

function getMarkerYears({ assessment }: AssessedMarker): number {
  return assessment.grade === null || assessment.isUsuallyHarmless ? 0 : YEARS_BY_GRADE[assessment.grade];
}

/** Counts `markers` once, by their worst grade. */
export function computeLabContribution(input: LabInput, label: string, markers: AssessedMarker[]): Contribution {
  const [decisiveMarker] = [...markers].sort((first, second) => getMarkerYears(second) - getMarkerYears(first));
  if (!decisiveMarker) return createMissingContribution(input, label, 'not_measured');
  return { input, label, years: getMarkerYears(decisiveMarker), source: { kind: 'lab', markers, decisiveMarker } };
}

/** Uses the newest of `markers`, and the first of them when they come from one report. */
export function computeGlucoseContribution(markers: AssessedMarker[]): Contribution {
  const [newestMarker] = [...markers].sort((first, second) =>
    first.reportId === second.reportId ? 0 : compareByDate(second, first),
  );
  if (!newestMarker) return createMissingContribution('glucose', 'Glucose', 'not_measured');
  return computeLabContribution('glucose', getMarkerName(newestMarker), [newestMarker]);
}

/** The limits are the WHO classes of thinness, overweight and obesity. */
function gradeBmi(bmi: number): Grade {
  if (bmi < 16 || bmi >= 35) return 'severe';
  if (bmi < 17 || bmi >= 30) return 'moderate';
  return bmi < 18.5 || bmi >= 25 ? 'mild' : 'normal';
}

function createBmiContribution(bmi: number, date: LocalDate): Contribution {
  const value = roundToDecimals(bmi, 1);
  return { input: 'bmi', label: 'BMI', years: YEARS_BY_GRADE[gradeBmi(value)], source: { kind: 'bmi', value, date } };
}

export function computeBmiContribution(
  heightCm: number | null,
  weight: DatedWeight | null,
  reportedBmi: AssessedMarker | undefined,
): Contribution {
  if (heightCm !== null && weight) return createBmiContribution(weight.weightKg / (heightCm / 100) ** 2, weight.date);
  if (reportedBmi && reportedBmi.value !== null) {
    return createBmiContribution(reportedBmi.value, reportedBmi.reportDate);
  }
  return createMissingContribution('bmi', 'BMI', heightCm === null ? 'no_height' : 'no_weight');
}

export function computeHabitContribution(
  name: VitalityPartName,
  hasGoal: boolean,
  vitality: Vitality | null,
): Contribution {
  const label = HABIT_LABELS[name];
  if (!hasGoal) return createMissingContribution(name, label, 'no_goal');
  if (!vitality || vitality.loggedDayCount < MIN_LOGGED_DAY_COUNT) {
    return createMissingContribution(name, label, 'too_few_logs');
  }
  const part = vitality.parts.find((candidate) => candidate.name === name);
  if (!part || part.value === null) return createMissingContribution(name, label, 'not_logged');

  // The subtraction magnifies floating-point error, which would round an exact 0.05 years down.
  const reductionRatio = roundToDecimals(Math.max(0, 2 * part.goalRatio - 1), 10);
  const years = roundToDecimals(-MAX_HABIT_REDUCTION_YEARS * reductionRatio, 1);
  return { input: name, label, years, source: { kind: 'habit', name, value: part.value } };
}
