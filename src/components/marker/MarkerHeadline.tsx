import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RangeBar } from '@/components/charts/RangeBar';
import { Column } from '@/components/ui/Column';
import { GradeBadge } from '@/components/ui/GradeBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { formatBound, formatMarkerValue, formatRange, formatUnit } from '@/format/markers';

import { getDisplayGrade } from './markerText';

const MAX_HERO_LENGTH = 7;
const RANGE_SOURCES = { printed: 'Range printed on the report', built_in: 'Labkin’s built-in range for adults' };

/** The value, its grade and the range that produced the grade. */
export function MarkerHeadline({ marker }: { marker: AssessedMarker }): ReactElement {
  const { grade, direction, range, rangeSource, expectedText } = marker.assessment;
  const valueText = formatMarkerValue(marker);
  return (
    <Column>
      <Row justify="space-between" isWrapping>
        <Row align="baseline" isWrapping style={styles.measurement}>
          <Text variant={valueText.length > MAX_HERO_LENGTH ? 'title' : 'hero'}>{valueText}</Text>
          <Text color="secondary">{formatUnit(marker.unit)}</Text>
        </Row>
        <GradeBadge grade={getDisplayGrade(marker)} detail={direction} />
      </Row>
      {range && rangeSource && (
        <Column gap={0}>
          {grade && marker.value !== null && (
            <RangeBar value={marker.value} {...range} grade={grade} formatBound={formatBound} />
          )}
          <Text variant="caption" color="secondary" align={grade ? 'center' : 'left'}>
            {grade ? RANGE_SOURCES[rangeSource] : `${RANGE_SOURCES[rangeSource]}: ${formatRange(marker)}`}
          </Text>
        </Column>
      )}
      {expectedText ? <Text color="secondary">Expected: {expectedText}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ measurement: { flexShrink: 1 } });
