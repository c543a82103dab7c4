import { TIMEOUTS_MS } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Runtime } from '@/runtime';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';

import { wipeDevice } from './wipe';

/** Deletes the account and then wipes the phone. A retry after a lost response finishes the wipe. */
export async function deleteAccount(runtime: Runtime): Promise<void> {
  const options = { timeoutMs: TIMEOUTS_MS.account, authentication: 'required' } as const;
  await runtime.database.write((transaction) => updateSyncState(transaction, { deletionRequestedAt: transaction.now }));
  try {
    await runtime.api.sendRequest(options, (client) => client.DELETE('/account'));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
  }
  await wipeDevice(runtime);
}

async function finishRequestedDeletion(runtime: Runtime): Promise<void> {
  const { deletionRequestedAt, lastSyncAt } = await runtime.database.read(getSyncState);
  if (deletionRequestedAt === null) return;
  // A sync that succeeded well after the request shows that it failed, so another phone deleted the account.
  const hasRequestFailed = lastSyncAt !== null && lastSyncAt > deletionRequestedAt + TIMEOUTS_MS.sync;
  if (!hasRequestFailed) await wipeDevice(runtime);
}

/** Wipes the phone that asked for the deletion when a background sync, and not the retry, learns that it happened. */
export function watchAccountDeletion(runtime: Runtime): () => void {
  return runtime.account.subscribe(({ signOutReason }) => {
    if (signOutReason === 'account_deleted') void finishRequestedDeletion(runtime);
  });
}
