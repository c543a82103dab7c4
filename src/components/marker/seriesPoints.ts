import type { HistoryPoint } from '@/components/charts/historyLayout';
import type { MarkerSeries } from '@/domain/lab/history';
import { formatConvertedValue } from '@/format/markers';

import { getDisplayGrade } from './markerText';

export function listChartPoints({ points }: MarkerSeries): (HistoryPoint & { text: string })[] {
  const newestPoint = points.at(-1);
  if (!newestPoint) return [];
  return points.map(({ marker, value }) => ({
    date: marker.reportDate,
    value,
    text: formatConvertedValue(marker, value, newestPoint.marker),
    grade: getDisplayGrade(marker),
  }));
}
