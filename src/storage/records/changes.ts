import { recordSchemas, type RecordType } from '@/domain/records';

import type { Transaction } from '../database';
import { getSyncState } from '../repositories/syncState';
import { members } from '../schema/records';
import { getRowsById, getTombstonesById, matchAny, putRows, putTombstones } from './rows';
import { getMemberId, listFinalIds, type RecordContent, type SyncFields } from './tables';

/** Thrown by a write to, or under, a member or report that was deleted while the user was editing it. */
export class DeletedRecordError extends Error {}

/** Returns the device time corrected by the offset that the last sync learned. */
export async function getServerTime(transaction: Transaction): Promise<number> {
  return transaction.now + (await getSyncState(transaction)).clockOffsetMs;
}

/** A change always gets a later timestamp than the version that it replaces, even when the clock went backwards. */
function createDirtyFields(time: number, previous?: SyncFields): SyncFields {
  return {
    updatedAt: Math.max(time, (previous?.updatedAt ?? -1) + 1),
    isDirty: true,
    remoteVersion: previous?.remoteVersion ?? 0,
    syncErrorCode: null,
  };
}

function hasSameContent(content: RecordContent, row: object | undefined): boolean {
  return row !== undefined && Object.entries(content).every(([key, value]) => Reflect.get(row, key) === value);
}

async function hasAllMembers(transaction: Transaction, contents: RecordContent[]): Promise<boolean> {
  const memberIds = [...new Set(contents.map(getMemberId))];
  return (await transaction.$count(members, matchAny(members.id, memberIds))) === memberIds.length;
}

/** Validates and stores local edits. An unchanged record keeps its timestamp, so it cannot overwrite a remote edit. */
export async function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: RecordContent<Type>[],
): Promise<void> {
  const contents = records.map((record) => recordSchemas[type].parse(record));
  const ids = contents.map(({ id }) => id);
  const finalIds = [...new Set(contents.flatMap((content) => listFinalIds(type, content)))];
  const tombstones = await getTombstonesById(transaction, [...ids, ...finalIds]);
  const hasMembers = type === 'member' || (await hasAllMembers(transaction, contents));
  if (!hasMembers || finalIds.some((id) => tombstones.has(id))) {
    throw new DeletedRecordError(`cannot save record_type=${type}: its member or report is deleted`);
  }

  const rows = await getRowsById(transaction, type, ids);
  const time = await getServerTime(transaction);
  const changedRows = contents
    .filter((content) => !hasSameContent(content, rows.get(content.id)))
    .map((content) => ({ ...content, ...createDirtyFields(time, rows.get(content.id) ?? tombstones.get(content.id)) }));
  await putRows(transaction, type, changedRows);
}

/** Changes some fields of one record. */
export async function updateRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
  fields: Partial<Omit<RecordContent<Type>, 'id' | 'memberId' | 'reportId'>>,
): Promise<void> {
  const row = (await getRowsById(transaction, type, [id])).get(id);
  if (!row) throw new DeletedRecordError(`cannot update record_type=${type} id=${id}: it does not exist`);
  await saveRecords(transaction, type, [{ ...row, ...fields }]);
}

/** Replaces records with tombstones. A member or report takes everything under it along, unsynced data included. */
export async function deleteRecords(
  transaction: Transaction,
  type: RecordType,
  ids: string[],
  movedToMemberId: string | null = null,
): Promise<void> {
  const rows = await getRowsById(transaction, type, ids);
  const time = await getServerTime(transaction);
  const tombstones = [...rows.values()].map((row) => ({
    type,
    id: row.id,
    memberId: getMemberId(row),
    movedToMemberId,
    ...createDirtyFields(time, row),
  }));
  await putTombstones(transaction, type, tombstones);
}
