import { eq } from 'drizzle-orm';

import type { AccountStore } from '@/api/accountStore';
import { TIMEOUTS_MS, type Api } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { MemberPair } from '@/domain/duplicateMembers';
import type { Database, Session, Transaction } from '@/storage/database';
import { eraseDatabase } from '@/storage/eraseDatabase';
import { listMembers } from '@/storage/repositories/members';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';
import { tombstones } from '@/storage/schema/records';

import { applyResponse, getCursors } from './applyResponse';
import { sendQueuedNudges } from './nudges';
import { listChanges } from './outbox';
import { findAccountPairs, reconcileMembers } from './reconciliation';
import { listHeldDeletions, type HeldDeletion } from './restoredRecords';

export interface SyncContext {
  database: Database;
  api: Api;
  account: AccountStore;
}

/** A question that the user must answer before anything more is uploaded. */
export type SyncDecision =
  | { kind: 'foreign_data'; userId: string }
  | { kind: 'held_deletions'; deletions: HeldDeletion[] }
  | { kind: 'member_pairs'; pairs: MemberPair[] };

export interface SyncProgress {
  downloadedCount: number;
  /** An upper bound. */
  remainingCount: number;
}

/** Ties the database to the account `userId`. Returns false when it holds another account's data. */
async function claimDatabase(transaction: Transaction, userId: string): Promise<boolean> {
  const previousUserId = (await getSyncState(transaction)).userId;
  if (previousUserId === userId) return true;
  if (previousUserId !== null) {
    if ((await listMembers(transaction)).length > 0) return false;
    await eraseDatabase(transaction);
  }
  // Deleting a restored member on a phone without an account must not erase that member from the account.
  await transaction.update(tombstones).set({ isDirty: false }).where(eq(tombstones.type, 'member'));
  await updateSyncState(transaction, { userId });
  return true;
}

async function canUpload(session: Session): Promise<boolean> {
  return (await getSyncState(session)).isReconciled && (await listHeldDeletions(session)).length === 0;
}

/** Runs after a complete download. Merges what is certain, and returns what the user has to decide. */
async function reconcileDownload(transaction: Transaction): Promise<SyncDecision | null> {
  const deletions = await listHeldDeletions(transaction);
  if (deletions.length > 0) return { kind: 'held_deletions', deletions };
  if ((await getSyncState(transaction)).isReconciled) return null;
  const pairs = (await findAccountPairs(transaction)).filter(({ isCertain }) => !isCertain);
  if (pairs.length > 0) return { kind: 'member_pairs', pairs };
  await reconcileMembers(transaction, []);
  return null;
}

/** Exchanges batches until both sides agree, or until the user has to decide something. Calls must not overlap. */
export async function runSync(
  { database, api, account }: SyncContext,
  onProgress?: (progress: SyncProgress) => void,
): Promise<SyncDecision | null> {
  const userId = account.getState().credentials?.userId;
  if (!userId) return null;
  if (!(await database.write((transaction) => claimDatabase(transaction, userId))))
    return { kind: 'foreign_data', userId };

  // After a sign-out, a wipe or a switch of account, nothing more is sent and the reply is discarded.
  async function assertSameAccount(session: Session): Promise<void> {
    const userIds = [(await getSyncState(session)).userId, account.getState().credentials?.userId];
    if (userIds.some((id) => id !== userId)) throw new ApiError('signed_out', 401);
  }

  await sendQueuedNudges(database, api);
  let downloadedCount = 0;
  for (let batchIndex = 0; ; batchIndex++) {
    const body = await database.read(async (session) => {
      const includesRejected = batchIndex === 0;
      const changes = (await canUpload(session)) ? await listChanges(session, { includesRejected }) : [];
      const cursors = await getCursors(session);
      await assertSameAccount(session);
      return { changes, cursors };
    });
    const response = await api.sendRequest({ timeoutMs: TIMEOUTS_MS.sync, authentication: 'required' }, (client) =>
      client.POST('/sync', { body }),
    );
    const isDownloaded = await database.write(async (transaction) => {
      await assertSameAccount(transaction);
      return applyResponse(transaction, userId, body.changes, response);
    });
    downloadedCount += response.records.length;
    onProgress?.({ downloadedCount, remainingCount: response.remainingCount });
    if (!isDownloaded) continue;

    const decision = await database.write(reconcileDownload);
    if (decision) return decision;
    if ((await database.read(listChanges)).length > 0) continue;
    await database.write((transaction) => updateSyncState(transaction, { lastSyncAt: transaction.now }));
    return null;
  }
}
