import { formatShortDate } from '@/format/dates';
import { formatCount, formatPossessive, joinSentences } from '@/format/text';

import { getResultName } from '@/domain/catalog/catalog';
import { countDaysBetween } from '@/domain/dates';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { LocalDate } from '@/domain/records';

// An older result is described in the past tense, with its date.
const MAX_CURRENT_AGE_DAYS = 30;

function describeFinding({ assessment }: AssessedMarker): string {
  if (assessment.urgency === 'critical') return 'at a critical level';
  if (assessment.grade !== 'severe') return 'at a level that a doctor should check';
  return `well ${assessment.direction === 'low' ? 'below' : 'above'} its range`;
}

/** Describes an urgent `marker` of `member`, and counts the other urgent results. */
export function describeWarning(
  member: { name: string; isOwn: boolean },
  marker: AssessedMarker,
  otherMarkers: AssessedMarker[],
  today: LocalDate,
): string {
  const possessive = member.isOwn ? 'Your' : formatPossessive(member.name);
  const otherCount = new Set([marker, ...otherMarkers].map(getResultName)).size - 1;
  const predicate =
    countDaysBetween(marker.reportDate, today) <= MAX_CURRENT_AGE_DAYS
      ? `is ${describeFinding(marker)}`
      : `was ${describeFinding(marker)} (${formatShortDate(marker.reportDate)})`;
  return joinSentences(
    `${possessive} ${getResultName(marker)} ${predicate}.`,
    marker.assessment.urgency === 'critical' &&
      'If the number is right and no doctor has seen it, get medical advice now.',
    otherCount > 0 && `${formatCount(otherCount, 'more result needs', 'more results need')} a doctor too.`,
  );
}
