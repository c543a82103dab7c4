import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { dataColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const EXAMPLE_BARS = [
  { y: 67, width: 56, color: dataColors.sleep },
  { y: 81, width: 68, color: dataColors.water },
  { y: 95, width: 44, color: dataColors.steps },
];

/** A miniature dashboard in the current mode and accent. */
export function ThemePreview(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.panel}>
      <Svg width={200} height={176}>
        <Rect
          x={2}
          y={2}
          width={196}
          height={220}
          rx={28}
          fill={colors.background}
          stroke={colors.fieldBorder}
          strokeWidth={3}
        />
        <Rect x={18} y={26} width={62} height={10} rx={5} fill={colors.text} />
        <Circle cx={172} cy={31} r={10} fill={colors.accent} />
        <Rect x={16} y={50} width={168} height={68} rx={12} fill={colors.card} stroke={colors.border} />
        <G fill="none" strokeWidth={6} strokeLinecap="round">
          <Circle cx={52} cy={84} r={20} stroke={colors.track} />
          <Circle cx={52} cy={84} r={20} stroke={dataColors.normal} strokeDasharray={[94, 32]} strokeDashoffset={31} />
        </G>
        {EXAMPLE_BARS.map(({ y, width, color }) => (
          <G key={y}>
            <Rect x={90} y={y} width={80} height={6} rx={3} fill={colors.track} />
            <Rect x={90} y={y} width={width} height={6} rx={3} fill={color} />
          </G>
        ))}
        <Rect x={16} y={128} width={52} height={34} rx={9} fill={colors.accent} />
        <Rect x={74} y={128} width={52} height={34} rx={9} fill={colors.tones.accent.tint} />
        <Rect x={132} y={128} width={52} height={34} rx={9} fill={colors.tones.accent.tint} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    paddingTop: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.tones.accent.tint,
  },
}));
