import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { dataColors } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { useCountUp } from './useCountUp';

const MAX_SCORE = 100;

interface ScoreRingProps {
  score: number | null;
  size?: number;
  /** Shown under the score. */
  caption?: ReactNode;
}

export function ScoreRing({ score, size = 56, caption }: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const displayedScore = useCountUp(score ?? 0);
  const strokeWidth = Math.round(size * 0.1);
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  const fontSize = Math.round(size * (caption ? 0.33 : 0.3));

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No Vitality Score yet' : `Vitality Score ${score} of ${MAX_SCORE}`}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.track} />
          {displayedScore > 0 && (
            <Circle
              {...ring}
              stroke={dataColors.normal}
              strokeLinecap="round"
              strokeDasharray={[(circumference * displayedScore) / MAX_SCORE, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="value"
        color={score === null ? 'secondary' : 'text'}
        isTabular
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15, letterSpacing: fontSize * -0.025 }}
      >
        {score === null ? '—' : Math.round(displayedScore)}
      </Text>
      {caption}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
