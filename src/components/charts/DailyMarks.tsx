import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DailyLayout } from './dailyLayout';
import { buildLinePath, clampValue } from './scale';

// A logged zero keeps a stub, which distinguishes it from a gap.
const MIN_BAR_HEIGHT = 2;

interface MarksProps {
  layout: DailyLayout;
  color: string;
}

export function DailyBars({ layout: { runs, slotWidth, scaleY }, color }: MarksProps): ReactElement {
  const width = clampValue(slotWidth * 0.62, Math.min(slotWidth, 1.5), 26);
  const baselineY = scaleY(0);
  return (
    <G fill={color}>
      {runs.flat().map(({ x, y }) => {
        const height = Math.max(MIN_BAR_HEIGHT, baselineY - y);
        return (
          <Rect
            key={x}
            x={x - width / 2}
            y={baselineY - height}
            width={width}
            height={height}
            rx={Math.min(width / 2, 5)}
          />
        );
      })}
    </G>
  );
}

/** Draws a solid line through consecutive slots, and only a faint dotted one across a gap. */
export function DailyLine({ layout: { runs }, color }: MarksProps): ReactElement {
  const points = runs.flat();
  const isolatedPoints = runs.filter((run) => run.length === 1).flat();
  const latestPoint = points.at(-1);
  return (
    <G fill={color} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={1}
        strokeDasharray={[1, 3]}
        opacity={0.6}
      />
      <Path d={runs.map(buildLinePath).join('')} fill="none" stroke={color} strokeWidth={2.5} />
      {isolatedPoints.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={2.25} />
      ))}
      {latestPoint && <Circle cx={latestPoint.x} cy={latestPoint.y} r={4} />}
    </G>
  );
}
