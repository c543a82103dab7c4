import { requestConfirmation } from '@/components/ui/confirmation';
import { findDuplicate, type ComparableReport } from '@/domain/review/duplicates';
import type { ReviewRow } from '@/domain/review/row';
import { isUnparsedLine, isUnverified, listIncludedRows } from '@/domain/review/rowStatus';
import { getRowName } from '@/domain/review/rowCode';
import { formatLongDate } from '@/format/dates';
import { formatList, formatPossessive } from '@/format/text';
import type { Database } from '@/storage/database';
import { getMember } from '@/storage/repositories/members';
import { listComparableReports } from '@/storage/repositories/reports';

const MAX_LISTED_NAME_COUNT = 3;

function formatRowNames(rows: ReviewRow[]): string {
  const names = rows.slice(0, MAX_LISTED_NAME_COUNT).map(getRowName);
  return formatList(rows.length > names.length ? [...names, `${rows.length - names.length} more`] : names);
}

/** Asks before saving rows whose warning is unanswered, or leaving out unparsed lines. Returns whether to go on. */
export async function confirmWarnings(rows: ReviewRow[]): Promise<boolean> {
  const unverifiedRows = listIncludedRows(rows).filter(isUnverified);
  const unparsedRows = rows.filter((row) => !row.isDeleted && isUnparsedLine(row));
  const sentences = [
    unverifiedRows.length > 0 && `${formatRowNames(unverifiedRows)} may have been misread.`,
    unparsedRows.length > 0 && `${formatRowNames(unparsedRows)} will be left out, because no value was read.`,
  ].filter(Boolean);
  if (sentences.length === 0) return true;
  return requestConfirmation({
    title: 'Save without checking?',
    message: sentences.join('\n\n'),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Check first',
    isDestructive: true,
  });
}

/** Asks before saving a report a second time. Returns whether to go on. */
export async function confirmDuplicate(database: Database, report: ComparableReport): Promise<boolean> {
  const duplicate = findDuplicate(report, await database.read(listComparableReports));
  const member = duplicate && (await database.read((session) => getMember(session, duplicate.memberId)));
  if (!duplicate || !member) return true;
  return requestConfirmation({
    title: 'Already saved?',
    message: `${formatPossessive(member.name)} report of ${formatLongDate(duplicate.reportDate)} has the same results.`,
    confirmLabel: 'Save again',
    cancelLabel: 'Don’t save',
    isDestructive: true,
  });
}
