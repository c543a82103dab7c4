import { formatDayMonth, formatLongDate } from '@/format/dates';
import { formatConvertedValue, formatMeasurement, formatRange, formatUnit } from '@/format/markers';
import { capitalizeFirst, formatCount, formatList, formatPossessive } from '@/format/text';

import { formatInlineName, getMarkerName } from '@/domain/catalog/catalog';
import type { AssessedMarker, Assessment } from '@/domain/lab/assessment';
import { convertToUnitOf } from '@/domain/lab/history';
import { summarizeMarkers } from '@/domain/lab/summary';
import type { LocalDate } from '@/domain/records';
import type { TrackedMarker } from '@/domain/lab/tracking';
import type { CoachData } from '@/domain/coach/coachData';

const MAX_INLINE_NAME_COUNT = 3;
const DISTANCE_WORDS = { mild: 'slightly ', moderate: '', severe: 'well ' };

/** Returns "you" or the member's name. */
export function getMemberName({ member }: CoachData): string {
  return member.isOwn ? 'you' : member.name;
}

/** Returns "Your" or "Dad’s", for the start of a sentence. */
export function getPossessive({ member }: CoachData): string {
  return member.isOwn ? 'Your' : formatPossessive(member.name);
}

export function formatDate(date: LocalDate, { today }: CoachData): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayMonth(date) : formatLongDate(date);
}

/** Returns "fasting glucose and HbA1c", or the first few names and a count of the others. */
export function formatMarkerNames(
  markers: Pick<AssessedMarker, 'code' | 'name'>[],
  conjunction: 'and' | 'or' = 'and',
): string {
  const names = [...new Set(markers.map(formatInlineName))];
  const otherCount = names.length - MAX_INLINE_NAME_COUNT;
  return formatList(
    otherCount > 0 ? [...names.slice(0, MAX_INLINE_NAME_COUNT), formatCount(otherCount, 'other')] : names,
    conjunction,
  );
}

/** Returns a phrase such as "well above range". */
export function describePosition(assessment: Assessment): string {
  const { grade, direction, limitDirection, urgency, differsFromExpected, expectedText } = assessment;
  if (urgency === 'critical') return `critically ${limitDirection ?? direction}`;
  const urgencyNote = urgency === 'none' ? '' : ', but at a level that a doctor should check';
  if (grade === 'normal') return `in range${urgencyNote}`;
  if (grade !== null) return `${DISTANCE_WORDS[grade]}${direction === 'low' ? 'below' : 'above'} range`;
  return differsFromExpected ? `not the expected “${expectedText}”` : `not graded${urgencyNote}`;
}

/** Returns a phrase such as "well above range (3.9–6.1)". */
export function describePositionWithRange(marker: AssessedMarker): string {
  const range = formatRange(marker);
  return describePosition(marker.assessment).replace('range', range ? `range (${range})` : 'range');
}

/** Returns a phrase such as "up from 6.3 mmol/L", or null for a first result. */
export function describeMovement(marker: TrackedMarker): string | null {
  const { previous, difference } = marker.change;
  if (!previous) return null;
  if (difference === null) return `previously ${formatMeasurement(previous)}`;
  // In the current unit: "38 nmol/L, down from 19 ng/mL" would read as a mistake.
  const value = convertToUnitOf(previous, marker);
  const previousText =
    value === null || value === previous.value
      ? formatMeasurement({ ...previous, unit: marker.unit })
      : `about ${formatConvertedValue(previous, value, marker)} ${formatUnit(marker.unit)}`;
  if (difference === 0) return `unchanged from ${previousText}`;
  return `${difference > 0 ? 'up' : 'down'} from ${previousText}`;
}

/** Returns a list item. It has the marker's date unless that is `listDate`. */
export function describeListedMarker(marker: TrackedMarker, listDate: LocalDate | undefined, data: CoachData): string {
  const date = marker.reportDate === listDate ? '' : ` on ${formatDate(marker.reportDate, data)}`;
  const movement = marker.change.kind === 'steady' ? null : describeMovement(marker);
  const result = `${getMarkerName(marker)} **${formatMeasurement(marker)}**${date}: ${describePosition(marker.assessment)}`;
  return movement ? `${result}, ${movement}` : result;
}

/** Returns a sentence such as "19 of 23 results are in range." An ungraded result never counts as in range. */
export function describeCounts(markers: AssessedMarker[]): string {
  const { gradeCounts, gradedCount, ungradedCount } = summarizeMarkers(markers);
  const getVerb = (count: number): string => (count === 1 ? 'is' : 'are');
  const share = gradeCounts.normal === gradedCount && gradedCount > 2 ? 'all' : `${gradeCounts.normal} of`;
  const clauses = [
    gradedCount > 0 && `${share} ${formatCount(gradedCount, 'result')} ${getVerb(gradeCounts.normal)} in range`,
    ungradedCount > 0 &&
      `${formatCount(ungradedCount, gradedCount > 0 ? 'other' : 'result')} ${getVerb(ungradedCount)} not graded`,
  ];
  return capitalizeFirst(`${clauses.filter(Boolean).join(', and ')}.`);
}

export function describeMissingReport(data: CoachData): string {
  return `No lab report is saved for ${getMemberName(data)} yet. Scan one and I can go through it.`;
}
