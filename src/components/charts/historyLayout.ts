import type { DisplayGrade } from '@/components/ui/grades';
import { countDaysBetween } from '@/domain/dates';
import type { ReferenceRange } from '@/domain/lab/grade';
import type { LocalDate } from '@/domain/records';

import { computeExtent, createScale, type Interval, type Point } from './scale';

export interface HistoryPoint {
  date: LocalDate;
  value: number;
  grade: DisplayGrade;
}

interface PlotArea {
  horizontal: Interval;
  vertical: Interval;
  /** How far the band of a one-sided range extends past `vertical` on its open side. */
  bandOverflow: number;
}

interface HistoryLayout<Item> {
  points: (Item & Point)[];
  band: { y: number; height: number } | null;
}

/** Positions `points` on a linear time axis, and on a value axis that also spans the bounds of `range`. */
export function computeHistoryLayout<Item extends HistoryPoint>(
  points: readonly Item[],
  { low, high }: ReferenceRange,
  { horizontal, vertical: [top, bottom], bandOverflow }: PlotArea,
): HistoryLayout<Item> {
  const [firstPoint] = points;
  if (!firstPoint) return { points: [], band: null };

  const getDayOffset = (point: Item): number => countDaysBetween(firstPoint.date, point.date);
  const bounds = [low, high].filter((bound) => bound !== null);
  const scaleX = createScale(computeExtent(points.map(getDayOffset)), horizontal);
  const scaleY = createScale(computeExtent([...points.map((point) => point.value), ...bounds]), [bottom, top]);
  const bandTop = high === null ? top - bandOverflow : scaleY(high);
  const bandBottom = low === null ? bottom + bandOverflow : scaleY(low);

  return {
    points: points.map((point) => ({ ...point, x: scaleX(getDayOffset(point)), y: scaleY(point.value) })),
    band: bounds.length === 0 ? null : { y: bandTop, height: bandBottom - bandTop },
  };
}
