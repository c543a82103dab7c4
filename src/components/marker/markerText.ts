import type { StatusBadge } from '@/components/family/statusBadges';
import { GRADE_LABELS, type DisplayGrade } from '@/components/ui/grades';
import { getMarkerName } from '@/domain/catalog/catalog';
import { countDaysBetween } from '@/domain/dates';
import type { AssessedMarker, UngradedReason } from '@/domain/lab/assessment';
import type { ChangeKind } from '@/domain/lab/change';
import type { TrackedMarker } from '@/domain/lab/tracking';
import type { LocalDate } from '@/domain/records';
import { formatMonthYear, formatShortDayMonth, formatShortMonth, formatShortMonthYear } from '@/format/dates';
import { formatMeasurement } from '@/format/markers';
import { formatNumber } from '@/format/numbers';
import type { Tone } from '@/theme/colors';

export const CHANGE_LABELS: Record<ChangeKind, string> = {
  further_out: 'Further out',
  improved: 'Improved',
  steady: 'Steady',
  new: 'New',
  not_comparable: 'Not compared',
};

/** The kinds of change that are emphasised. */
export const CHANGE_TONES: Partial<Record<ChangeKind, Tone>> = { further_out: 'moderate', improved: 'normal' };

export const URGENCY_TITLES = { critical: 'Check this result now', consultation_required: 'See a doctor promptly' };

const UNGRADED_LABELS: Record<UngradedReason, string> = {
  text_result: 'Not graded: text result',
  no_range: 'Not graded: no range',
  child: 'Not graded: no child range',
  unrecognized_unit: 'Not graded: unknown unit',
  inconclusive_comparator: 'Not graded: no exact value',
};

const MAX_DAY_PRECISION_DAY_COUNT = 45;
// After eleven months, a month's name alone could refer to either of two years.
const MAX_MONTH_PRECISION_DAY_COUNT = 330;

export function getDisplayGrade({ assessment }: AssessedMarker): DisplayGrade {
  return assessment.grade ?? 'ungraded';
}

/** Returns "High", "Low", "In range", the expected text, or the reason for having no grade. */
export function describeStatus({ assessment }: AssessedMarker): string {
  const { direction, expectedText, ungradedReason } = assessment;
  if (ungradedReason) return expectedText ? `Expected: ${expectedText}` : UNGRADED_LABELS[ungradedReason];
  if (direction === null) return 'In range';
  return direction === 'high' ? 'High' : 'Low';
}

/** Returns the warning that the marker's grade does not convey, if it has one. */
export function getWarningBadge({ assessment }: AssessedMarker): StatusBadge | null {
  const { urgency, grade, differsFromExpected } = assessment;
  if (urgency === 'critical') return { label: 'Check now', tone: 'severe', icon: 'medkit' };
  if (urgency !== 'none' && grade !== 'severe') return { label: 'See a doctor', tone: 'severe', icon: 'medkit' };
  return differsFromExpected ? { label: 'Differs from expected', tone: 'mild', icon: 'flag' } : null;
}

function formatEarlierDate(earlierDate: LocalDate, date: LocalDate): string {
  const dayCount = countDaysBetween(earlierDate, date);
  if (dayCount <= MAX_DAY_PRECISION_DAY_COUNT) return formatShortDayMonth(earlierDate);
  return dayCount <= MAX_MONTH_PRECISION_DAY_COUNT ? formatShortMonth(earlierDate) : formatShortMonthYear(earlierDate);
}

/** Returns a phrase such as "up 0.7 since May" or "first result". */
export function describeDifference({ change, reportDate }: TrackedMarker, formatDate = formatEarlierDate): string {
  const { kind, previous, difference } = change;
  if (!previous) return 'first result';
  const date = formatDate(previous.reportDate, reportDate);
  if (difference === null) {
    return kind === 'steady' ? `steady since ${date}` : `was ${formatMeasurement(previous)} (${date})`;
  }
  if (difference === 0) return `unchanged since ${date}`;
  return `${difference > 0 ? 'up' : 'down'} ${formatNumber(Math.abs(difference), 6)} since ${date}`;
}

/** Names the period over which `markers` changed. Returns null when none of them has an earlier result. */
export function describeChangePeriod(markers: TrackedMarker[]): string | null {
  const dates = new Set(markers.flatMap(({ change }) => change.previous?.reportDate ?? []));
  const [latestMonth, earlierMonth] = new Set([...dates].sort().reverse().map(formatMonthYear));
  if (!latestMonth) return null;
  return earlierMonth ? `Since ${latestMonth} or earlier` : `Since ${latestMonth}`;
}

/** Returns the accessible name of a list row. `details` follow the name, the value and the grade. */
export function composeRowLabel(marker: TrackedMarker, ...details: (string | null)[]): string {
  return [
    getMarkerName(marker),
    formatMeasurement(marker),
    GRADE_LABELS[getDisplayGrade(marker)],
    getWarningBadge(marker)?.label,
    ...details,
    CHANGE_LABELS[marker.change.kind],
  ]
    .filter(Boolean)
    .join(', ');
}
