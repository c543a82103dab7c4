import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GRADE_LABELS } from '@/components/ui/grades';
import { Text } from '@/components/ui/Text';
import type { Grade, ReferenceRange } from '@/domain/lab/grade';
import { formatNumber } from '@/format/numbers';
import { dataColors, withOpacity } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { computeRangeZones } from './rangeZones';
import { clampValue } from './scale';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 16;
const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 22;
// Keeps the marker's centre off the gap between two zones, where its grade would be ambiguous.
const ZONE_MARGIN = 0.08;
// Keeps the whole marker on the bar in the two outer zones.
const SEVERE_ZONE_MARGIN = 0.18;
const MAX_FRACTION_DIGITS = 6;

type RangeBarProps = ReferenceRange & {
  value: number;
  grade: Grade;
  /** When given, the bounds are labelled under the bar. */
  formatBound?: (bound: number) => string;
};

function describeBar({ value, low, high, grade }: RangeBarProps): string {
  return [
    `${GRADE_LABELS[grade]} at ${formatNumber(value, MAX_FRACTION_DIGITS)}`,
    low !== null && `lower limit ${formatNumber(low, MAX_FRACTION_DIGITS)}`,
    high !== null && `upper limit ${formatNumber(high, MAX_FRACTION_DIGITS)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function RangeBar(props: RangeBarProps): ReactElement {
  const { value, low, high, grade, formatBound } = props;
  const styles = useStyles();
  const margin = grade === 'severe' ? SEVERE_ZONE_MARGIN : ZONE_MARGIN;

  function renderBound(bound: number | null, edge: 'left' | 'right'): ReactElement | null {
    if (bound === null || !formatBound) return null;
    return (
      <Text
        variant="caption"
        color="secondary"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={[styles.boundLabel, { [edge]: -LABEL_WIDTH / 2 }]}
      >
        {formatBound(bound)}
      </Text>
    );
  }

  return (
    <View accessible role="img" aria-label={describeBar(props)} style={[styles.bar, formatBound && styles.labelled]}>
      {computeRangeZones(value, { low, high }, grade).map(({ side, grade: zoneGrade, weight, markerFraction }) => {
        const hasMarker = markerFraction !== null;
        const backgroundColor = withOpacity(dataColors[zoneGrade], hasMarker || side === 'within' ? 1 : 0.3);
        return (
          <View
            key={`${side}:${zoneGrade}`}
            style={[styles.zone, { flex: weight, zIndex: hasMarker ? 1 : 0, backgroundColor }]}
          >
            {hasMarker && (
              <View style={[styles.marker, { left: `${clampValue(markerFraction, margin, 1 - margin) * 100}%` }]} />
            )}
            {side === 'within' && renderBound(low, 'left')}
            {side === 'within' && renderBound(high, 'right')}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, height: MARKER_SIZE },
  labelled: { marginBottom: LABEL_HEIGHT },
  zone: { height: BAR_HEIGHT, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  boundLabel: { position: 'absolute', top: MARKER_SIZE, width: LABEL_WIDTH },
}));
