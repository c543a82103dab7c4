import type { Transaction } from './database';
import { memberLocalTables, recordTables } from './records/tables';
import { INITIAL_SYNC_STATE, updateSyncState } from './repositories/syncState';
import { tombstones } from './schema/records';
import { memberAccess, restoredRecords, syncCursors } from './schema/sync';

/** Deletes every row without writing tombstones, so that nothing is deleted from an account. */
export async function eraseDatabase(transaction: Transaction): Promise<void> {
  const syncTables = [tombstones, memberAccess, restoredRecords, syncCursors];
  for (const table of [...Object.values(recordTables), ...memberLocalTables, ...syncTables]) {
    await transaction.delete(table);
  }
  await updateSyncState(transaction, INITIAL_SYNC_STATE);
}
