import { and, eq } from 'drizzle-orm';

import { mergeProfileDetails } from '@/domain/duplicateMembers';
import { deriveCopyId, deriveDailyLogId } from '@/domain/ids';
import type { Member } from '@/domain/records';

import type { Transaction } from '../database';
import { dailyLogs, tombstones } from '../schema/records';
import { updateRecord } from './changes';
import { COPIED_TYPES, movePagesToCopies, moveReportPages, reassignRecord, type CopiedType } from './copy';
import { reuseExistingIds } from './existingCopies';
import { mergeRecords } from './merge';
import { eraseRows, getRowsById, getTombstonesById, putTombstones, selectRows } from './rows';
import { hasFinalTombstone, memberLocalTables, recordTables, type RecordRow, type SyncFields } from './tables';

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

/**
 * Copies the records of the member `sourceId` to the member `memberId`, and moves its unsynced data there.
 * The scope `dirty` applies when the server or another phone has already copied the synced records.
 */
export async function moveMemberData(
  transaction: Transaction,
  sourceId: string,
  memberId: string,
  scope: 'all' | 'dirty',
): Promise<void> {
  const listSourceRows = <Type extends CopiedType>(type: Type): Promise<RecordRow<Type>[]> =>
    selectRows(transaction, type, eq(recordTables[type].memberId, sourceId));
  const sourceReports = await listSourceRows('report');
  const copies = await reuseExistingIds<SyncFields>(transaction, {
    dailyLog: (await listSourceRows('dailyLog')).map((row) => reassignRecord(row, memberId)),
    report: sourceReports.map((row) => reassignRecord(row, memberId)),
    marker: (await listSourceRows('marker')).map((row) => reassignRecord(row, memberId)),
    chatMessage: (await listSourceRows('chatMessage')).map((row) => reassignRecord(row, memberId)),
  });
  for (const type of COPIED_TYPES) {
    await copyDirtyTombstones(transaction, type, sourceId, memberId);
    const copiesInScope = copies[type].filter(({ isDirty }) => isDirty || scope === 'all');
    await mergeRecords(transaction, type, copiesInScope);
  }

  const reportIds = sourceReports.map(({ id }) => id);
  for (const [index, reportId] of reportIds.entries()) {
    await moveReportPages(transaction, reportId, memberId, copies.report[index]?.id);
  }
  // A phone that missed an earlier move of the source has pages there, but not their reports.
  await movePagesToCopies(transaction, sourceId);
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
  await updateRecord(transaction, 'member', destination.id, mergeProfileDetails(source, destination));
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
