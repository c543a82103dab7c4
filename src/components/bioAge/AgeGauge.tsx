import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { MAX_DELTA_YEARS } from '@/domain/bioAge/bioAge';
import { formatFixed, formatSigned } from '@/format/numbers';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { getDeltaFill } from './ageDelta';

const TICKS_PER_YEAR = 2;
const TICK_WIDTH = 3;
const TICK_YEARS = Array.from(
  { length: 2 * MAX_DELTA_YEARS * TICKS_PER_YEAR + 1 },
  (_, index) => index / TICKS_PER_YEAR - MAX_DELTA_YEARS,
);

function getOffset(years: number): DimensionValue {
  return `${50 + (50 * years) / MAX_DELTA_YEARS}%`;
}

/** A scale centred on the chronological age, filled as far as `deltaYears`. */
export function AgeGauge({ chronoAge, deltaYears }: { chronoAge: number; deltaYears: number }): ReactElement {
  const styles = useStyles();
  const fill = { backgroundColor: getDeltaFill(deltaYears) };
  const needleYears = Math.round(deltaYears * TICKS_PER_YEAR) / TICKS_PER_YEAR;
  return (
    <Column gap={spacing.xs}>
      <View aria-hidden style={styles.scale}>
        {TICK_YEARS.map((years) => {
          const isFilled = years >= Math.min(0, needleYears) && years <= Math.max(0, needleYears);
          return (
            <View
              key={years}
              style={[
                styles.tick,
                { left: getOffset(years) },
                isFilled && fill,
                years === needleYears && styles.needle,
                years === 0 && styles.origin,
              ]}
            />
          );
        })}
      </View>
      <Row justify="space-between">
        <Text variant="caption" color="secondary" style={styles.limit}>
          {formatSigned(-MAX_DELTA_YEARS, 0)}
        </Text>
        <Text variant="caption" color="secondary" align="center">{`Actual age ${formatFixed(chronoAge, 1)}`}</Text>
        <Text variant="caption" color="secondary" style={styles.limit}>
          {formatSigned(MAX_DELTA_YEARS, 0)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: { height: 28, justifyContent: 'center', marginRight: TICK_WIDTH },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    height: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  needle: { height: '100%' },
  origin: { height: '100%', backgroundColor: colors.text },
  limit: { flexShrink: 0 },
}));
