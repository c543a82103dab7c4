import { eq, isNotNull, or } from 'drizzle-orm';

import type { Session, Transaction } from '@/storage/database';
import { reassignRecord } from '@/storage/records/copy';
import { mergeRecords } from '@/storage/records/merge';
import { replaceMemberId } from '@/storage/records/moveMember';
import { getTombstonesById, putTombstones, selectRows } from '@/storage/records/rows';
import type { RecordRow } from '@/storage/records/tables';
import { markers, members, reports } from '@/storage/schema/records';
import { restoredRecords } from '@/storage/schema/sync';

import { createCleanFields, type RemoteRecord } from './protocol';

export type HeldDeletion = typeof restoredRecords.$inferSelect;

/** Sets aside a tombstone that would erase a restored member or report, and returns whether it did. */
export async function holdDeletion(
  transaction: Transaction,
  type: HeldDeletion['type'],
  { id, memberId, updatedAt }: RemoteRecord,
): Promise<boolean> {
  const isCovered = or(eq(restoredRecords.id, id), eq(restoredRecords.memberId, id));
  if ((await transaction.select().from(restoredRecords).where(isCovered).limit(1)).length === 0) return false;
  await transaction
    .insert(restoredRecords)
    .values({ id, type, memberId, remoteDeletedAt: updatedAt })
    .onConflictDoUpdate({ target: restoredRecords.id, set: { remoteDeletedAt: updatedAt } });
  return true;
}

export function listHeldDeletions(session: Session): Promise<HeldDeletion[]> {
  return session.select().from(restoredRecords).where(isNotNull(restoredRecords.remoteDeletedAt));
}

async function copyReportToUnusedId(transaction: Transaction, original: RecordRow<'report'>): Promise<void> {
  let report = original;
  let markerRows = await selectRows(transaction, 'marker', eq(markers.reportId, original.id));
  do {
    report = reassignRecord(report, original.memberId);
    markerRows = markerRows.map((marker) => reassignRecord(marker, original.memberId));
  } while ((await getTombstonesById(transaction, [report.id])).has(report.id));
  await mergeRecords(transaction, 'report', [report]);
  await mergeRecords(transaction, 'marker', markerRows);
}

/** Applies the held tombstones. With `keepsRecords`, the records are first copied under new ids. */
export async function resolveHeldDeletions(transaction: Transaction, keepsRecords: boolean): Promise<void> {
  for (const { id, type, memberId, remoteDeletedAt } of await listHeldDeletions(transaction)) {
    const [member] = await selectRows(transaction, 'member', eq(members.id, id));
    const [report] = await selectRows(transaction, 'report', eq(reports.id, id));
    if (keepsRecords && member) await replaceMemberId(transaction, member, id);
    if (keepsRecords && report) await copyReportToUnusedId(transaction, report);
    const syncFields = createCleanFields({ updatedAt: remoteDeletedAt ?? 0, remoteVersion: 0 });
    await putTombstones(transaction, type, [{ type, id, memberId, movedToMemberId: null, ...syncFields }]);
  }
}
