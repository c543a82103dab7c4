import { getTableName } from 'drizzle-orm';
import { AppState } from 'react-native';

import { computeRetryDelay } from '@/api/errors';
import type { Runtime } from '@/runtime';
import { recordTables } from '@/storage/records/tables';

import { startLiveUpdates } from './liveUpdates';
import { countUnsyncedChanges } from './outbox';

const WRITE_DEBOUNCE_MS = 1000;
const RECORD_TABLE_NAMES = Object.values(recordTables).map(getTableName);

/**
 * Syncs now, after a write, on foreground, on a live update and after a failure. Returns the function that stops it.
 * It runs only while the phone is signed in and online.
 */
export function startAutoSync(runtime: Runtime): () => void {
  const { database, sync } = runtime;
  const { requestSync } = sync.getState();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // A download also writes to the record tables, but leaves nothing to upload.
  async function uploadChanges(): Promise<void> {
    const changeCount = await database.read((session) => countUnsyncedChanges(session, { includesRejected: false }));
    if (changeCount > 0) await requestSync();
  }

  const stopFunctions = [
    startLiveUpdates(runtime, requestSync),
    database.subscribe((tableNames) => {
      if (!RECORD_TABLE_NAMES.some((name) => tableNames.has(name))) return;
      clearTimeout(writeTimer);
      writeTimer = setTimeout(uploadChanges, WRITE_DEBOUNCE_MS);
    }),
    sync.subscribe(({ isSyncing, error, consecutiveFailureCount }) => {
      clearTimeout(retryTimer);
      if (error && !isSyncing) retryTimer = setTimeout(requestSync, computeRetryDelay(consecutiveFailureCount, error));
    }),
  ];
  const foregroundSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void requestSync();
  });
  void requestSync();

  return () => {
    stopFunctions.forEach((stopTrigger) => stopTrigger());
    foregroundSubscription.remove();
    clearTimeout(writeTimer);
    clearTimeout(retryTimer);
  };
}
