import { createStore, type StoreApi } from 'zustand/vanilla';

import { runSync, type SyncContext, type SyncDecision, type SyncProgress } from './runSync';

export interface SyncStatus {
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the last sync failed, or null when it succeeded. */
  error: unknown;
  consecutiveFailureCount: number;
  decision: SyncDecision | null;
}

interface SyncActions {
  /** Resolves when a sync that started after this call has ended. A failure is stored in `error` and not thrown. */
  requestSync(): Promise<void>;
}

export type SyncStore = StoreApi<SyncStatus & SyncActions>;

const IDLE_STATUS: SyncStatus = {
  isSyncing: false,
  progress: null,
  error: null,
  consecutiveFailureCount: 0,
  decision: null,
};

/** Runs one sync at a time. Requests that arrive during a sync share the next one. */
export function createSyncStore(context: SyncContext): SyncStore {
  let latestSync = Promise.resolve();
  let isSyncQueued = false;

  const store: SyncStore = createStore((set, get) => {
    async function runQueuedSync(): Promise<void> {
      isSyncQueued = false;
      set({ isSyncing: true });
      try {
        set({ ...IDLE_STATUS, decision: await runSync(context, (progress) => set({ progress })) });
      } catch (error) {
        const isSignedIn = context.account.getState().credentials !== null;
        set({
          ...IDLE_STATUS,
          ...(isSignedIn && { error, consecutiveFailureCount: get().consecutiveFailureCount + 1 }),
        });
      }
    }
    return {
      ...IDLE_STATUS,
      requestSync() {
        if (!isSyncQueued) latestSync = latestSync.then(runQueuedSync);
        isSyncQueued = true;
        return latestSync;
      },
    };
  });

  context.account.subscribe(({ credentials }) => {
    if (!credentials) store.setState(IDLE_STATUS);
  });
  return store;
}
