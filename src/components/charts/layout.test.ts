import * as fc from 'fast-check';

import { gradeMeasurement } from '@/domain/lab/grade';

import { computeDailyLayout } from './dailyLayout';
import { computeHistoryLayout } from './historyLayout';
import { computeRangeZones } from './rangeZones';
import { selectExtremePoints, selectSpacedPoints } from './scale';

describe('range bar', () => {
  const findMarkedZones = (value, range, grade) =>
    computeRangeZones(value, range, grade).filter(({ markerFraction }) => markerFraction !== null);

  test('centres a value in the middle of its range', () => {
    expect(findMarkedZones(5, { low: 4, high: 6 }, 'normal')).toMatchObject([{ side: 'within', markerFraction: 0.5 }]);
  });

  test('has no low zones for a range with only an upper bound', () => {
    const zones = computeRangeZones(3, { low: null, high: 3.4 }, 'normal');

    expect(zones.map(({ grade }) => grade)).toEqual(['normal', 'mild', 'moderate', 'severe']);
  });

  test('keeps an extreme value at the end of the bar', () => {
    expect(findMarkedZones(900, { low: 4, high: 6 }, 'severe')).toMatchObject([{ side: 'high', markerFraction: 1 }]);
  });

  test('marks exactly the zone of the grade and direction', () => {
    const bound = fc.option(fc.integer({ min: -20, max: 20 }));
    fc.assert(
      fc.property(fc.integer({ min: -300, max: 300 }), bound, bound, (tenths, low, high) => {
        fc.pre((low !== null || high !== null) && (low ?? -Infinity) <= (high ?? Infinity));
        const value = tenths / 10;
        const { grade, direction } = gradeMeasurement({ value, comparator: null }, { low, high });

        expect(findMarkedZones(value, { low, high }, grade)).toMatchObject([{ grade, side: direction ?? 'within' }]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('history chart', () => {
  const area = { horizontal: [0, 100], vertical: [0, 100], bandOverflow: 5 } as const;
  const points = [
    { date: '2026-01-01', value: 4, grade: 'normal' },
    { date: '2026-01-02', value: 5, grade: 'normal' },
    { date: '2026-01-11', value: 8, grade: 'severe' },
  ] as const;

  test('spaces points by elapsed time', () => {
    expect(computeHistoryLayout(points, { low: 4, high: 6 }, area).points.map(({ x }) => x)).toEqual([0, 10, 100]);
  });

  test('centres a single point', () => {
    expect(computeHistoryLayout([points[0]], { low: null, high: null }, area).points).toMatchObject([{ x: 50, y: 50 }]);
  });

  test('draws the band between the bounds', () => {
    expect(computeHistoryLayout(points, { low: 4, high: 6 }, area).band).toEqual({ y: 50, height: 50 });
  });

  test('extends the band of a one-sided range past the plot', () => {
    expect(computeHistoryLayout(points, { low: 6, high: null }, area).band).toEqual({ y: -5, height: 55 });
  });

  test.each([
    [90, [10, 90]],
    [20, [10]],
  ])('with the bottom point at y=%d, labels the extremes at %j', (bottom, expected) => {
    const plottedPoints = [15, bottom, 10].map((y, x) => ({ x, y }));

    expect(selectExtremePoints(plottedPoints, 16).map(({ y }) => y)).toEqual(expected);
  });

  test('drops the earlier of two labels that would overlap', () => {
    expect(selectSpacedPoints([{ x: 0 }, { x: 90 }, { x: 100 }], 40)).toEqual([{ x: 0 }, { x: 100 }]);
  });
});

describe('daily chart', () => {
  function computeLayout(kind, values, goal?) {
    const points = values.map((value, index) => ({ date: `2026-01-0${index + 1}`, value }));
    return computeDailyLayout({ kind, points, goal }, [0, 100], [0, 100]);
  }

  test('splits the series at a missing day', () => {
    expect(computeLayout('line', [70, 71, null, 72]).runs.map((run) => run.length)).toEqual([2, 1]);
  });

  test('plots a logged zero', () => {
    expect(computeLayout('bar', [0]).runs).toEqual([[{ x: 50, y: 100 }]]);
  });

  test('extends the value axis of bars from zero to a goal above every value', () => {
    expect(computeLayout('bar', [3000, 4000], 8000).domain).toEqual([0, 8000]);
  });

  test('does not magnify a small change in a line', () => {
    const [[first, second]] = computeLayout('line', [70, 70.1]).runs;

    expect(first.y - second.y).toBeLessThan(10);
  });
});
