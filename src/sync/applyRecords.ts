import type { RecordType } from '@/domain/records';
import type { Transaction } from '@/storage/database';
import { movePagesToCopies, moveReportPages } from '@/storage/records/copy';
import { moveMemberData } from '@/storage/records/moveMember';
import { getRowsById, getTombstonesById, matchAny, putRows, putTombstones } from '@/storage/records/rows';
import {
  hasFinalTombstone,
  listFinalIds,
  RECORD_TYPES,
  type RecordRow,
  type Tombstone,
} from '@/storage/records/tables';
import { memberAccess, restoredRecords, syncCursors } from '@/storage/schema/sync';

import { createCleanFields, type RemoteRecord } from './protocol';
import { holdDeletion } from './restoredRecords';

/** The server's copy replaces a clean record, and a dirty one unless that is newer. */
function isLocalNewer(local: RecordRow | Tombstone | undefined, remote: RemoteRecord): boolean {
  return local !== undefined && local.isDirty && local.updatedAt > remote.updatedAt;
}

async function applyLiveRecords(transaction: Transaction, type: RecordType, records: RemoteRecord[]): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map(({ id }) => id);
  const finalIds = new Set(records.flatMap(({ payload }) => (payload ? listFinalIds(type, payload) : [])));
  const rows = await getRowsById(transaction, type, ids);
  const tombstones = await getTombstonesById(transaction, [...ids, ...finalIds]);
  const changedRows = records.flatMap((record): RecordRow[] => {
    const { id, payload, remoteVersion } = record;
    // The server will erase this record once it receives the phone's deletion of its member or report.
    if (!payload || listFinalIds(type, payload).some((finalId) => tombstones.get(finalId)?.isDirty)) return [];
    const row = rows.get(id);
    if (isLocalNewer(row ?? tombstones.get(id), record)) return row ? [{ ...row, remoteVersion }] : [];
    return [{ ...payload, ...createCleanFields(record) }];
  });
  await putRows(transaction, type, changedRows);
  if (hasFinalTombstone(type)) await transaction.delete(restoredRecords).where(matchAny(restoredRecords.id, ids));
}

/** Rescues what a member's or report's tombstone must not erase. Returns false when the user has to decide first. */
async function prepareFinalDeletion(
  transaction: Transaction,
  type: 'member' | 'report',
  record: RemoteRecord,
): Promise<boolean> {
  const { id, movedToMemberId } = record;
  if (!movedToMemberId) {
    // The server erases the tombstones of the reports that were moved away before their member was deleted.
    if (type === 'member') await movePagesToCopies(transaction, id);
    return !(await holdDeletion(transaction, type, record));
  }
  if (type === 'report') {
    await moveReportPages(transaction, id, movedToMemberId);
    return true;
  }
  await moveMemberData(transaction, id, movedToMemberId, 'dirty');
  // If the destination has been unlinked since, its cursor makes the server name the copy.
  await transaction.insert(syncCursors).values({ memberId: movedToMemberId, version: 0 }).onConflictDoNothing();
  return true;
}

async function applyTombstones(transaction: Transaction, type: RecordType, records: RemoteRecord[]): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map(({ id }) => id);
  const rows = await getRowsById(transaction, type, ids);
  const tombstones = await getTombstonesById(transaction, ids);
  const appliedTombstones: Tombstone[] = [];
  // Oldest first, so that unsynced data follows a record that was moved twice.
  for (const record of [...records].sort((left, right) => left.updatedAt - right.updatedAt)) {
    const { id, memberId, movedToMemberId } = record;
    const isApplicable = hasFinalTombstone(type)
      ? await prepareFinalDeletion(transaction, type, record)
      : !isLocalNewer(rows.get(id) ?? tombstones.get(id), record);
    if (isApplicable) appliedTombstones.push({ type, id, memberId, movedToMemberId, ...createCleanFields(record) });
  }
  await putTombstones(transaction, type, appliedTombstones);
}

async function saveMemberAccess(transaction: Transaction, record: RemoteRecord): Promise<void> {
  const access = { memberId: record.id, organizerUserId: record.organizerUserId, linkedUserId: record.linkedUserId };
  await transaction
    .insert(memberAccess)
    .values(access)
    .onConflictDoUpdate({ target: memberAccess.memberId, set: access });
}

export async function applyRemoteRecords(transaction: Transaction, records: RemoteRecord[]): Promise<void> {
  const uniqueRecords = [...new Map(records.map((record) => [record.id, record])).values()];
  for (const type of RECORD_TYPES) {
    const liveRecords = uniqueRecords.filter((record) => record.type === type && record.payload !== null);
    await applyLiveRecords(transaction, type, liveRecords);
    if (type === 'member') for (const record of liveRecords) await saveMemberAccess(transaction, record);
  }
  // Children first: the pages of a moved report must leave before its former member is erased.
  for (const type of [...RECORD_TYPES].reverse()) {
    const deletions = uniqueRecords.filter((record) => record.type === type && record.payload === null);
    await applyTombstones(transaction, type, deletions);
  }
}
