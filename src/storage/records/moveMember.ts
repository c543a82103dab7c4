import { and, eq } from 'drizzle-orm';

import { deriveCopyId, deriveDailyLogId } from '@/domain/ids';
import type { Member } from '@/domain/records';

import type { Transaction } from '../database';
import { dailyLogs, reports, tombstones } from '../schema/records';
import { updateRecord } from './changes';
import { COPIED_TYPES, copyRecords, moveReportPages, type CopiedType, type CopyScope } from './copy';
import { mergeRecords } from './merge';
import { eraseRows, getRowsById, getTombstonesById, putTombstones, selectRows } from './rows';
import { hasFinalTombstone, memberLocalTables, recordTables, type RecordRow } from './tables';

/** Repeats unsynced deletions on the copies, which would otherwise bring the deleted records back. */
async function copyDirtyTombstones(
  transaction: Transaction,
  type: CopiedType,
  sourceId: string,
  memberId: string,
): Promise<void> {
  const deletions = await transaction
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.memberId, sourceId), eq(tombstones.type, type), eq(tombstones.isDirty, true)));
  if (deletions.length === 0) return;
  // A log's tombstone has no date, so its copy is found among the destination's logs.
  const logs = type === 'dailyLog' ? await selectRows(transaction, type, eq(dailyLogs.memberId, memberId)) : [];
  const logCopyIds = new Map(logs.map(({ id, date }) => [deriveDailyLogId(sourceId, date), id]));
  const copies = deletions.map((deletion) => ({
    ...deletion,
    id: logCopyIds.get(deletion.id) ?? deriveCopyId(memberId, deletion.id),
    memberId,
    movedToMemberId: null,
    syncErrorCode: null,
  }));
  const copyIds = copies.map(({ id }) => id);
  const rows = await getRowsById(transaction, type, copyIds);
  const winningCopies = copies.filter(({ id, updatedAt }) => {
    const row = rows.get(id);
    if (!row) return type !== 'dailyLog';
    return hasFinalTombstone(type) || updatedAt > row.updatedAt;
  });
  await putTombstones(transaction, type, winningCopies);
}

async function listReportIds(transaction: Transaction, memberId: string): Promise<string[]> {
  return (await selectRows(transaction, 'report', eq(reports.memberId, memberId))).map(({ id }) => id);
}

/** Copies the records of the member `sourceId` to the member `memberId`, and moves its unsynced data there. */
export async function moveMemberData(
  transaction: Transaction,
  sourceId: string,
  memberId: string,
  scope: CopyScope,
): Promise<void> {
  for (const type of COPIED_TYPES) {
    await copyDirtyTombstones(transaction, type, sourceId, memberId);
    await copyRecords(transaction, type, eq(recordTables[type].memberId, sourceId), { memberId, scope });
  }
  const reportIds = await listReportIds(transaction, sourceId);
  // When a relative links again, the server maps the copies that they kept back to the originals.
  const originalIds = new Map(
    (await listReportIds(transaction, memberId)).map((id) => [deriveCopyId(sourceId, id), id]),
  );
  for (const reportId of reportIds) await moveReportPages(transaction, reportId, memberId, originalIds.get(reportId));
  // What remains under the saved reports, such as explanations, refers to the old marker ids.
  await eraseRows(transaction, 'report', reportIds);
  for (const table of memberLocalTables) {
    await transaction.update(table).set({ memberId }).where(eq(table.memberId, sourceId));
  }
}

/** Erases the member `id` from this phone alone, and records where a later restore finds its records. */
export async function redirectMember(transaction: Transaction, id: string, movedToMemberId: string): Promise<void> {
  const syncFields = { updatedAt: transaction.now, isDirty: false, remoteVersion: 0, syncErrorCode: null };
  await putTombstones(transaction, 'member', [{ type: 'member', id, memberId: id, movedToMemberId, ...syncFields }]);
}

/** Moves `source` into another profile of the same person, which takes the details that it lacks from `source`. */
export async function mergeMembers(transaction: Transaction, source: Member, destination: Member): Promise<void> {
  await updateRecord(transaction, 'member', destination.id, {
    heightCm: destination.heightCm ?? source.heightCm,
    nextCheckupDate: destination.nextCheckupDate ?? source.nextCheckupDate,
    doctorQuestions: destination.doctorQuestions || source.doctorQuestions,
  });
  await moveMemberData(transaction, source.id, destination.id, 'all');
}

/** Gives `member` and its records new ids derived from `namespaceId`, for when the server cannot accept the old ones. */
export async function replaceMemberId(
  transaction: Transaction,
  member: RecordRow<'member'>,
  namespaceId: string,
): Promise<void> {
  let id = deriveCopyId(namespaceId, member.id);
  while ((await getTombstonesById(transaction, [id])).has(id)) id = deriveCopyId(id, id);
  await mergeRecords(transaction, 'member', [{ ...member, id }]);
  await moveMemberData(transaction, member.id, id, 'all');
  await redirectMember(transaction, member.id, id);
}
