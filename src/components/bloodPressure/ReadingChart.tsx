import type { ReactElement } from 'react';

import type { MarkerSeries } from '@/domain/lab/history';
import { formatBound } from '@/format/markers';

import { RangeBar } from '../charts/RangeBar';
import { SeriesChart } from '../marker/SeriesChart';
import { Text } from '../ui/Text';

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
