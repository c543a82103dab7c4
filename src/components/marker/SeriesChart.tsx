import type { ReactElement } from 'react';

import type { MarkerSeries } from '@/domain/lab/history';
import { formatUnit } from '@/format/markers';

import { HistoryChart } from '../charts/HistoryChart';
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
