import { TIMEOUTS_MS } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Runtime } from '@/runtime';
import { getSyncState, updateSyncState } from '@/storage/repositories/syncState';

import { hasForeignData, signOut } from './session';
import { wipeDevice } from './wipe';

/** The server has deleted the account, but its data is still on the phone. */
export class WipeFailedError extends Error {}

async function requestDeletion({ api }: Runtime): Promise<void> {
  const options = { timeoutMs: TIMEOUTS_MS.account, authentication: 'required' } as const;
  try {
    await api.sendRequest(options, (client) => client.DELETE('/account'));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
  }
}

/** Deletes the account and then wipes its data from the phone. A retry after a lost response finishes the wipe. */
export async function deleteAccount(runtime: Runtime): Promise<void> {
  if (await hasForeignData(runtime)) {
    await requestDeletion(runtime);
    return signOut(runtime);
  }
  await runtime.database.write((transaction) => updateSyncState(transaction, { deletionRequestedAt: transaction.now }));
  await requestDeletion(runtime);
  try {
    await wipeDevice(runtime);
  } catch (error) {
    throw new WipeFailedError('cannot wipe the phone after the account deletion', { cause: error });
  }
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
