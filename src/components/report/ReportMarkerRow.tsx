import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RangeBar } from '@/components/charts/RangeBar';
import { ChangeLabel } from '@/components/marker/ChangeLabel';
import { MarkerLine } from '@/components/marker/MarkerLine';
import { composeRowLabel, describeDifference, describeStatus } from '@/components/marker/markerText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TrackedMarker } from '@/domain/lab/tracking';
import { formatMarkerValue, formatRange, formatUnit } from '@/format/markers';
import { spacing } from '@/theme/metrics';

interface ReportMarkerRowProps {
  marker: TrackedMarker;
  /** Shows the range in place of the change, which would be "first result" on every row. */
  isFirstReport: boolean;
  onOpen: (markerId: string) => void;
}

function composeCaption(marker: TrackedMarker, isFirstReport: boolean): string {
  const status = `${describeStatus(marker)}${marker.assessment.isUsuallyHarmless ? ', usually harmless' : ''}`;
  if (!isFirstReport) return `${status} · ${describeDifference(marker)}`;
  const range = formatRange(marker);
  if (range === null) return status;
  return marker.assessment.grade === 'normal' ? `${status} · ${range}` : `${status} · range ${range}`;
}

export const ReportMarkerRow = memo(function ReportMarkerRow({
  marker,
  isFirstReport,
  onOpen,
}: ReportMarkerRowProps): ReactElement {
  const { value, unit, change } = marker;
  const { grade, range } = marker.assessment;
  const caption = composeCaption(marker, isFirstReport);
  return (
    <Touchable label={composeRowLabel(marker, caption)} onPress={() => onOpen(marker.id)} style={styles.row}>
      <MarkerLine
        marker={marker}
        caption={
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        }
        trailing={
          <Column gap={0} align="flex-end">
            <Row gap={spacing.xs} align="baseline" justify="flex-end" isWrapping style={styles.measurement}>
              <Text variant={value === null ? 'cardTitle' : 'value'}>{formatMarkerValue(marker)}</Text>
              {unit ? (
                <Text variant="caption" color="secondary">
                  {formatUnit(unit)}
                </Text>
              ) : null}
            </Row>
            <ChangeLabel kind={change.kind} />
          </Column>
        }
      />
      {grade && range && value !== null && <RangeBar value={value} {...range} grade={grade} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { gap: 6, paddingVertical: spacing.md }, measurement: { maxWidth: '100%' } });
