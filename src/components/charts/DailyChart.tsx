import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { LocalDate } from '@/domain/records';
import { formatShortDayMonth } from '@/format/dates';
import { useTheme } from '@/theme/useTheme';

import { ChartFrame } from './ChartFrame';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartTooltip';
import { computeDailyLayout, type DailyLayout, type DailySeries } from './dailyLayout';
import { DailyBars, DailyLine } from './DailyMarks';
import { computeExtent, findNearestPoint, selectSpacedPoints } from './scale';

const COMPACT_HEIGHT = 44;
const FULL_HEIGHT = 220;
const MARGIN = 4;
const VALUE_AXIS_WIDTH = 56;
// An estimate of the average glyph width of an axis label, in points.
const CHARACTER_WIDTH = 6.6;

type DailyChartProps = DailySeries & {
  label: string;
  color: string;
  formatValue: (value: number) => string;
  /** A shorter form of `formatValue` for the value axis. */
  formatAxisValue?: (value: number) => string;
  formatDate?: (date: LocalDate) => string;
  formatAxisDate?: (date: LocalDate) => string;
  /** Omits the axes and ignores taps. */
  isCompact?: boolean;
};

function describeSeries({ label, points, goal, formatValue }: DailyChartProps): string {
  const values = points.map((point) => point.value).filter((value) => value !== null);
  const latestValue = values.at(-1);
  if (latestValue === undefined) return `${label}: nothing logged`;
  const [minimum, maximum] = computeExtent(values);
  const summary = `${label}: ${values.length} of ${points.length} logged, from ${formatValue(minimum)} to ${formatValue(maximum)}, latest ${formatValue(latestValue)}`;
  return goal ? `${summary}, goal ${formatValue(goal)}` : summary;
}

/** Bars or a line over evenly spaced dates. A tap shows the nearest slot's value. */
export function DailyChart(props: DailyChartProps): ReactElement {
  const { isCompact } = props;
  return (
    <ChartFrame
      summary={describeSeries(props)}
      height={isCompact ? COMPACT_HEIGHT : FULL_HEIGHT}
      isTappable={!isCompact}
    >
      {(width, tapX) =>
        isCompact ? <CompactPlot {...props} width={width} /> : <FullPlot {...props} width={width} tapX={tapX} />
      }
    </ChartFrame>
  );
}

type PlotProps = DailyChartProps & { width: number };

function Series({ kind, color, goal, layout, width }: PlotProps & { layout: DailyLayout }): ReactElement {
  const { colors } = useTheme();
  const Marks = kind === 'bar' ? DailyBars : DailyLine;
  return (
    <>
      {goal ? (
        <Line
          x2={width}
          y1={layout.scaleY(goal)}
          y2={layout.scaleY(goal)}
          stroke={colors.secondary}
          strokeDasharray={[2, 3]}
          opacity={0.7}
        />
      ) : null}
      <Marks layout={layout} color={color} />
    </>
  );
}

function CompactPlot(props: PlotProps): ReactElement {
  const margin = props.kind === 'line' ? MARGIN : 0;
  const layout = computeDailyLayout(props, [0, props.width - margin], [MARGIN, COMPACT_HEIGHT - margin]);
  return (
    <Svg width={props.width} height={COMPACT_HEIGHT}>
      <Series {...props} layout={layout} />
    </Svg>
  );
}

function FullPlot({ tapX, ...props }: PlotProps & { tapX: number | null }): ReactElement {
  const { colors } = useTheme();
  const { width, points, formatValue, formatAxisValue = formatValue } = props;
  const { formatDate = formatShortDayMonth, formatAxisDate = formatDate } = props;
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const plotBottom = FULL_HEIGHT - LABEL_HEIGHT - 2 * MARGIN;
  const layout = computeDailyLayout(props, [0, plotWidth], [TOOLTIP_HEIGHT + 3 * MARGIN, plotBottom]);
  const [minimum, maximum] = layout.domain;
  const ticks = layout.runs.length === 0 ? [] : [minimum, (minimum + maximum) / 2, maximum];
  const dateLabelWidth = CHARACTER_WIDTH * Math.max(...points.map(({ date }) => formatAxisDate(date).length));
  const labelledSlots = selectSpacedPoints(layout.slots, dateLabelWidth * 1.4).filter(
    ({ x }) => x >= dateLabelWidth / 3,
  );
  const tappedSlot = tapX === null ? undefined : findNearestPoint(layout.slots, tapX);

  return (
    <>
      <Svg width={width} height={FULL_HEIGHT}>
        {ticks.map(layout.scaleY).map((y) => (
          <Line key={y} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
        ))}
        <Series {...props} layout={layout} width={plotWidth} />
      </Svg>
      {ticks.map((tick) => (
        <ChartLabel
          key={tick}
          text={formatAxisValue(tick)}
          x={width}
          top={layout.scaleY(tick) - LABEL_HEIGHT / 2}
          align="right"
        />
      ))}
      {labelledSlots.map(({ x, date }) => (
        <ChartLabel key={date} text={formatAxisDate(date)} x={x} top={FULL_HEIGHT - LABEL_HEIGHT} />
      ))}
      {tappedSlot && (
        <ChartTooltip
          text={`${tappedSlot.value === null ? 'Not logged' : formatValue(tappedSlot.value)} · ${formatDate(tappedSlot.date)}`}
          x={tappedSlot.x}
          y={tappedSlot.value === null ? plotBottom : layout.scaleY(tappedSlot.value)}
          chartWidth={width}
        />
      )}
    </>
  );
}
