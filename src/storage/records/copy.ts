import { eq, type SQL } from 'drizzle-orm';

import { deriveCopyId, deriveDailyLogId } from '@/domain/ids';

import type { Transaction } from '../database';
import { markers, reports } from '../schema/records';
import { reportPages } from '../schema/reportDrafts';
import { DeletedRecordError, deleteRecords } from './changes';
import { mergeRecords, type TimestampedRecord } from './merge';
import { getRowsById, selectRows } from './rows';

// Moving a report, merging members, restoring and unlinking all copy records, since a record's member never changes.

/** The record types that are copied with a member. A nudge is addressed to one member and is not. */
export const COPIED_TYPES = ['dailyLog', 'report', 'marker', 'chatMessage'] as const;

export type CopiedType = (typeof COPIED_TYPES)[number];

/** Returns `record` as it is stored under the member `memberId`. */
export function reassignRecord<Record extends TimestampedRecord<CopiedType>>(record: Record, memberId: string): Record {
  if ('date' in record) return { ...record, memberId, id: deriveDailyLogId(memberId, record.date) };
  const copy = { ...record, memberId, id: deriveCopyId(memberId, record.id) };
  return 'reportId' in record ? { ...copy, reportId: deriveCopyId(memberId, record.reportId) } : copy;
}

async function copyRecords(
  transaction: Transaction,
  type: CopiedType,
  condition: SQL,
  memberId: string,
): Promise<void> {
  const copies = (await selectRows(transaction, type, condition)).map((row) => reassignRecord(row, memberId));
  await mergeRecords(transaction, type, copies);
}

export async function moveReportPages(
  transaction: Transaction,
  reportId: string,
  memberId: string,
  copyId = deriveCopyId(memberId, reportId),
): Promise<void> {
  await transaction.update(reportPages).set({ memberId, reportId: copyId }).where(eq(reportPages.reportId, reportId));
}

/** Moves each page image of the member `sourceId` to the copy of its report, where another member has one. */
export async function movePagesToCopies(transaction: Transaction, sourceId: string): Promise<void> {
  const members = await selectRows(transaction, 'member');
  const pages = await transaction.select().from(reportPages).where(eq(reportPages.memberId, sourceId));
  for (const reportId of new Set(pages.map((page) => page.reportId))) {
    const copyIds = members.map(({ id }) => deriveCopyId(id, reportId));
    const [copy] = (await getRowsById(transaction, 'report', copyIds)).values();
    if (copy) await moveReportPages(transaction, reportId, copy.memberId);
  }
}

/** Moves a saved report to the member `memberId`, and returns its new id. */
export async function moveReport(transaction: Transaction, reportId: string, memberId: string): Promise<string> {
  const copyId = deriveCopyId(memberId, reportId);
  await copyRecords(transaction, 'report', eq(reports.id, reportId), memberId);
  await copyRecords(transaction, 'marker', eq(markers.reportId, reportId), memberId);
  if (!(await getRowsById(transaction, 'report', [copyId])).has(copyId)) {
    throw new DeletedRecordError(`cannot move report_id=${reportId} to member_id=${memberId}: one of them is deleted`);
  }
  await moveReportPages(transaction, reportId, memberId);
  await deleteRecords(transaction, 'report', [reportId], memberId);
  return copyId;
}
