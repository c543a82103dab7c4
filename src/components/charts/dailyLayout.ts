import type { LocalDate } from '@/domain/records';

import { computeExtent, createScale, type Interval, type Point, type Scale } from './scale';

// The value axis of a line spans at least this fraction of its largest value, so that noise does not look like a trend.
const MIN_LINE_SPAN_RATIO = 0.02;

/** One slot of the time axis. A null `value` is a gap. */
interface DailyPoint {
  date: LocalDate;
  value: number | null;
}

export interface DailySeries {
  kind: 'bar' | 'line';
  points: readonly DailyPoint[];
  goal?: number | null;
}

type Slot = DailyPoint & { x: number };

export interface DailyLayout {
  slots: Slot[];
  slotWidth: number;
  /** The plotted points, split at each gap. */
  runs: Point[][];
  domain: Interval;
  scaleY: Scale;
}

function computeDomain({ kind, points, goal = null }: DailySeries): Interval {
  const [minimum, maximum] = computeExtent(
    [...points.map((point) => point.value), goal].filter((value) => value !== null),
  );
  if (kind === 'bar') return [0, maximum || 1];
  const padding = Math.max(0, maximum * MIN_LINE_SPAN_RATIO - (maximum - minimum)) / 2;
  return [minimum - padding, maximum + padding];
}

export function computeDailyLayout(series: DailySeries, [left, right]: Interval, [top, bottom]: Interval): DailyLayout {
  const domain = computeDomain(series);
  const scaleY = createScale(domain, [bottom, top]);
  const slotWidth = (right - left) / series.points.length;
  const slots = series.points.map((point, index) => ({ ...point, x: left + (index + 0.5) * slotWidth }));

  const runs: Point[][] = [[]];
  for (const { x, value } of slots) {
    if (value === null) runs.push([]);
    else runs.at(-1)?.push({ x, y: scaleY(value) });
  }

  return { slots, slotWidth, runs: runs.filter((run) => run.length > 0), domain, scaleY };
}
