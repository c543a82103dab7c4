export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}
