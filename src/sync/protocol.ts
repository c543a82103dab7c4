import type { components } from '@/api/generated/schema';
import { recordSchemas, type RecordType } from '@/domain/records';
import { getMemberId, type RecordRow, type SyncFields, type Tombstone } from '@/storage/records/tables';

export type Change = components['schemas']['SyncRequest']['changes'][number];
export type RemoteRecord = components['schemas']['SyncRecord'];
export type SyncResponse = components['schemas']['SyncResponse'];

export function serializeRow(type: RecordType, row: RecordRow): Change {
  const { id, updatedAt, remoteVersion } = row;
  // The payload is not validated here, so that the server rejects an invalid record alone.
  const entries = Object.keys(recordSchemas[type].shape).map((key) => [key, Reflect.get(row, key)]);
  const payload = Object.fromEntries(entries) as Change['payload'];
  return {
    type,
    id,
    memberId: getMemberId(row),
    updatedAt,
    remoteVersion,
    payload,
    deletedAt: null,
    movedToMemberId: null,
  };
}

export function serializeTombstone(tombstone: Tombstone): Change {
  const { type, id, memberId, updatedAt, remoteVersion, movedToMemberId } = tombstone;
  return { type, id, memberId, updatedAt, remoteVersion, payload: null, deletedAt: updatedAt, movedToMemberId };
}

export function createCleanFields({
  updatedAt,
  remoteVersion,
}: Pick<Change, 'updatedAt' | 'remoteVersion'>): SyncFields {
  return { updatedAt, remoteVersion, isDirty: false, syncErrorCode: null };
}
