import type { ReactElement } from 'react';

import { HistoryChart } from '@/components/charts/HistoryChart';
import type { MarkerSeries } from '@/domain/lab/history';
import { formatUnit } from '@/format/markers';

import { listChartPoints } from './seriesPoints';

export function SeriesChart({ label, series }: { label: string; series: MarkerSeries }): ReactElement {
  return (
    <HistoryChart
      label={label}
      points={listChartPoints(series)}
      low={series.range?.low ?? null}
      high={series.range?.high ?? null}
      unit={formatUnit(series.unit)}
    />
  );
}
