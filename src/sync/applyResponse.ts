import { eq, gt, sql } from 'drizzle-orm';

import { deriveCopyId } from '@/domain/ids';
import type { Session, Transaction } from '@/storage/database';
import { moveMemberData, redirectMember, replaceMemberId } from '@/storage/records/moveMember';
import { COPIED_TYPES } from '@/storage/records/copy';
import { mergeRecords } from '@/storage/records/merge';
import { getRowsById, getTombstonesById } from '@/storage/records/rows';
import { recordTables } from '@/storage/records/tables';
import { getOwnMember } from '@/storage/repositories/members';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';
import { tombstones } from '@/storage/schema/records';
import { syncCursors } from '@/storage/schema/sync';

import { applyRemoteRecords } from './applyRecords';
import { markClean, markRejected } from './outbox';
import type { Change, RemoteRecord, SyncResponse } from './protocol';

type LostAccessEntry = SyncResponse['lostAccess'][number];

export async function getCursors(session: Session): Promise<Record<string, number>> {
  const rows = await session.select().from(syncCursors);
  return Object.fromEntries(rows.map(({ memberId, version }) => [memberId, version]));
}

async function saveCursors(transaction: Transaction, cursors: Record<string, number>): Promise<void> {
  const rows = Object.entries(cursors).map(([memberId, version]) => ({ memberId, version }));
  if (rows.length === 0) return;
  const set = { version: sql`excluded.version` };
  await transaction.insert(syncCursors).values(rows).onConflictDoUpdate({ target: syncCursors.memberId, set });
}

/** The server's database was restored from an older backup, so this phone offers everything that it has again. */
async function restartSync(transaction: Transaction): Promise<void> {
  await transaction.delete(syncCursors);
  for (const type of ['member', ...COPIED_TYPES] as const) {
    await transaction.update(recordTables[type]).set({ isDirty: true, syncErrorCode: null });
  }
  await transaction.update(tombstones).set({ isDirty: true }).where(gt(tombstones.remoteVersion, 0));
}

async function moveLostMember(transaction: Transaction, userId: string, entry: LostAccessEntry): Promise<void> {
  const { memberId, movedToMemberId } = entry;
  const rows = await getRowsById(transaction, 'member', [memberId, movedToMemberId]);
  const [member, copy] = [rows.get(memberId), rows.get(movedToMemberId)];
  await transaction.delete(syncCursors).where(eq(syncCursors.memberId, memberId));
  if ((await getTombstonesById(transaction, [memberId])).has(memberId)) return;
  // The server has no copy when the member came from a backup, or its link was lost in a database restore.
  if (member && (member.remoteVersion === 0 || movedToMemberId === deriveCopyId(userId, memberId))) {
    const isOwn = (await getOwnMember(transaction))?.id === memberId;
    return replaceMemberId(transaction, { ...member, relation: isOwn ? 'self' : member.relation }, userId);
  }
  if (member?.isDirty && copy) {
    await mergeRecords(transaction, 'member', [{ ...member, id: copy.id, relation: copy.relation }]);
  }
  await moveMemberData(transaction, memberId, movedToMemberId, 'dirty');
  await redirectMember(transaction, memberId, movedToMemberId);
}

/** True when the server answered `change` with another version of the same record. */
function isOverruled(change: Change, record: RemoteRecord): boolean {
  return record.id === change.id && (record.updatedAt !== change.updatedAt || record.deletedAt !== change.deletedAt);
}

/** Applies the reply to `changes` together with its cursors, and returns whether the download is complete. */
export async function applyResponse(
  transaction: Transaction,
  userId: string,
  changes: Change[],
  response: SyncResponse,
): Promise<boolean> {
  const { results, lostAccess, hasMore, syncEpoch } = response;
  const previousEpoch = (await getSyncState(transaction)).syncEpoch;
  await updateSyncState(transaction, { syncEpoch, clockOffsetMs: response.serverTime - transaction.now });
  if (previousEpoch !== null && previousEpoch !== syncEpoch) {
    await restartSync(transaction);
    return false;
  }

  for (const [index, change] of changes.entries()) {
    const { record, error } = results[index] ?? {};
    if (error) await markRejected(transaction, change, error.code);
    if (record && isOverruled(change, record)) await markClean(transaction, change);
  }
  await applyRemoteRecords(transaction, [...results.flatMap(({ record }) => record ?? []), ...response.records]);
  await saveCursors(transaction, response.cursors);
  // A lost member stays until its copy has arrived. The server repeats the entry for as long as its cursor is sent.
  if (hasMore) return false;
  for (const entry of lostAccess) await moveLostMember(transaction, userId, entry);
  return true;
}
