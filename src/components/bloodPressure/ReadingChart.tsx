import type { ReactElement } from 'react';

import { RangeBar } from '@/components/charts/RangeBar';
import { SeriesChart } from '@/components/marker/SeriesChart';
import { Text } from '@/components/ui/Text';
import type { MarkerSeries } from '@/domain/lab/history';
import { formatBound } from '@/format/markers';

/** Charts `series` over time, or shows its only value against its range. */
export function ReadingChart({ label, series }: { label: string; series: MarkerSeries }): ReactElement {
  const [point, secondPoint] = series.points;
  if (secondPoint) return <SeriesChart label={label} series={series} />;

  const grade = point?.marker.assessment.grade;
  return grade && series.range ? (
    <RangeBar value={point.value} {...series.range} grade={grade} formatBound={formatBound} />
  ) : (
    <Text variant="caption" color="secondary">
      A chart appears with the next reading.
    </Text>
  );
}
