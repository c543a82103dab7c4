import { getSegmentPosition } from '@/components/ui/segments';
import { isFlagged } from '@/domain/lab/attention';
import type { Grade } from '@/domain/lab/grade';
import { groupByGrade } from '@/domain/lab/summary';
import type { TrackedMarker } from '@/domain/lab/tracking';

const MAX_SHORT_REPORT_COUNT = 8;

export type ReportItem =
  | { type: 'header'; key: string; grade: Grade }
  | { type: 'marker'; key: string; marker: TrackedMarker; isFirst: boolean; isLast: boolean };

/** The normal group starts collapsed only when a long report has out-of-range results to show first. */
export function shouldExpandNormalGroup(markers: TrackedMarker[]): boolean {
  return markers.length <= MAX_SHORT_REPORT_COUNT || markers.every(({ assessment }) => assessment.direction === null);
}

/** Flattens the grade groups into list items. A collapsed normal group still shows its urgent and unexpected results. */
export function buildReportItems(markers: TrackedMarker[], isNormalGroupExpanded: boolean): ReportItem[] {
  return groupByGrade(markers).flatMap((group): ReportItem[] => {
    const visibleMarkers = isNormalGroupExpanded ? group.markers : group.markers.filter(isFlagged);
    const rows = visibleMarkers.map((marker, index): ReportItem => {
      return {
        type: 'marker',
        key: marker.id,
        marker,
        ...getSegmentPosition(index, visibleMarkers.length),
      };
    });
    return [{ type: 'header', key: group.grade, grade: group.grade }, ...rows];
  });
}
