import { GRADE_LABELS } from '@/components/ui/grades';
import { MAX_DELTA_YEARS, MIN_AGE_YEARS, type LimitAdjustment } from '@/domain/bioAge/bioAge';
import { MIN_LOGGED_DAY_COUNT, type ContributionSource, type MissingReason } from '@/domain/bioAge/contributions';
import { formatHabitNumber, formatHabitValue, type BodyUnits } from '@/domain/habits/bodyUnits';
import { WINDOW_DAY_COUNT, type VitalityPartName } from '@/domain/habits/vitality';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { formatShortDate } from '@/format/dates';
import { formatMarkerValue, formatMeasurement } from '@/format/markers';
import { formatFixed } from '@/format/numbers';

const MISSING_TEXTS: Record<MissingReason, string> = {
  not_measured: 'Not measured',
  no_height: 'Add a height to the profile',
  no_weight: 'Log a weight',
  too_few_logs: `Needs ${MIN_LOGGED_DAY_COUNT} logs in the last 7 days`,
  not_logged: 'Not logged in the last 7 days',
  no_goal: 'This goal is turned off',
};

export const LIMIT_TEXTS: Record<LimitAdjustment['limit'], string> = {
  max_delta: `The estimate stays within ${MAX_DELTA_YEARS} years of actual age`,
  min_age: `The estimate never goes below ${MIN_AGE_YEARS}`,
};

function describeMarkers(markers: AssessedMarker[], decisiveMarker: AssessedMarker): string {
  const { assessment, reportId, reportDate } = decisiveMarker;
  // The two blood pressure values of one report share their unit: "118/76 mmHg".
  const measurement = markers
    .filter((marker) => marker.reportId === reportId)
    .map((marker, index, { length }) => (index === length - 1 ? formatMeasurement(marker) : formatMarkerValue(marker)))
    .join('/');
  const grade = assessment.isUsuallyHarmless
    ? 'usually harmless'
    : GRADE_LABELS[assessment.grade ?? 'ungraded'].toLowerCase();
  return [measurement, grade, formatShortDate(reportDate)].join(' · ');
}

function describeHabit(name: VitalityPartName, value: number, units: BodyUnits): string {
  if (name === 'streak') return `${value} of ${WINDOW_DAY_COUNT} days`;
  if (name === 'steps') return `${formatHabitNumber(name, value, units)} a day`;
  return `${formatHabitValue(name, value, units)} a ${name === 'sleep' ? 'night' : 'day'}`;
}

export function describeSource(source: ContributionSource, units: BodyUnits): string {
  switch (source.kind) {
    case 'lab':
      return describeMarkers(source.markers, source.decisiveMarker);
    case 'bmi':
      return `${formatFixed(source.value, 1)} · ${formatShortDate(source.date)}`;
    case 'habit':
      return describeHabit(source.name, source.value, units);
    case 'missing':
      return MISSING_TEXTS[source.reason];
  }
}
