import { getSegmentPosition } from '@/components/ui/segments';
import type { ReviewRow } from '@/domain/review/row';
import { hasWarning } from '@/domain/review/rowStatus';
import { countResults } from '@/domain/review/rowParsing';
import { formatCount } from '@/format/text';

export type ReviewItem = { key: string } & (
  | { type: 'heading'; title: string; hasAddButton?: boolean }
  | { type: 'warning'; row: ReviewRow }
  | { type: 'result' | 'deleted'; row: ReviewRow; isFirst: boolean; isLast: boolean }
);

function createSegments(type: 'result' | 'deleted', rows: ReviewRow[]): ReviewItem[] {
  return rows.map((row, index) => ({
    key: row.id,
    type,
    row,
    ...getSegmentPosition(index, rows.length),
  }));
}

/** Returns the items of the review list: rows with a warning, then the other rows, then deleted ones. */
export function buildReviewItems(rows: ReviewRow[]): ReviewItem[] {
  const warningRows = rows.filter((row) => !row.isDeleted && hasWarning(row));
  const otherRows = rows.filter((row) => !row.isDeleted && !hasWarning(row));
  const deletedRows = rows.filter((row) => row.isDeleted);
  const items: ReviewItem[] = [];

  if (warningRows.length > 0) {
    const title = warningRows.length === 1 ? 'Check this one' : `Check these ${warningRows.length}`;
    items.push({ key: 'warnings', type: 'heading', title });
    items.push(...warningRows.map((row): ReviewItem => ({ key: row.id, type: 'warning', row })));
  }
  if (rows.length > 0) {
    const title = formatCount(countResults(otherRows), warningRows.length > 0 ? 'other' : 'result');
    items.push({ key: 'results', type: 'heading', title, hasAddButton: true }, ...createSegments('result', otherRows));
  }
  if (deletedRows.length > 0) {
    items.push({ key: 'deleted', type: 'heading', title: 'Deleted' }, ...createSegments('deleted', deletedRows));
  }
  return items;
}
