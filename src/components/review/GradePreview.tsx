import type { ReactNode } from 'react';

import { GradeBadge } from '@/components/ui/GradeBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { assessMarker, type Assessment } from '@/domain/lab/assessment';
import { UNGRADED_NOTES } from '@/domain/lab/notes';
import type { LocalDate, Member } from '@/domain/records';
import type { MarkerContent } from '@/domain/review/row';

export interface GradingContext {
  member: Member;
  reportDate: LocalDate;
}

function describeRangeSource({ ungradedReason, rangeSource }: Assessment): string {
  if (ungradedReason) return UNGRADED_NOTES[ungradedReason];
  return rangeSource === 'built_in' ? 'Graded by Labkin’s built-in range.' : 'Graded by the range in this form.';
}

/** The grade that each marker will get, which makes a mistyped number stand out before it is saved. */
export function GradePreview({
  markers,
  member,
  reportDate,
}: GradingContext & { markers: MarkerContent[] }): ReactNode {
  return markers.map((marker) => {
    const assessment = assessMarker(marker, member, reportDate);
    return (
      <Row key={marker.code} isWrapping>
        <GradeBadge grade={assessment.grade ?? 'ungraded'} detail={assessment.direction} />
        <Text variant="caption" color="secondary">
          {markers.length > 1 ? `${marker.name} ${marker.value}` : describeRangeSource(assessment)}
        </Text>
      </Row>
    );
  });
}
