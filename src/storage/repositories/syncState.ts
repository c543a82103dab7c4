import type { Session, Transaction } from '../database';
import { syncState } from '../schema/sync';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const ROW_ID = 1;
export const INITIAL_SYNC_STATE: SyncState = {
  userId: null,
  syncEpoch: null,
  clockOffsetMs: 0,
  lastSyncAt: null,
  deletionRequestedAt: null,
  isReconciled: false,
};

export async function getSyncState(session: Session): Promise<SyncState> {
  const [state] = await session.select().from(syncState);
  return state ?? INITIAL_SYNC_STATE;
}

export async function updateSyncState(transaction: Transaction, fields: Partial<SyncState>): Promise<void> {
  await transaction
    .insert(syncState)
    .values({ id: ROW_ID, ...fields })
    .onConflictDoUpdate({ target: syncState.id, set: fields });
}
