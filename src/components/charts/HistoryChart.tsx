import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { countDaysBetween } from '@/domain/dates';
import type { ReferenceRange } from '@/domain/lab/grade';
import { formatLongDate, formatShortDate, formatShortDayMonth, formatShortMonthYear } from '@/format/dates';
import { formatCount } from '@/format/text';
import { dataColors } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { ChartFrame } from './ChartFrame';
import { ChartLabel, LABEL_HEIGHT, LABEL_WIDTH } from './ChartLabel';
import { ChartTooltip } from './ChartTooltip';
import { computeHistoryLayout, type HistoryPoint } from './historyLayout';
import { buildLinePath, findNearestPoint, selectExtremePoints, selectSpacedPoints } from './scale';

const HEIGHT = 164;
const PLOT_TOP = 36;
const PLOT_BOTTOM = 128;
const SIDE_MARGIN = 28;
const VALUE_AXIS_WIDTH = 48;
const VALUE_LABEL_SPACING = 38;
const MAX_LABELLED_POINT_COUNT = 8;
const MAX_SPOKEN_POINT_COUNT = 6;
// Over a shorter span, two axis labels could name the same month.
const MIN_MONTH_AXIS_DAY_COUNT = 180;

type HistoryChartProps = ReferenceRange & {
  label: string;
  /** Oldest first. `text` is the formatted value. */
  points: readonly (HistoryPoint & { text: string })[];
  unit: string;
};

function describeHistory({ label, points, unit }: HistoryChartProps): string {
  const readings = points
    .slice(-MAX_SPOKEN_POINT_COUNT)
    .reverse()
    .map(({ text, date }) => `${`${text} ${unit}`.trim()} on ${formatLongDate(date)}`);
  return `${label} history, ${formatCount(points.length, 'result')}. Latest first: ${readings.join('; ')}`;
}

/** A marker's values on a linear time axis, over a band for its range. A tap shows the nearest value and its date. */
export function HistoryChart(props: HistoryChartProps): ReactElement {
  return (
    <ChartFrame summary={describeHistory(props)} height={HEIGHT} isTappable>
      {(width, tapX) => <HistoryPlot {...props} width={width} tapX={tapX} />}
    </ChartFrame>
  );
}

type HistoryPlotProps = HistoryChartProps & { width: number; tapX: number | null };

function HistoryPlot({ points: history, low, high, unit, width, tapX }: HistoryPlotProps): ReactElement | null {
  const { colors } = useTheme();
  // A dense history labels its extremes on a value axis in place of each point.
  const isDense = history.length > MAX_LABELLED_POINT_COUNT;
  const left = isDense ? VALUE_AXIS_WIDTH : SIDE_MARGIN;
  const { points, band } = computeHistoryLayout(
    history,
    { low, high },
    { horizontal: [left, width - SIDE_MARGIN], vertical: [PLOT_TOP, PLOT_BOTTOM], bandOverflow: 12 },
  );
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const isShortSpan = points.length > 1 && countDaysBetween(firstPoint.date, lastPoint.date) < MIN_MONTH_AXIS_DAY_COUNT;
  const formatAxisDate = isShortSpan ? formatShortDayMonth : formatShortMonthYear;
  const tappedPoint = tapX === null ? undefined : findNearestPoint(points, tapX);
  const labelledPoints = isDense ? [] : selectSpacedPoints(points, VALUE_LABEL_SPACING);
  const bandLeft = isDense ? left - 4 : 0;
  const extremePoints = isDense ? selectExtremePoints(points, LABEL_HEIGHT) : [];

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        {band && <Rect {...band} x={bandLeft} width={width - bandLeft} rx={8} fill={colors.tones.normal.tint} />}
        <Path
          d={buildLinePath(points)}
          fill="none"
          stroke={colors.text}
          strokeWidth={isDense ? 1.25 : 2}
          strokeLinejoin="round"
        />
        {points.map((point, index) => {
          const isLarge = !isDense || point === lastPoint || point === tappedPoint;
          return (
            <Circle
              key={index}
              cx={point.x}
              cy={point.y}
              r={isLarge ? 6.5 : 2.5}
              fill={dataColors[point.grade]}
              stroke={colors.surface}
              strokeWidth={isLarge ? 2 : 0}
            />
          );
        })}
      </Svg>
      {selectSpacedPoints(points, LABEL_WIDTH).map(({ x, date }) => (
        <ChartLabel key={x} text={formatAxisDate(date)} x={x} top={HEIGHT - LABEL_HEIGHT} />
      ))}
      {extremePoints.map(({ y, text }) => (
        <ChartLabel key={y} text={text} x={left - 8} top={y - LABEL_HEIGHT / 2} align="right" />
      ))}
      {tappedPoint ? (
        <ChartTooltip
          text={`${`${tappedPoint.text} ${unit}`.trim()} · ${formatShortDate(tappedPoint.date)}`}
          x={tappedPoint.x}
          y={tappedPoint.y - 7}
          chartWidth={width}
        />
      ) : (
        labelledPoints.map(({ x, y, text }) => (
          <ChartLabel key={x} text={text} x={x} top={y - LABEL_HEIGHT - 8} isStrong />
        ))
      )}
    </>
  );
}
