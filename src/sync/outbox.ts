import { and, count, eq, sql } from 'drizzle-orm';

import type { RecordType } from '@/domain/records';
import type { Session, Transaction } from '@/storage/database';
import { selectRows } from '@/storage/records/rows';
import { getMemberId, RECORD_TYPES, recordTables, type SyncFields } from '@/storage/records/tables';
import { tombstones } from '@/storage/schema/records';

import { serializeRow, serializeTombstone, type Change } from './protocol';

const MAX_CHANGE_COUNT = 500;
// The server accepts 2 MB; the rest is left for the cursors.
const MAX_CHANGE_BYTE_COUNT = 1_800_000;

// A literal, because SQLite uses the partial indexes only for a condition that it can match at prepare time.
const IS_DIRTY = sql`is_dirty = 1`;

const IS_PENDING = sql`is_dirty = 1 and sync_error_code is null`;

export interface RejectedRecord {
  type: RecordType;
  id: string;
  memberId: string;
  errorCode: string;
}

function limitByteCount(changes: Change[]): Change[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return changes.filter((change) => {
    byteCount += encoder.encode(JSON.stringify(change)).length;
    return byteCount <= MAX_CHANGE_BYTE_COUNT;
  });
}

/** Returns the next batch to upload. Tombstones come last, so that a moved record is copied before it is erased. */
export async function listChanges(session: Session, { includesRejected = false } = {}): Promise<Change[]> {
  const isPending = includesRejected ? IS_DIRTY : IS_PENDING;
  const changes: Change[] = [];
  for (const type of RECORD_TYPES) {
    // `POST /nudges` creates a nudge; sync only reports its delivery.
    const condition = type === 'nudge' ? and(isPending, sql`remote_version > 0`) : isPending;
    const rows = await selectRows(session, type, condition, MAX_CHANGE_COUNT - changes.length);
    changes.push(...rows.map((row) => serializeRow(type, row)));
  }
  const deletions = await session
    .select()
    .from(tombstones)
    .where(isPending)
    .limit(MAX_CHANGE_COUNT - changes.length);
  return limitByteCount([...changes, ...deletions.map(serializeTombstone)]);
}

export async function countUnsyncedChanges(session: Session, { includesRejected = true } = {}): Promise<number> {
  let changeCount = 0;
  for (const table of [...Object.values(recordTables), tombstones]) {
    const [row] = await session
      .select({ rowCount: count() })
      .from(table)
      .where(includesRejected ? IS_DIRTY : IS_PENDING);
    changeCount += row?.rowCount ?? 0;
  }
  return changeCount;
}

/** Returns the records that the server refused. They stay on the phone, and each sync offers them again. */
export async function listRejectedRecords(session: Session): Promise<RejectedRecord[]> {
  const records: RejectedRecord[] = [];
  for (const type of RECORD_TYPES) {
    for (const row of await selectRows(session, type, and(IS_DIRTY, sql`sync_error_code is not null`))) {
      records.push({ type, id: row.id, memberId: getMemberId(row), errorCode: row.syncErrorCode ?? '' });
    }
  }
  return records;
}

/** Updates the uploaded version of a record. A record that was edited during the request is left as it is. */
async function updateUploaded(transaction: Transaction, change: Change, fields: Partial<SyncFields>): Promise<void> {
  const table = change.payload ? recordTables[change.type] : tombstones;
  await transaction
    .update(table)
    .set(fields)
    .where(and(eq(table.id, change.id), eq(table.updatedAt, change.updatedAt)));
}

export function markClean(transaction: Transaction, change: Change): Promise<void> {
  return updateUploaded(transaction, change, { isDirty: false });
}

/** A rejected record stays dirty. A rejected deletion is dropped, unless it moves to the member's copy. */
export function markRejected(transaction: Transaction, change: Change, syncErrorCode: string): Promise<void> {
  const isMoving = syncErrorCode === 'access_lost' && change.type !== 'member';
  return updateUploaded(transaction, change, change.payload || isMoving ? { syncErrorCode } : { isDirty: false });
}
