export type Interval = readonly [start: number, end: number];
export type Scale = (value: number) => number;
export interface Point {
  x: number;
  y: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Maps `domain` linearly onto `range`. A domain of zero width maps to the middle of the range. */
export function createScale([domainStart, domainEnd]: Interval, [rangeStart, rangeEnd]: Interval): Scale {
  return (value) => {
    const fraction = domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

export function computeExtent(values: readonly number[]): Interval {
  return values.length === 0 ? [0, 0] : [Math.min(...values), Math.max(...values)];
}

export function buildLinePath(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

/** Returns the point whose `x` is closest to `x`. */
export function findNearestPoint<Item extends { x: number }>(points: readonly Item[], x: number): Item | undefined {
  return points.reduce<Item | undefined>(
    (nearest, point) => (nearest && Math.abs(nearest.x - x) < Math.abs(point.x - x) ? nearest : point),
    undefined,
  );
}

/** Keeps the last point, and each earlier point that is at least `minDistance` left of the previous one kept. */
export function selectSpacedPoints<Item extends { x: number }>(points: readonly Item[], minDistance: number): Item[] {
  return points.reduceRight<Item[]>(
    (selected, point) => (selected[0] && selected[0].x - point.x < minDistance ? selected : [point, ...selected]),
    [],
  );
}

/** Returns the top point, and the bottom point if it is at least `minDistance` below it. */
export function selectExtremePoints<Item extends Point>(points: readonly Item[], minDistance: number): Item[] {
  const [top, ...others] = [...points].sort((first, second) => first.y - second.y);
  const bottom = others.at(-1);
  if (!top) return [];
  return bottom && bottom.y - top.y >= minDistance ? [top, bottom] : [top];
}
