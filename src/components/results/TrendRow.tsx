import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Sparkline } from '@/components/charts/Sparkline';
import { MarkerLine } from '@/components/marker/MarkerLine';
import { CHANGE_LABELS, CHANGE_TONES, composeRowLabel, getDisplayGrade } from '@/components/marker/markerText';
import { listChartPoints } from '@/components/marker/seriesPoints';
import { Column } from '@/components/ui/Column';
import { getGradeTone, GRADE_ICONS, GRADE_LABELS } from '@/components/ui/grades';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getMarkerName } from '@/domain/catalog/catalog';
import { buildSeries } from '@/domain/lab/history';
import type { TrackedMarker } from '@/domain/lab/tracking';
import { formatShortDate } from '@/format/dates';
import { formatMarkerValue, formatUnit } from '@/format/markers';

const MIN_REGULAR_WINDOW_WIDTH = 360;
const MAX_UNIT_LINE_LENGTH = 10;
const SPARKLINE_WIDTHS = { regular: 72, compact: 48 };

interface TrendRowProps {
  marker: TrackedMarker;
  /** Shows the marker's date, for a result that is not from the latest report. */
  isDated: boolean;
  onOpen: (markerId: string) => void;
}

/** Breaks a unit such as "mL/min/1.73m²" before its last slash, so that the sparklines stay in one column. */
function wrapUnit(unit: string): string {
  return unit.length > MAX_UNIT_LINE_LENGTH ? unit.replace(/\/(?=[^/]*$)/, '\n/') : unit;
}

function TrendCaption({ marker, date }: { marker: TrackedMarker; date: string | null }): ReactElement {
  const grade = getDisplayGrade(marker);
  const { kind } = marker.change;
  const detail = date ?? (CHANGE_TONES[kind] && CHANGE_LABELS[kind].toLowerCase());
  return (
    <Row gap={0} isWrapping>
      <Row gap={3} style={styles.grade}>
        <Icon name={GRADE_ICONS[grade]} color={getGradeTone(grade)} size={13} />
        <Text variant="caption" color={getGradeTone(grade)}>
          {detail ? `${GRADE_LABELS[grade]} ·` : GRADE_LABELS[grade]}
        </Text>
      </Row>
      {detail ? (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

export const TrendRow = memo(function TrendRow({ marker, isDated, onOpen }: TrendRowProps): ReactElement {
  const { width } = useWindowDimensions();
  const series = buildSeries(marker.history).find(({ points }) =>
    points.some((point) => point.marker.id === marker.id),
  );
  const date = isDated ? formatShortDate(marker.reportDate) : null;
  return (
    <Touchable label={composeRowLabel(marker, date)} onPress={() => onOpen(marker.id)} style={styles.row}>
      <MarkerLine
        marker={marker}
        caption={<TrendCaption marker={marker} date={date} />}
        trailing={
          <Row gap={6}>
            {series && (
              <Sparkline
                label={getMarkerName(marker)}
                points={listChartPoints(series)}
                low={series.range?.low ?? null}
                high={series.range?.high ?? null}
                width={width < MIN_REGULAR_WINDOW_WIDTH ? SPARKLINE_WIDTHS.compact : SPARKLINE_WIDTHS.regular}
              />
            )}
            <Column gap={0} align="flex-end" style={styles.measurement}>
              <Text variant="cardTitle">{formatMarkerValue(marker)}</Text>
              {marker.unit ? (
                <Text variant="caption" color="secondary" align="right">
                  {wrapUnit(formatUnit(marker.unit))}
                </Text>
              ) : null}
            </Column>
          </Row>
        }
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  grade: { marginRight: 4 },
  measurement: { minWidth: 60, flexShrink: 1 },
});
