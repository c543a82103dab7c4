import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { ReferenceRange } from '@/domain/lab/grade';
import { formatCount } from '@/format/text';
import { dataColors } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { computeHistoryLayout, type HistoryPoint } from './historyLayout';
import { buildLinePath } from './scale';

const HEIGHT = 34;
const MARGIN = 5;

type SparklineProps = ReferenceRange & { label: string; points: readonly HistoryPoint[]; width: number };

function describeTrend(points: readonly HistoryPoint[]): string {
  const [previous, latest] = points.slice(-2);
  const count = formatCount(points.length, 'result');
  if (!previous || !latest) return count;
  if (latest.value === previous.value) return `${count}, latest unchanged`;
  return `${count}, latest ${latest.value > previous.value ? 'higher' : 'lower'}`;
}

export function Sparkline({ label, points, low, high, width }: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const layout = computeHistoryLayout(
    points,
    { low, high },
    { horizontal: [MARGIN, width - MARGIN], vertical: [MARGIN, HEIGHT - MARGIN], bandOverflow: MARGIN },
  );
  const latestPoint = layout.points.at(-1);

  return (
    <View accessible role="img" aria-label={`${label} trend: ${describeTrend(points)}`}>
      <Svg width={width} height={HEIGHT}>
        {layout.band && <Rect {...layout.band} width={width} rx={4} fill={colors.tones.normal.tint} />}
        <Path
          d={buildLinePath(layout.points)}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {latestPoint && <Circle cx={latestPoint.x} cy={latestPoint.y} r={4} fill={dataColors[latestPoint.grade]} />}
      </Svg>
    </View>
  );
}
