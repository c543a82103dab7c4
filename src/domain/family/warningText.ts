import { formatCount, formatPossessive } from '@/format/text';

import { formatInlineName } from '../catalog/catalog';
import type { AssessedMarker } from '../lab/assessment';

function describeFinding({ assessment }: AssessedMarker): string {
  if (assessment.urgency === 'critical') {
    return 'is at a critical level. If the number is right and no doctor has seen it, get medical advice now';
  }
  if (assessment.grade !== 'severe') return 'is at a level that a doctor should check';
  return `is well ${assessment.direction === 'low' ? 'below' : 'above'} its range`;
}

/** Describes an urgent `marker` of `member`, and counts the other urgent results. */
export function describeWarning(
  member: { name: string; isOwn: boolean },
  marker: AssessedMarker,
  otherCount: number,
): string {
  const possessive = member.isOwn ? 'Your' : formatPossessive(member.name);
  const sentence = `${possessive} ${formatInlineName(marker)} ${describeFinding(marker)}.`;
  if (otherCount === 0) return sentence;
  return `${sentence} ${formatCount(otherCount, 'more result needs', 'more results need')} a doctor too.`;
}
