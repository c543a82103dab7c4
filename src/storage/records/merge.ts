import type { RecordType } from '@/domain/records';

import type { Transaction } from '../database';
import { getRowsById, getTombstonesById, putRows } from './rows';
import { listFinalIds, type RecordContent } from './tables';

export type TimestampedRecord<Type extends RecordType = RecordType> = RecordContent<Type> & { updatedAt: number };

/**
 * Stores each record that is newer than the phone's version, under its own timestamp.
 * A deleted member or report stays deleted, with everything under it.
 */
export async function mergeRecords(
  transaction: Transaction,
  type: RecordType,
  records: TimestampedRecord[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const finalIds = new Set(records.flatMap((record) => listFinalIds(type, record)));
  const rows = await getRowsById(transaction, type, ids);
  const tombstones = await getTombstonesById(transaction, [...ids, ...finalIds]);
  const newerRows = records.flatMap((record) => {
    const current = rows.get(record.id) ?? tombstones.get(record.id);
    const isDeleted = listFinalIds(type, record).some((id) => tombstones.has(id));
    if (isDeleted || (current && current.updatedAt >= record.updatedAt)) return [];
    return [{ ...record, isDirty: true, remoteVersion: current?.remoteVersion ?? 0, syncErrorCode: null }];
  });
  await putRows(transaction, type, newerRows);
}
