import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getMarkerName } from '@/domain/catalog/catalog';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { buildSeries, type MarkerSeries } from '@/domain/lab/history';
import type { TrackedMarker } from '@/domain/lab/tracking';
import { formatShortDate } from '@/format/dates';
import { capitalizeFirst, formatCount, joinSentences } from '@/format/text';

import { CHANGE_LABELS, CHANGE_TONES, describeDifference } from './markerText';
import { SeriesChart } from './SeriesChart';

function describeUnits({ points, unit }: MarkerSeries, hasOtherSeries: boolean): string {
  const convertedCount = points.filter(({ marker, value }) => value !== marker.value).length;
  return joinSentences(
    hasOtherSeries && (unit ? `Results in ${unit}.` : 'Results without a unit.'),
    convertedCount > 0 && `${formatCount(convertedCount, 'result')} converted to ${unit || 'the latest scale'}.`,
  );
}

function Note({ text }: { text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="caption" color="secondary">
      {text}
    </Text>
  );
}

/** The change since the previous result, and one chart for each set of convertible units in `history`. */
export function MarkerTrend({ marker, history }: { marker: TrackedMarker; history: AssessedMarker[] }): ReactElement {
  const allSeries = buildSeries(history);
  const hasSeveralSeries = allSeries.length > 1;
  const { kind } = marker.change;
  return (
    <Column>
      <Row isWrapping>
        <Badge label={CHANGE_LABELS[kind]} tone={CHANGE_TONES[kind]} />
        <Text variant="subhead" color="secondary">
          {history.length > 1
            ? capitalizeFirst(describeDifference(marker, formatShortDate))
            : 'A trend appears with the next result.'}
        </Text>
      </Row>
      {allSeries
        .filter(({ points }) => points.length > 1)
        .map((series) => (
          <Column key={series.points[0]?.marker.id}>
            <SeriesChart label={getMarkerName(marker)} series={series} />
            <Note text={describeUnits(series, hasSeveralSeries)} />
          </Column>
        ))}
      {hasSeveralSeries && (
        <Note text="Some units can’t be converted, so those results don’t share a line. They are all listed below." />
      )}
    </Column>
  );
}
