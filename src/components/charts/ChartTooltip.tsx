import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const TOOLTIP_HEIGHT = 26;

interface ChartTooltipProps {
  text: string;
  x: number;
  y: number;
  chartWidth: number;
}

/** A label at the top of a chart with a line down to the point at `x`, `y`. */
export function ChartTooltip({ text, x, y, chartWidth }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.line, { left: x - 0.5, height: y }]} />
      {/* Spacers in proportion to `x` keep the label over the line and inside the chart, whatever its width. */}
      <View style={styles.row}>
        <View style={{ flex: x }} />
        <View style={styles.label}>
          <Text variant="badge" color="onInverse" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        </View>
        <View style={{ flex: chartWidth - x }} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.secondary },
  row: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  label: {
    flexShrink: 1,
    height: TOOLTIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field - 2,
    backgroundColor: colors.inverse,
  },
}));
