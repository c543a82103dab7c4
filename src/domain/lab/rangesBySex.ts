import type { Marker, Sex } from '@/domain/records';

import type { ReferenceRange } from './grade';

export type RangesBySex = Record<Sex, ReferenceRange>;

type PrintedRanges = Pick<Marker, 'refLow' | 'refHigh' | 'rangeSex' | 'otherSexRefLow' | 'otherSexRefHigh'>;

/** Returns both printed ranges, or null when the report printed one range for everyone. */
export function getRangesBySex(marker: PrintedRanges): RangesBySex | null {
  if (marker.rangeSex === null) return null;
  const range = { low: marker.refLow, high: marker.refHigh };
  const otherRange = { low: marker.otherSexRefLow, high: marker.otherSexRefHigh };
  return marker.rangeSex === 'f' ? { f: range, m: otherRange } : { f: otherRange, m: range };
}

function convertToPrintedRanges(ranges: RangesBySex, sex: Sex): PrintedRanges {
  const { low: refLow, high: refHigh } = ranges[sex];
  const { low: otherSexRefLow, high: otherSexRefHigh } = ranges[sex === 'f' ? 'm' : 'f'];
  return { refLow, refHigh, rangeSex: sex, otherSexRefLow, otherSexRefHigh };
}

/** Adds the other sex's range to `marker`, when its own range is one of `ranges`. */
export function attachRangesBySex<Item extends PrintedRanges>(marker: Item, ranges: RangesBySex): Item {
  const sex = (['f', 'm'] as const).find(
    (key) => ranges[key].low === marker.refLow && ranges[key].high === marker.refHigh,
  );
  return sex ? { ...marker, ...convertToPrintedRanges(ranges, sex) } : marker;
}

/** Returns `marker` with the range that its report printed for `sex`. */
export function selectRangeForSex<Item extends PrintedRanges>(marker: Item, sex: Sex): Item {
  const ranges = getRangesBySex(marker);
  return ranges ? { ...marker, ...convertToPrintedRanges(ranges, sex) } : marker;
}
